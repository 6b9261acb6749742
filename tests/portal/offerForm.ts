import { expect, type Page } from '@playwright/test';
import { getButton, getTextField, pickOption } from '../support/app';

export async function addPhotos(page: Page, images: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos from the library').click();
  const files = images.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
  await expect(getButton(page, `Photo 1 of ${images.length}`)).toBeVisible();
}

/** Fills every required field except the port. */
export async function describeMaterial(page: Page) {
  await getTextField(page, 'Title').fill('Zorba 95/2, ready to load');
  await pickOption(page, 'Grade', 'Zorba');
  await getTextField(page, 'Quantity').fill('75');
}
