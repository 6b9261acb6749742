import type { Page } from '@playwright/test';
import { auth } from '../../backend/src/services/firebase';
import { RecordReader } from '../../backend/src/services/recordReader';
import { listAppPaths } from '../../dev/fixtures/routes';
import { ADMIN_LOGIN, TRADER_LOGINS } from '../../dev/seed/logins';
import { openPath } from '../support/app';

export const SKELETON_SELECTOR =
  '[role=progressbar][aria-label=Loading]:not([aria-hidden="true"] *)';

async function loadDemoMember({ email }: { email: string }) {
  const { uid, customClaims } = await auth.getUserByEmail(email);
  return new RecordReader(customClaims.tenantId).getRecord('members', uid);
}

/** Returns `[pattern, path]` for every signed-in route, with ids from the demo company. */
export async function listDemoRoutes() {
  return Object.entries(
    await listAppPaths(await loadDemoMember(ADMIN_LOGIN), await loadDemoMember(TRADER_LOGINS[0])),
  );
}

/** Converts `/leads/[id]/edit` to `leads-id-edit`. */
export function buildScreenshotName(pattern: string) {
  return pattern.match(/\w+/g)?.join('-') ?? 'dashboard';
}

export async function waitUntilIdle(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
  );
}

export async function waitUntilLoaded(page: Page) {
  await waitUntilIdle(page);
  await page.waitForFunction((selector) => !document.querySelector(selector), SKELETON_SELECTOR);
}

/** Opens `path` and waits for the router, which writes `history.state` once it has navigated. */
export async function openRoute(page: Page, path: string) {
  await openPath(page, path);
  await page.waitForFunction(
    (expectedPath) => history.state && location.pathname + location.search === expectedPath,
    path,
  );
}
