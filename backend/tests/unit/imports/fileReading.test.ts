import { MAX_IMPORT_BYTES } from '@tonnebook/shared/imports/options';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { buildCsvRequest } from '../../../../dev/fixtures/imports';
import { parsePriceFile } from '../../../src/services/imports/parseImportFile';

const TODAY = '2026-06-30';
const PRICE_SHEET = {
  sheet: 'LME',
  data: [
    ['Date', 'Copper'],
    [{ value: new Date('2026-02-03'), format: 'mm/dd/yyyy' }, 9105.125],
  ],
};

function previewBytes(fileName: string, bytes: Uint8Array, options = {}) {
  return parsePriceFile(
    { fileName, base64: Buffer.from(bytes).toString('base64'), options },
    TODAY,
  );
}

function previewRows(rowCount: number) {
  const lines = ['Price history', 'Date,Copper', ...Array(rowCount).fill('2026-02-17,9105')];
  return parsePriceFile(buildCsvRequest(lines), TODAY);
}

async function buildEditedWorkbook(editSheetXml: (xml: string) => string) {
  const entries = unzipSync(await writeExcelFile([PRICE_SHEET]).toBuffer());
  const sheetPath = 'xl/worksheets/sheet1.xml';
  return zipSync(
    { ...entries, [sheetPath]: strToU8(editSheetXml(strFromU8(entries[sheetPath]))) },
    { level: 1 },
  );
}

describe('workbooks', () => {
  const sheets = [{ sheet: 'Cover', data: [['Prepared for the sales desk']] }, PRICE_SHEET];

  it('reads typed dates and numbers from the sheet with known headers, without a question', async () => {
    const preview = await previewBytes('prices.XLSX', await writeExcelFile(sheets).toBuffer());

    expect(preview).toMatchObject({
      sheetNames: ['Cover', 'LME'],
      questions: [],
      rows: [{ record: { metal: 'copper', date: '2026-02-03', price: '9105.13' } }],
    });
  });

  it('reads the sheet that the user chose', async () => {
    const preview = await previewBytes('prices.xlsx', await writeExcelFile(sheets).toBuffer(), {
      sheetIndex: 0,
    });

    expect(preview.columns).toMatchObject([{ example: 'Prepared for the sales desk' }]);
  });

  it.each([
    ['is small only when zipped', ' '.repeat(31 * 1024 * 1024)],
    ['has a value in its last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ])('rejects a workbook that %s', async (_description, extraXml) => {
    const bytes = await buildEditedWorkbook((xml) =>
      xml.replace('</sheetData>', `${extraXml}</sheetData>`),
    );

    await expect(previewBytes('prices.xlsx', bytes)).rejects.toMatchObject({
      code: 'import-workbook-too-large',
    });
  });
});

describe('file limits', () => {
  it('reads 10,000 data rows', async () => {
    expect((await previewRows(10_000)).rows).toHaveLength(10_000);
  });

  it('rejects 10,001 data rows', async () => {
    await expect(previewRows(10_001)).rejects.toMatchObject({ code: 'import-too-many-rows' });
  });

  it.each([
    ['import-file-too-large', 'prices.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    ['import-too-many-columns', 'prices.csv', Buffer.from('Date,'.repeat(501))],
    ['import-no-rows', 'prices.csv', Buffer.from('Date,Copper\n')],
    ['import-not-utf8', 'prices.csv', Buffer.from('Date,Étain\n2026-02-17,32450', 'latin1')],
    ['import-unreadable-workbook', 'prices.xlsx', Buffer.from('Date,Copper')],
  ])('reports %s', async (code, fileName, bytes) => {
    await expect(previewBytes(fileName, bytes)).rejects.toMatchObject({ code });
  });

  it('names the row of an unclosed quotation mark', async () => {
    const request = buildCsvRequest(['Date,Copper', '2026-02-17,"9,105', '2026-02-18,9110']);

    await expect(parsePriceFile(request, TODAY)).rejects.toMatchObject({
      code: 'import-unclosed-quote',
      parameters: { rowNumber: 2 },
    });
  });
});
