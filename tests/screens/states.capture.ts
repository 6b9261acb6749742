import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getText, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import {
  buildScreenshotName,
  listDemoRoutes,
  openRoute,
  SKELETON_SELECTOR,
  waitUntilIdle,
  waitUntilLoaded,
} from './routeNavigation';

const FETCHED_QUERY_URL = /executeCommand|runAggregationQuery/;
const LISTENER_URL = /Listen\/channel/;

/** Returns `[pattern, path]` for every route, with ids that no record has. */
async function listRoutesWithUnknownIds() {
  const routes = await listDemoRoutes();
  return routes.map(([pattern]) => [pattern, pattern.replace(/\[\w+\]/g, randomUUID())]);
}

/** Captures each of `routes` that shows `stateText` once it has loaded. */
async function captureRoutes(page: Page, state: string, routes: string[][], stateText = /./) {
  for (const [pattern, path] of routes) {
    await openRoute(page, path);
    await waitUntilLoaded(page);
    if ((await getText(page, stateText).count()) > 0)
      await captureScreen(page, `${state}/${buildScreenshotName(pattern)}`);
  }
}

test.describe.configure({ timeout: 900_000 });

test.describe('captures every route', () => {
  test.beforeEach(({ page, tenant }) => signInAs(page, tenant.admin));

  test('of an empty company', async ({ page, tenant }) => {
    const routes = await listRoutesWithUnknownIds();
    await captureRoutes(page, 'empty', [
      ...routes.filter(([pattern, path]) => pattern === path),
      ['/prices/[id]', '/prices/copper'],
      ['/commission-policies/[id]', `/commission-policies/${tenant.trader.id}`],
      ['/performance/[traderId]', `/performance/${tenant.trader.id}`],
    ]);
  });

  test('with a record that does not exist', async ({ page }) => {
    const routes = await listRoutesWithUnknownIds();
    const recordRoutes = routes.filter(([pattern, path]) => pattern !== path);
    await captureRoutes(page, 'not-found', recordRoutes);
  });

  test('while offline', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(getText(page, /^You’re offline/)).toBeVisible();
    await captureRoutes(page, 'offline', await listRoutesWithUnknownIds());
  });

  test('whose queries fail', async ({ page, tenant }) => {
    await page.route(FETCHED_QUERY_URL, (route) =>
      route.fulfill({ status: 500, json: { error: { status: 'INTERNAL', message: 'INTERNAL' } } }),
    );
    // The rules reject a listener on a tenant that does not exist.
    await page.route(LISTENER_URL, (route) =>
      route.continue({
        postData: route.request().postData()?.replaceAll(tenant.tenantId, randomUUID()),
      }),
    );
    await captureRoutes(page, 'error', await listRoutesWithUnknownIds(), /^Retry$/);
  });

  test('whose queries are loading', async ({ page }) => {
    for (const url of [FETCHED_QUERY_URL, LISTENER_URL])
      await page.route(url, (route) => route.request().method() !== 'POST' && route.continue());
    for (const [pattern, path] of await listRoutesWithUnknownIds()) {
      await openRoute(page, path);
      await waitUntilIdle(page);
      if ((await page.locator(SKELETON_SELECTOR).count()) > 0)
        await captureScreen(page, `loading/${buildScreenshotName(pattern)}`, { isLoading: true });
    }
  });
});
