import { attachPushToken } from './attachPushToken';
import { detachPushToken } from './detachPushToken';
import { markNotificationsRead } from './markNotificationsRead';
import { retryEmail } from './retryEmail';
import { sendComposedEmail } from './sendComposedEmail';
import { verifyEmail } from './verifyEmail';

export const messagingHandlers = {
  attachPushToken,
  detachPushToken,
  markNotificationsRead,
  retryEmail,
  sendComposedEmail,
  verifyEmail,
};
