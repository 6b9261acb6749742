import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { createTestTenant, type TestTenant } from '../../dev/fixtures/testTenant';

interface Fixtures {
  /** An empty company with an Admin, a Manager and two Traders. */
  tenant: TestTenant;
  /** A page with its own storage, as on another person's phone. */
  secondPage: Page;
}

/** Against `npm run dev`, Metro's sockets would reload the page whenever a source file changes. */
async function disableLiveReload(context: BrowserContext) {
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await disableLiveReload(context);
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
  tenant: async ({}, provide) => provide(await createTestTenant()),
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await disableLiveReload(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
