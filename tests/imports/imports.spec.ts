import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, getTopSheet, openTab, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LEAD_LINES = [
  'Spring fair;;;;',
  'Trading as;Contact person;Tel;Country;Materials',
  'Ege Döküm;Deniz Aydın;0532 000 00 42;Turkey;"zorba; TT"',
  'شركة الساحل لتجارة المعادن;;;U.A.E.;Gold dust',
  'Bay of Bengal Non-Ferrous Alloys and Recycling Industries Ltd;Anil Shah;;India;Honey',
  'EGE DOKUM;;;TR;',
  'Harbour Metals;;;Atlantis;',
];

async function chooseCsvFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'spring-list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

async function chooseAnswer(page: Page, buttonName: RegExp, answer: string | RegExp) {
  await getButton(page, buttonName).click();
  await getTopSheet(page).getByRole('radio', { name: answer }).click();
}

async function chooseTransferAction(page: Page, name: RegExp) {
  await getButton(page, 'Import and export').click();
  await getButton(getTopSheet(page), name).click();
}

async function reviewLeadFile(page: Page) {
  await chooseCsvFile(page, LEAD_LINES);
  await chooseAnswer(page, /^Trading as/, 'Company');
  await captureScreen(page, 'imports/columns');
  await getButton(page, 'Continue').click();
}

test.describe('lead import and export', { tag: '@crm' }, () => {
  test('imports a file after a preview, and adds nothing the second time', async ({
    page,
    tenant,
  }) => {
    await signInAs(page, tenant.manager, '/import/leads');
    await captureScreen(page, 'imports/file');
    await reviewLeadFile(page);

    await expect(getText(page, 'Duplicate of row 3.')).toBeVisible();
    await captureScreen(page, 'imports/review');
    await page.getByRole('radio', { name: 'Problems' }).click();
    await expect(getText(page, '“Atlantis” isn’t a country we recognise.')).toBeVisible();
    await getButton(page, 'Import 3 leads').click();
    await expect(getText(page, '3 leads imported')).toBeVisible();
    await captureScreen(page, 'imports/done');
    await getButton(page, 'View leads').click();
    await expect(getText(page, 'Ege Döküm')).toBeVisible();

    await chooseTransferAction(page, /^Import/);
    await reviewLeadFile(page);

    await expect(getButton(page, 'Nothing to import')).toBeDisabled();
    expect(await tenant.records.listRecords({ collection: 'leads' })).toHaveLength(3);
  });

  test('exports leads as an Excel file', async ({ page, tenant }) => {
    await insertLead(tenant.trader, { company: 'Ege Döküm' });
    await signInAs(page, tenant.trader);
    await openTab(page, 'Leads');
    await chooseTransferAction(page, /^Export/);
    await captureScreen(page, 'imports/export');

    const download = page.waitForEvent('download');
    await getButton(page, 'Download').click();

    const rows = await readSheet(await (await download).path());
    expect(rows.map(([company]) => company)).toEqual(['Company', 'Ege Döküm']);
  });
});

test.describe('price and rate import', { tag: '@quotations' }, () => {
  test('asks for the date order and the metal before it imports prices', async ({
    page,
    tenant,
  }) => {
    await signInAs(page, tenant.admin, '/import/prices');
    await captureScreen(page, 'imports/price-file');
    await chooseCsvFile(page, [
      'Date,Cash,Stock',
      '02/03/2026,"2,790.00",91250',
      '02/04/2026,"3,101.50",90800',
    ]);
    await getButton(page, 'Continue').click();
    await expect(getText(page, 'Answer the questions above to continue.')).toBeVisible();
    await captureScreen(page, 'imports/questions');

    await chooseAnswer(page, /^Is 02\/03\/2026 day first/, /^Month first/);
    await chooseAnswer(page, /^Which metal/, 'Zinc');
    await getButton(page, 'Continue').click();
    await expect(getText(page, 'Moves more than 10% from 2,790.00.')).toBeVisible();
    await captureScreen(page, 'imports/price-review');
    await getButton(page, 'Import 2 prices').click();
    await getButton(page, 'Import anyway').click();
    await getButton(page, 'View prices').click();

    await expect(getButton(page, /^Zinc.*3,101\.50/)).toBeVisible();
    await expect(getText(page, /as of 4\sFeb\s2026$/)).toBeVisible();
  });

  test('imports exchange rates', async ({ page, tenant }) => {
    await signInAs(page, tenant.admin, '/exchange-rates');
    await expect(getText(page, 'No exchange rates yet')).toBeVisible();
    await captureScreen(page, 'prices/rates-empty');
    await getButton(page, 'Import').click();

    await chooseCsvFile(page, ['Date;GBP/USD', '17.02.2026;1,2681']);
    await getButton(page, 'Continue').click();
    await getButton(page, 'Import 1 rate').click();
    await getButton(page, 'View rates').click();

    await expect(getButton(page, /^1 GBP = 1\.2681 USD.*17 Feb 2026/)).toBeVisible();
  });
});
