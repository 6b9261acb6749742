import { ACCOUNT_ROUTES } from './account/routes';
import { GALLERY_ROUTES } from './gallery/routes';
import { KYC_ROUTES } from './kyc/routes';
import { MEDIA_ROUTES } from './media/routes';
import type { PageRoute } from './route';

/** Every route of the `pages` function. */
export const PAGE_ROUTES: readonly PageRoute[] = [
  ...ACCOUNT_ROUTES,
  ...GALLERY_ROUTES,
  ...KYC_ROUTES,
  ...MEDIA_ROUTES,
];
