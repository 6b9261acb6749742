import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { reviewPriceRows } from '@tonnebook/shared/imports/priceRows';
import { describe, expect, it } from 'vitest';
import { buildCsvRequest } from '../../../../dev/fixtures/imports';
import { parsePriceFile } from '../../../src/services/imports/parseImportFile';

const TODAY = '2026-06-30';
const COPPER_PRICE = { metal: 'copper', date: '2026-02-17', price: '9105.50' };

function previewPrices(lines: string[], options = {}) {
  return parsePriceFile(buildCsvRequest(lines, options), TODAY);
}

async function readPrices(lines: string[], options = {}) {
  return listReadyRecords((await previewPrices(lines, options)).rows);
}

describe('price file layouts', () => {
  it.each([
    [
      'stock and 3-month columns',
      ['Datum;Kupfer Bestand;Kupfer 3 Monate;Kupfer Kasse', '17.02.2026;301.250;9.150,00;9.105,50'],
    ],
    ['change and euro columns', ['Date,Cu %,Cu €/t,Cu (USD/t)', '17-Feb-26,0.4,8450,"9,105.50"']],
    ['an unlabelled and a cash column', ['Date,Copper,CopperCash', '2/17/2026,9150,9105.5']],
    [
      'a metal column',
      [
        'Date,Metal,Type,Price',
        '2026-02-17,LME Copper,Stocks,301250',
        '2026-02-17,LME Copper,Cash,9105.5',
      ],
    ],
    ['two header rows', ['Date,Copper,,', ',Stock,3-month,Cash', '2026-02-17,301250,9150,9105.5']],
  ])('reads only the cash price from a file with %s', async (_layout, lines) => {
    expect(await readPrices(lines)).toEqual([COPPER_PRICE]);
  });

  it('ignores a choice that maps a stock column to a price', async () => {
    const preview = await previewPrices(['Date,Copper stock', '2026-02-17,301250'], {
      fields: ['date', 'copper'],
    });

    expect(preview).toMatchObject({ missingFields: ['price'], rows: [] });
  });
});

describe('price file questions', () => {
  const cases = [
    ['dateOrder', ['Date,Zinc', '02/03/2026,2790'], 'monthFirst', { date: '2026-02-03' }],
    ['metal', ['Date,Price', '2026-02-17,2790'], 'zinc', { metal: 'zinc' }],
    ['decimalSeparator', ['Date;Zinc', '2026-02-17;2.790'], ',', { price: '2790.00' }],
  ];

  it.each(cases)('gives no rows until %s is answered', async (name, lines) => {
    expect(await previewPrices(lines)).toMatchObject({ questions: [{ name }], rows: [] });
  });

  it.each(cases)('applies the answer to %s', async (name, lines, answer, expected) => {
    expect(await readPrices(lines, { [name]: answer })).toMatchObject([expected]);
  });
});

describe('price row problems', () => {
  it.each([
    ['2026-02-17,n/a,USD', 'skipped', 'no-price'],
    ['Average,9100,USD', 'invalid', 'invalid-date'],
    ['2026-07-01,9100,USD', 'invalid', 'future-date'],
    ['2026-02-17,0,USD', 'invalid', 'invalid-number'],
    ['2026-02-17,8450,EUR', 'invalid', 'not-usd'],
  ])('reports %s as %s: %s', async (line, status, code) => {
    const { rows } = await previewPrices(['Date,Copper,Currency', line]);

    expect(rows).toMatchObject([{ status, issues: [{ code }] }]);
  });

  it('imports a repeated price once', async () => {
    expect(await readPrices(['Date,Copper', '2026-02-17,9105.5', '17 Feb 2026,9105.50'])).toEqual([
      COPPER_PRICE,
    ]);
  });

  it('imports neither of two different prices for one day', async () => {
    const { rows } = await previewPrices(['Date,Copper', '2026-02-17,9105.5', '2026-02-17,9150']);

    expect(rows).toMatchObject([
      { status: 'invalid', issues: [{ code: 'conflicts-with-row', value: '3' }] },
      { status: 'invalid', issues: [{ code: 'conflicts-with-row', value: '2' }] },
    ]);
  });

  it('compares a price with the previous date, whatever the order of the rows', async () => {
    const { rows } = await previewPrices(['Date,Copper', '2026-02-18,11000', '2026-02-17,9105.5']);

    expect(reviewPriceRows(rows, []).map(({ issues }) => issues)).toEqual([
      [{ code: 'large-move', value: '9,105.50' }],
      [],
    ]);
  });
});
