import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { listRoutePatterns } from '../../dev/fixtures/routes';
import { ADMIN_LOGIN, MANAGER_LOGIN, TRADER_LOGINS } from '../../dev/seed/logins';
import { signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { selectEachFilter } from './filterSelection';
import { buildScreenshotName, listDemoRoutes, openRoute, waitUntilLoaded } from './routeNavigation';

const ERROR_TEXT = /We couldn’t load this|Something went wrong/;
/** A locale key, an unfilled placeholder, a UUID, an ISO timestamp, an enum value or a missing value. */
const TECHNICAL_TEXT =
  /^\w+(\.\w+)+[A-Z]\w+$|\{\{|[\da-f]{8}-[\da-f]{4}-|\d-\d\dT\d\d:|InShipment|NotStarted|CarriedForward|\b(undefined|null|NaN)\b|\[object/m;
/** The radio buttons of these routes edit a value. */
const FORM_ROUTE = /\/(new|edit|account|branding)$/;
const FILTERED_ROUTES = [
  '/',
  '/customers',
  '/deals',
  '/deals?segment=receivables',
  '/leads',
  '/leads/[id]',
  '/tasks',
];

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error')
      errors.push(`${new URL(page.url()).pathname}: ${message.text().slice(0, 300)}`);
  });
  return errors;
}

async function listTextProblems(page: Page) {
  await waitUntilLoaded(page);
  const text = await page.locator('#root').innerText();
  if (!text) return ['blank screen'];
  return [ERROR_TEXT, TECHNICAL_TEXT].flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
}

function listAxeViolations(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      iframes: false,
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => {
        const html = nodes[0].html.replace(/ (class|style|tabindex|type|dir)="[^"]*"/g, '');
        return `${id} (${nodes.length}): ${html.slice(0, 120)}`;
      });
  });
}

async function listScreenProblems(page: Page) {
  return [...(await listTextProblems(page)), ...(await listAxeViolations(page))];
}

test.describe('every route', { tag: '@screens' }, () => {
  test.beforeEach(({ page }) => page.addInitScript(`if (window === top) { ${axe.source} }`));

  for (const login of [ADMIN_LOGIN, MANAGER_LOGIN, TRADER_LOGINS[0]]) {
    test(`opens for the ${login.role} role with no error or serious accessibility violation`, async ({
      page,
    }) => {
      test.setTimeout(900_000);
      const problems = collectConsoleErrors(page);
      const filteredRoutes = new Set<string>();
      await page.emulateMedia({ colorScheme: login === MANAGER_LOGIN ? 'dark' : 'light' });
      await signInAs(page, login);

      for (const [pattern, path] of await listDemoRoutes()) {
        await test.step(pattern, async () => {
          await openRoute(page, path);
          const routeProblems = await listScreenProblems(page);
          if (!FORM_ROUTE.test(pattern)) {
            // The index check covers only the queries that the tests run.
            for await (const label of selectEachFilter(page, pattern)) {
              filteredRoutes.add(pattern);
              routeProblems.push(
                ...(await listTextProblems(page)).map((problem) => `${label}: ${problem}`),
              );
            }
          }
          problems.push(...routeProblems.map((problem) => `${pattern}: ${problem}`));
        });
      }

      expect(problems).toEqual([]);
      expect(FILTERED_ROUTES.filter((pattern) => !filteredRoutes.has(pattern))).toEqual([]);
    });
  }

  test('opens when signed out with no error or serious accessibility violation', async ({
    page,
  }) => {
    const problems = collectConsoleErrors(page);

    for (const path of [...listRoutePatterns('(auth)'), '/unknown/route']) {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      problems.push(...(await listScreenProblems(page)).map((problem) => `${path}: ${problem}`));
      await captureScreen(page, `signed-out/${buildScreenshotName(path)}`);
    }

    expect(problems).toEqual([]);
  });
});
