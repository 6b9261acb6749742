import type { PageRoute } from './route';

/** Every route of the `pages` function. */
export const PAGE_ROUTES: readonly PageRoute[] = [];
