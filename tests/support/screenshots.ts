import { expect, type Page } from '@playwright/test';

const PHONE_WIDTHS = [320, 390];
const PHONE_HEIGHT = 844;
const MAX_HEIGHT = 1600;
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LAYOUT_DELAY_MS = 200;

/** Returns the height of the content that the current screen's scroll views hide. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/**
 * Under `npm run screenshots`, saves the current state in both themes and at each of `widths` as
 * `screenshots/{name}.{theme}.{width}.png`. In an ordinary test run it does nothing.
 * `isFullHeight` extends the viewport to show the content that would need scrolling.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false, isFullHeight = false, widths = PHONE_WIDTHS } = {},
) {
  if (!process.env.CAPTURE_SCREENSHOTS) return;
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  const originalViewport = page.viewportSize();
  for (const width of widths) {
    await page.setViewportSize({ width, height: PHONE_HEIGHT });
    if (isFullHeight) {
      const height = Math.min(PHONE_HEIGHT + (await measureOverflow(page)), MAX_HEIGHT);
      await page.setViewportSize({ width, height });
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${width}.png` });
    }
  }
  await page.setViewportSize(originalViewport);
}
