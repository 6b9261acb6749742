import type { Page } from '@playwright/test';
import { enterExchangeRate, enterPrices } from '../../dev/fixtures/prices';
import { buildFixedLine, buildLmeLine, createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { createTestTenant } from '../../dev/fixtures/testTenant';
import {
  chooseMenuAction,
  fillDateField,
  fillFields,
  getButton,
  getText,
  signInAs,
  submitSheet,
} from '../support/app';
import { capturePdf, saveAsPdf } from '../support/pdf';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { ACCOUNT_NUMBER, saveBankDetails } from './support';

async function createAcceptedQuotation() {
  const tenant = await createTestTenant({ baseCurrency: 'AED' });
  const { admin, manager, trader } = tenant;
  await saveBankDetails(tenant);
  await enterExchangeRate(admin, {
    fromCurrency: 'USD',
    toCurrency: 'AED',
    rate: '3.6725',
    date: '2026-01-01',
  });
  await enterPrices(admin, { copper: '9412.50' }, { date: '2026-03-02' });
  const quotation = await createQuotation(
    trader,
    await insertLead(trader, { contactName: 'Kiran Desai' }),
    {
      lines: [buildFixedLine('Zorba', '75', '2150'), buildLmeLine('Birch/Cliff', '25', '92.5')],
      advancePercent: '20',
      status: 'Accepted',
      now: Date.parse('2026-03-02T08:00Z'),
    },
  );
  await enterPrices(admin, { copper: '9600' });
  return { manager, quotation };
}

async function addShipment(page: Page, blNumber: string, containers: string[][]) {
  await getButton(page, /^Add shipment ·/).click();
  for (const [number, seal, gross, tare] of containers) {
    await getButton(page, /^Add (container details|another container)/).click();
    await fillFields(page, { 'Container number': number, Seal: seal, Gross: gross, Tare: tare });
  }
  await fillFields(page, { Vessel: 'Gulf Heron', 'Bill of lading no.': blNumber });
  await captureScreen(page, 'billing/shipment-form');
  await getButton(page, 'Save shipment').click();
}

async function markStatus(page: Page, status: string, date: string) {
  const action = `Mark ${status.toLowerCase()}`;
  await getButton(page, action).click();
  await fillDateField(page, `${status} on`, date);
  if (status === 'Shipped') await captureScreen(page, 'billing/mark-shipped');
  await submitSheet(page, action);
}

async function recordPayment(page: Page, amount: string, bankCharge: string, date: string) {
  await getButton(page, 'Record payment').click();
  await fillFields(page, { 'Amount received': amount, 'Bank charge': bankCharge });
  await fillDateField(page, 'Date', date);
  await submitSheet(page, 'Record payment');
  await expect(getText(page, 'Settled in full')).toBeVisible();
}

function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

/** Opens a PDF with the button `buttonName`, checks its text, and returns to the screen. */
async function expectPdfText(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  expectedTexts: string[],
) {
  await getButton(page, buttonName).click();
  const pdf = await saveAsPdf(page);
  await capturePdf(pdf, `billing/${name}-pdf`);
  for (const expectedText of expectedTexts)
    expect(pdf.text.toLowerCase()).toContain(expectedText.toLowerCase());
  await goBack(page);
}

test('a month of trade gives every amount to the cent', { tag: '@billing' }, async ({ page }) => {
  test.slow();
  const { manager, quotation } = await createAcceptedQuotation();
  await signInAs(page, manager, `/quotations/${quotation.id}`);

  await test.step('the contract', async () => {
    await getButton(page, 'Create contract').click();
    await fillDateField(page, 'Contract date', '2026-03-05');
    await captureScreen(page, 'billing/contract-form');
    await getButton(page, 'Create contract').click();
    await expect(getText(page, 'AED 1,391,561.67 · CFR Mundra · ±5%')).toBeVisible();
    await expectPdfText(page, 'Contract PDF', 'contract', [
      '8,706.56',
      'USD 378,914.00',
      'For the seller',
      'For the buyer',
    ]);
  });

  await test.step('the advance', async () => {
    await getButton(page, /Advance 20%.*USD 75,782\.80/).click();
    await expectPdfText(page, 'Invoice PDF', 'proforma', [
      'Proforma invoice',
      'USD 75,782.80',
      ACCOUNT_NUMBER,
    ]);
    await recordPayment(page, '75,747.80', '35', '2026-03-08');
    await goBack(page);
  });

  await test.step('the first shipment', async () => {
    await addShipment(page, 'JEA204417', [
      ['CSQU3054383', '0048211', '28,090', '2,230'],
      ['TCNU7200794', '0048212', '28,340', '2,200'],
      ['TOLU4734787', '0048213', '27,700', '2,280'],
    ]);
    await markStatus(page, 'Loaded', '2026-03-12');
    await markStatus(page, 'Shipped', '2026-03-13');
    await getButton(page, /Shipment 1.*USD 133,162\.40/).click();
    await expectPdfText(page, 'Invoice PDF', 'invoice', [
      'USD 166,453.00',
      'USD 33,290.60',
      'USD 133,162.40',
      ACCOUNT_NUMBER,
    ]);
    await recordPayment(page, '133,117.40', '45', '2026-03-19');
    await goBack(page);
    await expect(getText(page, 'USD 208,945.20')).toBeVisible();
    await captureScreen(page, 'billing/contract');

    await getButton(page, /^3 containers · 77\.420 t Zorba/).click();
    await captureScreen(page, 'billing/shipment');
    await expectPdfText(page, 'Packing list PDF', 'packing-list', [
      'CSQU3054383 0048211 Zorba 28,090 kg 2,230 kg 25,860 kg',
      '77,420 kg',
    ]);
    await markStatus(page, 'Delivered', '2026-03-22');
    await goBack(page);
  });

  await test.step('the second shipment', async () => {
    await addShipment(page, 'JEA204502', [['GYOU4047990', '0048377', '26,600', '2,220']]);
    await markStatus(page, 'Loaded', '2026-03-28');
    await markStatus(page, 'Shipped', '2026-03-29');
    await expect(getButton(page, /Shipment 2.*USD 169,773\.73/)).toBeVisible();
  });

  await test.step('the claim', async () => {
    await getButton(page, /^Shipment 1 INV/).click();
    await chooseMenuAction(page, 'Issue credit note');
    await fillFields(page, { Amount: '4,405', Reason: 'Dirt and moisture' });
    await fillDateField(page, 'Date', '2026-04-06');
    await captureScreen(page, 'billing/credit-note-sheet');
    await submitSheet(page, 'Issue credit note');
    await getText(page, 'USD 4,405.00 left as customer credit').scrollIntoViewIfNeeded();
    await captureScreen(page, 'billing/invoice-paid');
    await expectPdfText(page, /^Dirt and moisture/, 'credit-note', [
      'CN-2026-0001',
      'USD 4,405.00',
    ]);
    await goBack(page);

    await getButton(page, /^Shipment 2 INV/).click();
    await getButton(page, 'Apply credit').click();
    await captureScreen(page, 'billing/apply-credit');
    await submitSheet(page, 'Apply credit');
    await goBack(page);
    await expect(getButton(page, /Shipment 2.*USD 165,368\.73/)).toBeVisible();
  });

  await test.step('the last delivery and the ledger', async () => {
    await markStatus(page, 'Delivered', '2026-04-09');
    await expect(getText(page, 'Completed')).toBeVisible();
    await getButton(page, 'Collect INV-2026-0002').click();
    await getButton(page, /^Customer ledger/).click();
    await page.getByRole('radio', { name: 'All time' }).click();
    await expect(getText(page, 'Bal. 165,368.73')).toBeVisible();
    await captureScreen(page, 'billing/ledger');
    await expectPdfText(page, 'Statement PDF', 'statement', ['Balance due USD 165,368.73']);
  });
});
