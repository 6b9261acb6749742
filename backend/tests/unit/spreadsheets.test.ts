import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { buildSheet } from '../../src/services/spreadsheets/sheet';
import { writeCsvFile } from '../../src/services/spreadsheets/writeCsvFile';
import { writeXlsxFile } from '../../src/services/spreadsheets/writeXlsxFile';

const SHEET = buildSheet(
  'Commission',
  [
    { header: 'Customer', type: 'text', getValue: (row) => row.customer },
    { header: 'Delivered', type: 'date', getValue: (row) => row.date },
    { header: 'Amount', type: 'money', getValue: (row) => row.amount, hasTotal: true },
  ],
  [
    { customer: '=1+1', date: '2026-03-22', amount: '0.30' },
    { customer: 'Öz, "Metal"', date: null, amount: '-0.10' },
  ],
);

async function writeWorkbook() {
  return Buffer.from((await writeXlsxFile('March', [SHEET])).base64, 'base64');
}

describe('writeXlsxFile', () => {
  it('writes typed cells and an exact total, and keeps a formula as text', async () => {
    expect(await readSheet(await writeWorkbook(), 'Commission')).toEqual([
      ['Customer', 'Delivered', 'Amount'],
      ['=1+1', new Date('2026-03-22'), 0.3],
      ['Öz, "Metal"', null, -0.1],
      ['Total', null, 0.2],
    ]);
  });

  it('freezes the header and sets the width of every column', async () => {
    const xml = strFromU8(unzipSync(await writeWorkbook())['xl/worksheets/sheet1.xml']);

    expect(xml).toMatch(/<pane(?=[^>]*ySplit="1")(?=[^>]*state="frozen")/);
    expect(xml.match(/<col [^>]*width=/g)).toHaveLength(3);
  });
});

describe('writeCsvFile', () => {
  it('starts with a byte order mark, and escapes a formula but not a negative amount', async () => {
    const { base64 } = await writeCsvFile('March', SHEET);

    expect(Buffer.from(base64, 'base64').toString().split('\r\n')).toEqual([
      '\uFEFFCustomer,Delivered,Amount',
      "'=1+1,2026-03-22,0.30",
      '"Öz, ""Metal""",,-0.10',
      '',
    ]);
  });
});
