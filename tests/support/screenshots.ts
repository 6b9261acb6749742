import { expect, type Page } from '@playwright/test';

const SCREENSHOT_WIDTHS = [320, 390];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LAYOUT_DELAY_MS = 250;

/**
 * Under `npm run screenshots`, saves the current state in both themes and at both widths as
 * `screenshots/{name}.{theme}.{width}.png`. In an ordinary test run it does nothing.
 */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!process.env.CAPTURE_SCREENSHOTS) return;
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const width of SCREENSHOT_WIDTHS) {
    await page.setViewportSize({ width, height: 844 });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${width}.png` });
    }
  }
}
