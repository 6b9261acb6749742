import { addDays, DAY_MS, getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import { expireQuotations } from '../../backend/src/jobs/expireQuotations';
import { enterExchangeRate, enterPrices } from '../../dev/fixtures/prices';
import { buildFixedLine, buildLmeLine, createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import {
  chooseMenuAction,
  getButton,
  getText,
  getTextField,
  getTopSheet,
  openTab,
  pickOption,
  signInAs,
} from '../support/app';
import { capturePdf, saveAsPdf } from '../support/pdf';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { applyBranding, LOGO_SIZE } from './branding';

const LIST_PATH = '/deals?segment=quotations';

function getToday() {
  return getBusinessDate(Date.now(), 'Asia/Dubai');
}

test.describe('quotations', { tag: '@quotations' }, () => {
  test(
    'prices copper at 80% of LME and saves a PDF with the logo and price date',
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      await applyBranding(tenant.admin);
      await enterPrices(tenant.admin, { copper: '9000' });
      const lead = await insertLead(tenant.trader, {
        status: 'Qualified',
        contactName: 'Priya Shah',
        email: 'priya@mundra.example',
      });
      await signInAs(page, tenant.trader, `/leads/${lead.id}`);

      await getButton(page, 'Create quotation').click();
      await captureScreen(page, 'quotations/form-empty');
      await pickOption(page, 'Grade', 'Copper');
      await getTextField(page, 'Quantity').fill('20');
      await getTextField(page, 'Share of LME').fill('80');
      await pickOption(page, 'Port', 'Mundra');
      await expect(getText(page, '7,200.00 USD/t')).toBeVisible();
      await getButton(page, 'Preview PDF').click();
      await expect(getButton(page, 'Share')).toBeVisible();
      await captureScreen(page, 'quotations/preview');
      const pdf = await saveAsPdf(page);

      await capturePdf(pdf, 'quotations/pdf');
      expect(pdf.info).toContain('(A4)');
      expect(pdf.pages).toHaveLength(1);
      expect(pdf.images).toEqual([LOGO_SIZE]);
      for (const expectedText of [
        'Gulf Metals FZE',
        'Mundra Alloys',
        'Copper 20.000 t 7,200.00 144,000.00',
        '80% of LME Copper at USD 9,000.00',
        `Price date ${formatDate(getToday())}`,
        formatDate(addDays(getToday(), 3)),
        'CFR Mundra',
        'Payment within 30 days of invoice',
        'Total USD 144,000.00',
      ]) {
        expect(pdf.text).toContain(expectedText);
      }
    },
  );

  test('takes fixed and LME-linked lines from a draft to the contract form', async ({
    page,
    tenant,
  }) => {
    await enterPrices(tenant.admin, { copper: '9412.50' });
    const lead = await insertLead(tenant.trader, { status: 'Qualified' });
    await signInAs(page, tenant.trader, LIST_PATH);
    await expect(getText(page, 'No quotations yet')).toBeVisible();
    await captureScreen(page, 'quotations/list-empty');

    await getButton(page, 'Create your first quotation').click();
    await getButton(page, 'Preview PDF').click();
    await expect(getText(page, 'This is required.')).toHaveCount(4);
    await captureScreen(page, 'quotations/form-errors');
    await pickOption(page, 'Buyer', 'Mundra Alloys');
    await pickOption(page, 'Grade', 'Zorba 95/2');
    await getTextField(page, 'Quantity').fill('75');
    await getTextField(page, 'Price per tonne').fill('2,150');
    await getButton(page, 'Add line').click();
    await getTopSheet(page).getByRole('radio', { name: 'Birch/Cliff' }).click();
    await getTextField(page, 'Share of LME').fill('92.5');
    await getTextField(page, 'Quantity').fill('25');
    await pickOption(page, 'Port', 'Mundra');
    await pickOption(page, 'Payment', '20% advance');
    await expect(getText(page, '8,706.56 USD/t')).toBeVisible();
    await expect(getText(page, 'USD 378,914.00')).toBeVisible();
    await getButton(page, /^Buyer/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'quotations/form');

    await chooseMenuAction(page, 'Save as draft');
    await expect(getButton(page, 'Preview and send')).toBeVisible();
    await chooseMenuAction(page, 'Mark as sent');
    await getButton(page.getByRole('dialog', { name: 'Did you send' }), 'Mark as sent').click();
    await expect(getButton(page, 'Mark as accepted')).toBeEnabled();
    await captureScreen(page, 'quotations/detail');
    await getButton(page, 'Mark as accepted').click();
    await getButton(page, 'Yes, accepted').click();
    await getButton(page, 'Create contract').click();

    await expect(page).toHaveURL(/\/contracts\/new\?quotationId=/);
    expect(await tenant.records.getRecord('leads', lead.id)).toMatchObject({ status: 'Quoted' });
    expect(await tenant.records.listRecords({ collection: 'quotations' })).toMatchObject([
      { status: 'Accepted', total: '378914.00', advancePercent: '20' },
    ]);
  });

  test('turns a calculation in EUR into a quotation', async ({ page, tenant }) => {
    await enterPrices(tenant.admin, { copper: '9000' });
    await enterExchangeRate(tenant.admin, {
      fromCurrency: 'EUR',
      toCurrency: 'USD',
      rate: '1.0776',
    });
    await insertLead(tenant.trader);
    await signInAs(page, tenant.trader);
    await openTab(page, 'Prices');

    await getButton(page, /calculator/i)
      .first()
      .click();
    await getTextField(page, 'Share of LME').fill('80');
    await pickOption(page, 'Currency', 'EUR');
    await expect(getText(page, '6,681.51 EUR/t')).toBeVisible();
    await captureScreen(page, 'quotations/calculator');
    await getButton(page, 'Create quotation').click();
    await pickOption(page, 'Buyer', 'Mundra Alloys');
    await expect(getText(page, 'EUR 133,630.20')).toBeVisible();
    await getButton(page, 'Preview PDF').click();
    const { text } = await saveAsPdf(page);

    expect(text).toContain('20.000 t 6,681.51 133,630.20');
    expect(text).toContain('1 EUR = 1.0776 USD');
    expect(text).toContain('Total EUR 133,630.20');
  });

  test('blocks the PDF without an LME price, and warns once an old one exists', async ({
    page,
    tenant,
  }) => {
    const lead = await insertLead(tenant.admin, { grades: ['Barley'] });
    await signInAs(page, tenant.admin, `/quotations/new?leadId=${lead.id}`);
    await getTextField(page, 'Quantity').fill('20');
    await getTextField(page, 'Share of LME').fill('97');
    await getButton(page, 'Premium, discount or metal').click();
    await getTextField(page, 'Discount').fill('30');

    await getButton(page, 'Preview PDF').click();
    await expect(getText(page, /no LME price for copper/)).toHaveCount(2);
    await captureScreen(page, 'quotations/form-no-price');

    await enterPrices(tenant.admin, { copper: '9000' }, { date: addDays(getToday(), -4) });
    await expect(getText(page, '8,700.00 USD/t')).toBeVisible();
    await getButton(page, 'Preview PDF').click();
    await expect(getButton(page, 'Share')).toBeVisible();
    await expect(getText(page, /more than three days ago/)).toBeVisible();
  });

  test('edits a draft, and reprices it when its PDF opens again', async ({ page, tenant }) => {
    await enterPrices(tenant.admin, { copper: '9000' });
    const lines = [buildFixedLine('Zorba', '75', '2150'), buildLmeLine('Copper', '20', '80')];
    const draft = await createQuotation(tenant.trader, await insertLead(tenant.trader), { lines });
    await signInAs(page, tenant.trader, `/quotations/${draft.id}`);

    await chooseMenuAction(page, 'Edit quotation');
    await getButton(page, /^Zorba/).click();
    await getButton(page, 'Remove line').click();
    await getButton(page, 'Preview PDF').click();
    expect((await saveAsPdf(page)).text).toContain('Total USD 144,000.00');
    await getButton(page, 'Back').click();
    await enterPrices(tenant.admin, { copper: '9500' });
    await getButton(page, 'Preview and send').click();

    await expect(getText(page, /The total was USD 144,000.00/)).toBeVisible();
    expect((await saveAsPdf(page)).text).toContain('Total USD 152,000.00');
    await captureScreen(page, 'quotations/preview-repriced');
  });

  test('finds an expired quotation and duplicates it at the current price', async ({
    page,
    tenant,
  }) => {
    const { admin, trader } = tenant;
    const now = Date.now() - 10 * DAY_MS;
    await enterPrices(admin, { copper: '9000' }, { now });
    const lines = [buildLmeLine('Copper', '20', '80')];
    await createQuotation(trader, await insertLead(trader, { company: 'İzmir Çelik' }), {
      status: 'Sent',
      lines,
      now,
    });
    await createQuotation(trader, await insertLead(trader, { company: 'شركة الخليج للمعادن' }), {
      status: 'Sent',
      validUntil: addDays(getToday(), 1),
    });
    await createQuotation(trader, await insertLead(trader), { status: 'Accepted' });
    await enterPrices(admin, { copper: '9500' });
    await expireQuotations(Date.now());
    await signInAs(page, trader, LIST_PATH);
    await expect(getButton(page, /QT-/)).toHaveCount(3);
    await captureScreen(page, 'quotations/list');

    await page.getByRole('radio', { name: 'Expired' }).click();
    await expect(getButton(page, /QT-/)).toHaveCount(1);
    await page.getByRole('searchbox').fill('mundra');
    await expect(getText(page, 'No match for “mundra”')).toBeVisible();
    await page.getByRole('searchbox').fill('izmir');
    await getButton(page, /İzmir Çelik/).click();
    await captureScreen(page, 'quotations/detail-expired');
    await getButton(page, 'Duplicate and quote again').click();
    await chooseMenuAction(page, 'Save as draft');

    await expect(getButton(page, 'Preview and send')).toBeVisible();
    await expect(getText(page, 'USD 152,000.00')).toBeVisible();
  });

  test('deletes a draft after a confirmation that names it', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader, {
      company: 'Shree Balaji International Non-Ferrous Metal Recyclers Pvt L',
    });
    const lines = [
      buildFixedLine(
        'Shredded (210/211) with a maximum of 0.5% non-metallics',
        '1000',
        '1234567.89',
      ),
    ];
    const draft = await createQuotation(tenant.trader, lead, {
      lines,
      notes: 'Loose in 20 ft containers.',
    });
    await signInAs(page, tenant.trader, LIST_PATH);
    await captureScreen(page, 'quotations/list-extreme');
    await getButton(page, /QT-/).click();
    await captureScreen(page, 'quotations/detail-extreme');

    await chooseMenuAction(page, 'Delete draft');
    await getButton(
      page.getByRole('dialog', { name: `Delete ${draft.number}?` }),
      'Delete draft',
    ).click();

    await expect(getText(page, 'No quotations yet')).toBeVisible();
  });
});
