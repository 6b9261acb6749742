import { createDeal, createTenantWithPolicy } from '../../backend/tests/reports/scenarios';
import {
  confirmWithOtp,
  fillDateField,
  getButton,
  getText,
  getTextField,
  openPath,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('commission policies', { tag: '@reports' }, () => {
  test(
    'credits a March contract at the March rate in the month of delivery',
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      await createDeal(tenant.trader, {
        contractDate: '2025-03-05',
        deliveredAt: '2025-04-09',
        value: '100000',
      });
      await signInAs(page, tenant.admin, '/more');
      await getButton(page, /^Commission policies/).click();
      await getButton(page, /^Omar Haddad/).click();
      await expect(getText(page, 'No rate yet')).toBeVisible();
      for (const [ratePercent, effectiveFrom] of [
        ['1', '2025-01-01'],
        ['1.5', '2025-03-01'],
      ]) {
        await getButton(page, 'Add rate').click();
        await getTextField(page, 'Commission rate').fill(ratePercent);
        await fillDateField(page, 'For contracts dated from', effectiveFrom);
        await confirmWithOtp(page, tenant.admin, () => getButton(page, 'Save rate').click());
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }
      await expect(getText(page, '1 Jan 2025 – 28 Feb 2025')).toBeVisible();
      await captureScreen(page, 'reports/policy-history');
      await getButton(page, 'Back').click();
      await captureScreen(page, 'reports/policies');

      await openPath(page, '/commission?month=2025-04');

      await expect(page.getByRole('heading', { name: 'USD 1,500.00' })).toBeVisible();
      await getButton(page, 'Previous month').click();
      await expect(page.getByRole('heading', { name: 'USD 0.00' })).toBeVisible();
      await getButton(page, /^Omar Haddad USD 0.00 0 credited · 1 carried/).click();
      await expect(getText(page, 'Not payable until the month of delivery')).toBeVisible();
    },
  );

  test('edits and removes a rate, each with its own code', async ({ page }) => {
    const { admin, trader } = await createTenantWithPolicy();
    await signInAs(page, admin, `/commission-policies/${trader.id}`);

    await getButton(page, /^1%/).click();
    await getTextField(page, 'Commission rate').fill('1.25');
    await captureScreen(page, 'reports/policy-form');
    await confirmWithOtp(page, admin, () => getButton(page, 'Save rate').click());
    await getButton(page, /^1\.25%/).click();
    await getButton(page, 'Remove this rate').click();
    await confirmWithOtp(page, admin, () => getButton(page, 'Remove rate').click());

    await expect(getText(page, 'No rate yet')).toBeVisible();
  });
});
