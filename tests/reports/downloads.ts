import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton } from '../support/app';

export async function openExportSheet(page: Page, formatLabel: string) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: formatLabel, exact: true }).click();
}

export async function downloadFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download').click(),
  ]);
  return readFile(await download.path());
}
