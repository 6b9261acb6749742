import sharp from 'sharp';
import { renderLogo } from '../../dev/fixtures/logo';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  openPath,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LEGAL_NAME = 'Gulf Metals International Recycling and Trading Company FZE';

test.describe('branding', { tag: '@team' }, () => {
  test('previews and saves a logo, colour and address', async ({ page, request, tenant }) => {
    const preview = page.getByRole('group', { name: 'Letterhead preview' });
    await signInAs(page, tenant.admin, '/branding');
    await expect(preview).toContainText('GM');
    await captureScreen(page, 'company/branding-empty');

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Add logo').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: await renderLogo('#9A3412', 1200),
    });
    await getTextField(page, 'Legal name').fill(LEGAL_NAME);
    await getTextField(page, 'Address').fill('Warehouse 14, Hamriyah Free Zone\nالشارقة، الإمارات');
    await getTextField(page, 'Tax ID').fill('100000000000003');
    await getTextField(page, 'Document footer').fill('trade@gulfmetals.example · +971 6 555 0142');
    await page.getByRole('radio', { name: 'Copper' }).click();
    await expect(preview).toContainText(LEGAL_NAME);
    await expect(preview.locator('img')).toBeAttached();
    await preview.scrollIntoViewIfNeeded();
    await captureScreen(page, 'company/branding');
    await getButton(page, 'Save branding').click();

    await expect(getText(page, 'Branding saved')).toBeVisible();
    const { logoUrl, branding } = await tenant.records.getRecord('tenants', tenant.tenantId);
    expect(branding).toMatchObject({ legalName: LEGAL_NAME, accentColor: '#9A3412' });
    expect(await sharp(await (await request.get(logoUrl)).body()).metadata()).toMatchObject({
      format: 'png',
      width: 400,
    });
    await openPath(page, '/branding');
    await expect(preview.locator('img[src*="signature="]')).toHaveJSProperty('naturalWidth', 400);
  });

  test('saves bank details after a one-time code', async ({ page, tenant }) => {
    await signInAs(page, tenant.admin, '/branding');
    await getText(page, 'Add bank details').click();
    await getTextField(page, 'Bank name').fill('Corniche Commercial Bank');
    await getTextField(page, 'IBAN or account number').fill('AE07 0331 2345 6789 0123 456');
    await getTextField(page, 'SWIFT code').fill('ccbkaea0');
    await captureScreen(page, 'company/bank-details');

    await confirmWithOtp(page, tenant.admin, () => getButton(page, 'Save bank details').click());

    await expect(getText(page, 'Bank details saved')).toBeVisible();
    expect((await tenant.records.getRecord('tenants', tenant.tenantId)).bankDetails).toMatchObject({
      accountName: 'Gulf Metals FZE',
      swiftCode: 'CCBKAEA0',
    });
    await captureScreen(page, 'company/branding-bank');
  });
});
