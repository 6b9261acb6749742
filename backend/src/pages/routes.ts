import { MEDIA_ROUTES } from './media/routes';
import type { PageRoute } from './route';

/** Every route of the `pages` function. */
export const PAGE_ROUTES: readonly PageRoute[] = [...MEDIA_ROUTES];
