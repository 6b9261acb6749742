import { readSheet } from 'read-excel-file/node';
import { createInvoicedDeal, createPayment } from '../../dev/fixtures/deals';
import { waitForEmail } from '../../dev/fixtures/inbox';
import { getDateDaysAgo } from '../../dev/seed/demoCompany';
import {
  chooseMenuAction,
  confirmWithOtp,
  fillFields,
  getButton,
  getText,
  getTopSheet,
  signInAs,
  submitSheet,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { ACCOUNT_NUMBER, createBuyer, saveBankDetails } from './support';

test.describe('receivables', { tag: '@billing' }, () => {
  test(
    'a part payment leaves a balance that the next payment cannot exceed',
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      const { invoice } = await createInvoicedDeal(tenant.trader);
      await signInAs(page, tenant.trader, `/receivables/${invoice.id}`);

      await getButton(page, 'Record payment').click();
      await fillFields(page, { 'Amount received': '4,000' });
      await submitSheet(page, 'Record payment');
      await expect(getText(page, 'Partial')).toBeVisible();
      await expect(getText(page, 'USD 6,000.00').first()).toBeVisible();

      await getButton(page, 'Record payment').click();
      await fillFields(page, { 'Amount received': '7,000', Reference: 'TT 8841-207' });
      await getButton(getTopSheet(page), 'Record payment').click();
      await expect(getText(page, 'That is more than the balance of USD 6,000.00.')).toBeVisible();
      await captureScreen(page, 'billing/payment-sheet');
      expect(await tenant.records.listRecords({ collection: 'payments' })).toHaveLength(1);
    },
  );

  test('deleting a payment with a code restores the balance and status', async ({
    page,
    tenant,
  }) => {
    const { invoice } = await createInvoicedDeal(tenant.trader);
    await createPayment(tenant.trader, invoice.id, { amount: '9965', bankCharge: '35' });
    await signInAs(page, tenant.manager, `/receivables/${invoice.id}`);

    await getButton(page, 'Delete payment of USD 9,965.00').click();
    await confirmWithOtp(page, tenant.manager, () =>
      getButton(getTopSheet(page), 'Delete payment').click(),
    );

    await expect(getText(page, 'No payments recorded.')).toBeVisible();
    await expect(getText(page, 'Open')).toBeVisible();
  });

  test('a Manager adds an invoice by hand and voids it', async ({ page, tenant }) => {
    const { contract } = await createInvoicedDeal(tenant.trader);
    await signInAs(page, tenant.manager, `/contracts/${contract.id}`);

    await getButton(page, 'Add invoice').click();
    await fillFields(page, { Description: 'Container detention', Amount: '1,260' });
    await captureScreen(page, 'billing/manual-invoice');
    await submitSheet(page, 'Add invoice');
    await getButton(page, /Container detention.*USD 1,260\.00/).click();
    await chooseMenuAction(page, 'Void invoice');
    await submitSheet(page, 'Void invoice');

    await expect(getText(page, /Voided on .* Nothing is owed/)).toBeVisible();
  });

  test('one tap emails a reminder for an overdue invoice', async ({ page, tenant }) => {
    await saveBankDetails(tenant);
    const { customer, source } = await createBuyer(tenant);
    const { invoice } = await createInvoicedDeal(tenant.trader, {
      source,
      contractDate: getDateDaysAgo(64),
    });
    await createPayment(tenant.trader, invoice.id, { amount: '4000', reference: 'TT 8841-207' });
    await signInAs(page, tenant.trader, `/receivables/${invoice.id}`);
    await expect(getText(page, 'Overdue by 34 days')).toBeVisible();
    await captureScreen(page, 'billing/invoice-overdue');

    await getButton(page, 'Send email').click();

    const { subject, text } = await waitForEmail(customer.email);
    expect(subject).toBe(`Payment reminder: ${invoice.number}`);
    expect(text).toContain('USD 6,000.00 is still open');
    expect(text).toContain(ACCOUNT_NUMBER);
  });

  test('open invoices are aged per currency and exported', async ({ page, tenant }) => {
    for (const [company, ageDays, unitPrice, currency] of [
      ['Qasim Motors', 64, '6000', 'USD'],
      ['Klang Smelting', 36, '58210', 'USD'],
      ['شركة الخليج لتجارة المعادن', 2, '348373.73', 'USD'],
      ['Anatolian Secondary Metals Recovery and Re-Rolling Mills A.Ş.', 1, '1234567890.12', 'TRY'],
    ] as const) {
      const { source } = await createBuyer(tenant, company);
      await createInvoicedDeal(tenant.trader, {
        source,
        currency,
        fxToBase: '0.03',
        contractDate: getDateDaysAgo(ageDays),
        lines: [{ tonnes: '1', unitPrice }],
      });
    }
    await signInAs(page, tenant.manager, '/deals?segment=receivables');

    for (const text of ['4 open invoices', '412,583.73', '348,374', '58,210', '6,000'])
      await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, 'billing/receivables');
    await page.getByRole('radio', { name: 'TRY' }).click();
    await expect(getText(page, '1,234,567,890.12')).toBeVisible();

    await getButton(page, 'Export open invoices').click();
    const download = page.waitForEvent('download');
    await submitSheet(page, 'Download');
    const rows = await readSheet(await (await download).path(), 'Ageing');
    expect(rows[1]).toEqual(['USD', 3, 348_373.73, 58_210, 6000, 0, 412_583.73]);

    await getButton(page, /^Anatolian/).click();
    await getButton(page, /^Contract SC-/).click();
    await captureScreen(page, 'billing/contract-extreme');
  });

  for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    test.describe(`on a phone in ${timezoneId}`, () => {
      test.use({ timezoneId });

      test('an invoice of a Dubai company shows 31 March and is overdue from 20:00 UTC', async ({
        page,
        tenant,
      }) => {
        const { invoice } = await createInvoicedDeal(tenant.trader, {
          now: Date.parse('2026-03-01T08:00Z'),
        });
        await signInAs(page, tenant.trader, `/receivables/${invoice.id}`);
        await expect(getText(page, '31 Mar 2026')).toBeVisible();

        await page.clock.setFixedTime('2026-03-31T19:59:59Z');
        await expect(getText(page, 'Open')).toBeVisible();

        await page.clock.setFixedTime('2026-03-31T20:00:00Z');
        await expect(getText(page, 'Overdue by 1 day')).toBeVisible();
      });
    });
  }
});
