import { ADMIN_LOGIN, TRADER_LOGINS } from '../../dev/seed/logins';
import { getText, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';
import { buildScreenshotName, listDemoRoutes, openRoute, waitUntilLoaded } from './routeNavigation';

const CAPTURE_SETS = [
  { directory: 'admin', login: ADMIN_LOGIN, options: { isFullHeight: true } },
  { directory: 'trader', login: TRADER_LOGINS[0], options: {} },
  { directory: 'wide', login: ADMIN_LOGIN, options: { widths: [820, 1440] } },
];

test.describe.configure({ timeout: 900_000 });

for (const { directory, login, options } of CAPTURE_SETS) {
  test(`captures every route of the demo company into screenshots/${directory}`, async ({
    page,
  }) => {
    await signInAs(page, login);
    for (const [pattern, path] of await listDemoRoutes()) {
      await openRoute(page, path);
      await waitUntilLoaded(page);
      const isDenied = await getText(page, 'You don’t have access').isVisible();
      const outputDirectory = isDenied ? 'no-access' : directory;
      await captureScreen(page, `${outputDirectory}/${buildScreenshotName(pattern)}`, options);
    }
  });
}
