import type { Page } from '@playwright/test';
import { getText } from '../support/app';
import { expect } from '../support/test';

/** The app's own files stay available, as they do on a phone. */
export async function goOffline(page: Page) {
  // Chromium treats a fulfilled document as a public site, which needs this to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await expect(getText(page, /^You’re offline/)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Every request to a backend is accepted and never answered. */
export async function stallNetwork(page: Page) {
  const appOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin !== appOrigin,
    () => undefined,
  );
}

export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export async function waitUntilCached(page: Page, collections: string[]) {
  const listCacheKeys = () => page.evaluate(() => Object.keys(localStorage));
  for (const collection of collections) {
    await expect
      .poll(listCacheKeys)
      .toContainEqual(expect.stringMatching(new RegExp(`"records","${collection}".*,20\\]$`)));
  }
}

export async function waitUntilQueueIsEmpty(page: Page) {
  await expect.poll(() => readDeviceStorage(page), { timeout: 90_000 }).not.toContain('"queue:');
}

/** Lets the server handle the first request whose body contains `bodyText`, and drops its response. */
export async function dropFirstResponse(page: Page, bodyText: string) {
  const requests = { count: 0 };
  await page.route(/executeCommand|\/Write\/channel/, async (route) => {
    const isFirstMatch = route.request().postData()?.includes(bodyText) && ++requests.count === 1;
    if (!isFirstMatch) return route.fallback();
    // Firestore answers on a separate connection, which going offline interrupts too.
    await page.context().setOffline(true);
    await page.evaluate(() => window.stop());
    await route.fetch();
    await route.abort();
    await goOnline(page);
  });
  return requests;
}
