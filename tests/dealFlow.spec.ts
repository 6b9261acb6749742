import { generateEmailAddress } from '../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../dev/seed/logins';
import {
  chooseMenuAction,
  confirmWithOtp,
  fillDateField,
  fillFields,
  getButton,
  getText,
  openTab,
  pickOption,
  submitSheet,
} from './support/app';
import { expect, test } from './support/test';

test(
  'a founder takes one deal from sign-up to commission',
  { tag: '@deal-flow' },
  async ({ page }) => {
    test.slow();
    const founder = { email: generateEmailAddress('founder') };

    await test.step('sign up', async () => {
      await page.goto('/sign-up');
      await fillFields(page, {
        'Your name': 'Leila Mansour',
        'Company name': 'Sohar Metals',
        Email: founder.email,
        Password: TEST_PASSWORD,
      });
      await pickOption(page, 'Base currency', 'AED');
      await getButton(page, 'Create company').click();
    });

    await test.step('enter a copper price', async () => {
      await getButton(page, /^Enter today’s LME prices/).click();
      await fillFields(page, { Copper: '9,000' });
      await getButton(page, 'Save prices').click();
    });

    await test.step('add and qualify a lead', async () => {
      await getButton(page, 'Add your first lead').click();
      await fillFields(page, { Company: 'Jamnagar Brass' });
      await pickOption(page, 'Country', 'India');
      await getButton(page, 'Save lead').click();
      await page.getByRole('radio', { name: 'Qualified' }).click();
    });

    await test.step('quote, accept and create the contract', async () => {
      await getButton(page, 'Create quotation').click();
      await pickOption(page, 'Grade', 'Copper');
      await fillFields(page, { Quantity: '20', 'Share of LME': '80' });
      await expect(getText(page, '7,200.00 USD/t')).toBeVisible();
      await chooseMenuAction(page, 'Save as draft');
      await expect(getButton(page, 'Preview and send')).toBeVisible();
      await chooseMenuAction(page, 'Mark as accepted');
      await submitSheet(page, 'Yes, accepted');
      await getButton(page, 'Create contract').click();
      await fillFields(page, { 'Exchange rate for 1 USD': '3.6725' });
      await getButton(page, 'Create contract').click();
    });

    await test.step('ship and deliver', async () => {
      await getButton(page, /^Add shipment ·/).click();
      await getButton(page, 'Save shipment').click();
      for (const action of ['Mark loaded', 'Mark shipped', 'Mark delivered']) {
        await getButton(page, action).click();
        await submitSheet(page, action);
      }
    });

    await test.step('record the payment', async () => {
      await getButton(page, /Shipment 1.*USD 144,000\.00/).click();
      await getButton(page, 'Record payment').click();
      await fillFields(page, { 'Amount received': '144,000' });
      await submitSheet(page, 'Record payment');
      await expect(getText(page, 'Settled in full')).toBeVisible();
    });

    await test.step('see the deal on the Dashboard', async () => {
      await page.goto('/');
      await expect(getButton(page, 'Deal value: AED 529K')).toBeVisible();
    });

    await test.step('set a rate and read the commission', async () => {
      await openTab(page, 'More');
      await getButton(page, /^Commission policies/).click();
      await getButton(page, /^Leila Mansour/).click();
      await getButton(page, 'Add rate').click();
      await fillFields(page, { 'Commission rate': '1.5' });
      await fillDateField(page, 'For contracts dated from', '2026-01-01');
      await confirmWithOtp(page, founder, () => getButton(page, 'Save rate').click());
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await page.goto('/commission');
      await expect(page.getByRole('heading', { name: 'AED 7,932.60' })).toBeVisible();
    });
  },
);
