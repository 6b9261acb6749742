import { createTenant } from './createTenant';
import { refreshSession } from './refreshSession';
import { requestOtp } from './requestOtp';

export const sessionHandlers = { createTenant, refreshSession, requestOtp };
