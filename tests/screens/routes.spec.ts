import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { auth } from '../../backend/src/services/firebase';
import { RecordReader } from '../../backend/src/services/recordReader';
import { listAppPaths, listRoutePatterns } from '../../dev/fixtures/routes';
import { ADMIN_LOGIN, MANAGER_LOGIN, TRADER_LOGINS } from '../../dev/seed/logins';
import { getText, openPath, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

/** A locale key, an unfilled placeholder, a UUID, an ISO timestamp, an enum value or a missing value. */
const TECHNICAL_TEXT =
  /^\w+(\.\w+)+[A-Z]\w+$|\{\{|[\da-f]{8}-[\da-f]{4}-|\d-\d\dT\d\d:|InShipment|NotStarted|CarriedForward|\b(undefined|null|NaN)\b|\[object/m;

async function loadDemoMember({ email }) {
  const { uid, customClaims } = await auth.getUserByEmail(email);
  return new RecordReader(customClaims.tenantId).getRecord('members', uid);
}

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on(
    'console',
    (message) => message.type() === 'error' && errors.push(`${page.url()}: ${message.text()}`),
  );
  return errors;
}

async function waitUntilLoaded(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
  );
  await expect(page.locator('[role=progressbar][aria-label=Loading]:visible')).toHaveCount(0);
}

/** Selects each filter and tab, so that their queries are checked against the index file too. */
async function selectEachFilter(page: Page) {
  const filters = page
    .getByRole('radio')
    .or(page.getByRole('tab').filter({ hasNotText: /Dashboard|Leads|Deals|Prices|More/ }));
  for (let index = 0; index < (await filters.count()); index++) {
    const filter = filters.nth(index);
    const isNavigationOrEdit = await filter.evaluate(
      (element) =>
        element.parentElement.hasAttribute('aria-label') ||
        (location.pathname === '/deals' && element.role === 'tab'),
    );
    if (isNavigationOrEdit) continue;
    await filter.click();
    await waitUntilLoaded(page);
    await expect
      .soft(getText(page, 'We couldn’t load this'), page.url())
      .toHaveCount(0, { timeout: 1 });
  }
}

async function checkScreen(page: Page, screenshotName: string) {
  await waitUntilLoaded(page);
  const text = await page.locator('#root').innerText();
  expect.soft(text, page.url()).not.toMatch(/We couldn’t load this|Something went wrong|^$/);
  expect.soft(text, page.url()).not.toMatch(TECHNICAL_TEXT);
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({
      resultTypes: ['violations'],
      iframes: false,
      preload: false,
    });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 150)}`,
      );
  });
  expect.soft(violations, page.url()).toEqual([]);
  await captureScreen(page, `routes/${screenshotName.replace(/\W+/g, '-').replace(/-$/, '')}`);
}

test.describe('every route', { tag: '@screens' }, () => {
  test.beforeEach(({ page }) => page.addInitScript(`if (window === top) { ${axe.source} }`));

  for (const login of [ADMIN_LOGIN, MANAGER_LOGIN, TRADER_LOGINS[0]]) {
    test(`opens for the ${login.role} role with no error or serious accessibility violation`, async ({
      page,
    }) => {
      test.setTimeout(900_000);
      const consoleErrors = collectConsoleErrors(page);
      const paths = await listAppPaths(
        await loadDemoMember(ADMIN_LOGIN),
        await loadDemoMember(TRADER_LOGINS[0]),
      );
      await page.emulateMedia({ colorScheme: login === MANAGER_LOGIN ? 'dark' : 'light' });
      await signInAs(page, login);

      for (const [pattern, path] of Object.entries(paths)) {
        await openPath(page, path);
        await checkScreen(page, `${login.role.toLowerCase()}${pattern}`);
        if (!/\/(new|edit|account|branding)$/.test(pattern)) await selectEachFilter(page);
      }

      expect(consoleErrors).toEqual([]);
    });
  }

  test('opens when signed out with no error or serious accessibility violation', async ({
    page,
  }) => {
    const consoleErrors = collectConsoleErrors(page);

    for (const path of [...listRoutePatterns('(auth)'), '/unknown/route']) {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await checkScreen(page, `signed-out${path}`);
    }

    expect(consoleErrors).toEqual([]);
  });
});
