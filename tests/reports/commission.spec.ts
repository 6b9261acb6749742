import type { Page } from '@playwright/test';
import {
  applyWorkedApril,
  createDeal,
  createTenantWithPolicy,
  createWorkedMarch,
} from '../../backend/tests/reports/scenarios';
import { parseCsvRows, parseXlsxRows } from '../../backend/tests/reports/spreadsheets';
import { createPolicy, lockMonth } from '../../dev/fixtures/commission';
import { createCreditNote } from '../../dev/fixtures/deals';
import { patchRecord } from '../../dev/fixtures/records';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  openPath,
  pickOption,
  signInAs,
} from '../support/app';
import { capturePdf, saveAsPdf } from '../support/pdf';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { downloadFile, openExportSheet } from './downloads';

function getTotal(page: Page, amount: string) {
  return page.getByRole('heading', { name: amount, exact: true });
}

test.describe('commission', { tag: '@reports' }, () => {
  test('keeps a locked March unchanged and adjusts April for a claim and a backdated policy', async ({
    page,
  }) => {
    const scenario = await createWorkedMarch();
    await signInAs(page, scenario.manager, '/commission?month=2025-03');
    await expect(getTotal(page, 'AED 9,169.48')).toBeVisible();
    await getButton(page, 'Lock March').click();
    await captureScreen(page, 'reports/lock-confirmation');
    await getButton(page, 'Lock month').click();
    await expect(getText(page, 'Locked')).toBeVisible();

    await applyWorkedApril(scenario);
    await getButton(page, 'Next month').click();

    await expect(getTotal(page, 'AED 11,450.54')).toBeVisible();
    await getButton(page, /^Omar Haddad/).click();
    await page.getByRole('radio', { name: 'Adjustments' }).click();
    for (const text of [
      'Credit note for a claim',
      'Customer paid',
      '− USD 4,405.00',
      '× 3.6725',
      'Rate from 1 Mar 2025',
      '= AED -242.66',
    ])
      await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, 'reports/commission-adjustment');

    await createPolicy(scenario.admin, {
      traderId: scenario.trader.id,
      ratePercent: '2',
      effectiveFrom: '2025-03-02',
    });
    await expect(getTotal(page, 'AED 18,323.88')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Previous month').click();
    await expect(getTotal(page, 'AED 9,169.48')).toBeVisible();
    await expect(getText(page, 'AED 11,693.20')).toBeVisible();
  });

  test('carries an undelivered shipment through three months and credits it once', async ({
    page,
  }) => {
    const { trader } = await createTenantWithPolicy();
    await createDeal(trader, { deliveredAt: '2025-06-10' });
    await signInAs(page, trader, '/commission');
    await expect(getText(page, /hasn’t ended, so these figures can still change/)).toBeVisible();
    await captureScreen(page, 'reports/commission-empty');
    await getButton(page, /^\w+ \d{4}$/).click();
    await page.getByRole('searchbox').fill('March 2025');
    await page.getByRole('radio', { name: 'March 2025' }).click();

    for (const counts of [...Array(3).fill('0 credited · 1 carried'), '1 credited · 0 carried']) {
      await expect(getText(page, counts)).toBeVisible();
      await getButton(page, 'Next month').click();
    }

    await expect(getText(page, 'No commission in July 2025')).toBeVisible();
    await getButton(page, 'How commission works').click();
    await captureScreen(page, 'reports/commission-guide');
  });

  test('shows the same amounts on screen and in the CSV, XLSX and PDF', async ({ page }) => {
    const scenario = await createWorkedMarch('=1+1');
    await lockMonth(scenario.manager, '2025-03');
    await applyWorkedApril(scenario);
    await signInAs(page, scenario.manager, '/commission?month=2025-04');
    await expect(getTotal(page, 'AED 11,450.54')).toBeVisible();

    await openExportSheet(page, 'CSV');
    const csvRows = parseCsvRows(await downloadFile(page));
    await openExportSheet(page, 'Excel');
    const { Lines } = await parseXlsxRows(await downloadFile(page));
    await openExportSheet(page, 'PDF');
    await pickOption(page, 'From', 'March 2025');
    await captureScreen(page, 'reports/commission-export');
    const pdf = await saveAsPdf(page);

    expect(csvRows.map((row) => row['Payable (AED)'])).toEqual(['11693.20', '-242.66']);
    expect(Lines.map((row) => row['Payable (AED)'])).toEqual([11693.2, -242.66, 11450.54]);
    expect([csvRows[0].Customer, Lines[0].Customer]).toEqual(["'=1+1", '=1+1']);
    for (const text of [
      '=1+1',
      '11,693.20',
      '-242.66',
      'Payable AED 11,450.54',
      'Total payable AED 20,620.02',
    ])
      expect(pdf.text).toContain(text);
    await capturePdf(pdf, 'reports/commission-pdf');
  });

  test('excludes a line without a rate until the Admin sets one from its notice', async ({
    page,
  }) => {
    const { admin, colleague } = await createWorkedMarch();
    await createDeal(colleague, {
      contractDate: '2025-03-04',
      deliveredAt: '2025-03-25',
      company: 'Öz Metal',
    });
    await signInAs(page, admin, '/commission?month=2025-03');
    await expect(getText(page, 'Wei Lim has no rate for a 4 Mar contract.')).toBeVisible();
    await expect(getTotal(page, 'AED 9,169.48')).toBeVisible();
    await captureScreen(page, 'reports/commission');
    await getButton(page, '1 No rate').click();
    await expect(getText(page, 'Öz Metal')).toBeVisible();
    await captureScreen(page, 'reports/commission-no-rate');

    await getButton(page, 'Set rate').click();
    await getTextField(page, 'Commission rate').fill('1');
    await confirmWithOtp(page, admin, () => getButton(page, 'Save rate').click());

    await expect(getTotal(page, 'AED 10,169.48')).toBeVisible();
  });

  test("shows a Trader their own payout and no colleague's commission", async ({
    page,
    secondPage,
  }) => {
    const { admin, manager, trader, colleague } = await createWorkedMarch();
    await createPolicy(admin, {
      traderId: colleague.id,
      ratePercent: '1',
      effectiveFrom: '2025-01-01',
    });
    await createDeal(colleague, { deliveredAt: '2025-03-25' });
    await lockMonth(manager, '2025-03');
    await signInAs(secondPage, manager, '/commission?month=2025-03');
    await getButton(secondPage, 'Record payout').click();
    await secondPage.getByRole('radio', { name: 'Omar Haddad' }).click();
    await getTextField(secondPage, 'Reference (optional)').fill('TT-88');
    await captureScreen(secondPage, 'reports/payout-form');
    await getButton(secondPage, 'Save payout').click();
    await expect(getText(secondPage, 'Paid out')).toBeVisible();
    await captureScreen(secondPage, 'reports/commission-locked');

    await signInAs(page, trader, '/commission?month=2025-03');

    await expect(getTotal(page, 'AED 9,169.48')).toBeVisible();
    await expect(getText(page, 'Wei Lim')).toBeHidden();
    await getButton(page, /^Omar Haddad/).click();
    await expect(getText(page, /^Paid out on .* TT-88$/)).toBeVisible();
    await captureScreen(page, 'reports/commission-lines');
    await openPath(page, `/commission/lines?month=2025-03&traderId=${colleague.id}`);
    await expect(getText(page, 'Not found')).toBeVisible();
  });

  test('moves a negative total to the next month', async ({ page }) => {
    const { admin, trader } = await createTenantWithPolicy();
    await patchRecord(admin, 'members', trader.id, {
      name: 'Abdulrahman bin Khalifa bin Mohammed Al-Maktoum Al-Falasi Jr',
    });
    await createPolicy(admin, {
      traderId: trader.id,
      ratePercent: '100',
      effectiveFrom: '2025-03-01',
    });
    const value = '1234567890.12';
    const shipment = await createDeal(trader, {
      deliveredAt: '2025-03-20',
      value,
      company: 'شركة الخليج لتجارة المعادن وإعادة التدوير',
    });
    await lockMonth(admin, '2025-03');
    await createCreditNote(admin, shipment.id, { amount: value });
    await signInAs(page, admin, '/commission?month=2025-03');
    await expect(getTotal(page, 'USD 1,234,567,890.12')).toBeVisible();
    await captureScreen(page, 'reports/commission-extreme');

    await getButton(page, 'Next month').click();
    await getButton(page, /^Abdulrahman/).click();

    await expect(getTotal(page, 'USD 0.00')).toBeVisible();
    await expect(getText(page, /^This month’s total is negative/)).toBeVisible();
    await captureScreen(page, 'reports/commission-deficit');
  });
});
