import { buildKycUrl } from '../../services/kyc/kycLinks';
import { buildRedirect, defineRoute, type PageRoute } from '../route';
import { renderKycForm } from './formPage';
import { runInKycSession } from './kycSession';
import { renderSubmittedPage } from './outcomePages';
import { postKycForm } from './postKycForm';

export const KYC_ROUTES: readonly PageRoute[] = [
  // Link previews open the link, so a GET changes nothing.
  defineRoute('GET', '/kyc/:token', (request) =>
    runInKycSession(request, (session) => renderKycForm(session, {})),
  ),
  defineRoute('POST', '/kyc/:token', postKycForm),
  defineRoute('GET', '/kyc/:token/submitted', (request) =>
    runInKycSession(request, ({ token }) => buildRedirect(buildKycUrl(token)), renderSubmittedPage),
  ),
];
