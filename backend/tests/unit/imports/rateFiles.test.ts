import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { describe, expect, it } from 'vitest';
import { buildCsvRequest } from '../../../../dev/fixtures/imports';
import { parseRateFile } from '../../../src/services/imports/parseImportFile';

describe('rate files', () => {
  it.each([
    [
      'currency columns',
      ['Date,Base Currency,Quote Currency,FX Rate', '17 Feb 2026,gbp,usd,1.268'],
    ],
    ['a pair column', ['Date;Pair;Rate', '17.02.2026;GBPUSD;1,2680']],
    ['a pair header', ['Date,GBP/USD', '2026-02-17,1.268']],
    ['a "per" header', ['Date,USD per GBP', '2026-02-17,1.268']],
    ['a units column', ['Date,From,To,Units,Rate', '2026-02-17,GBP,USD,100,126.8']],
  ])('reads the direction and rate from a file with %s', async (_layout, lines) => {
    const { rows } = await parseRateFile(buildCsvRequest(lines));

    expect(listReadyRecords(rows)).toEqual([
      { fromCurrency: 'GBP', toCurrency: 'USD', rate: '1.268', date: '2026-02-17' },
    ]);
  });

  it('asks for a currency that the file does not name', async () => {
    const preview = await parseRateFile(
      buildCsvRequest(['Date,Currency,Rate', '2026-02-17,GBP,1.268']),
    );

    expect(preview).toMatchObject({ questions: [{ name: 'toCurrency' }], rows: [] });
  });

  it.each([
    ['2026-02-17,Pound,USD,1.268', 'unknown-currency'],
    ['2026-02-17,USD,USD,1', 'same-currency'],
    ['2026-02-17,GBP,USD,-1.2', 'invalid-number'],
    [',GBP,USD,1.268', 'no-date'],
  ])('reports %s as %s', async (line, code) => {
    const { rows } = await parseRateFile(buildCsvRequest(['Date,From,To,Rate', line]));

    expect(rows).toMatchObject([{ status: 'invalid', issues: [{ code }] }]);
  });

  it('rejects a file with more than 60,000 rates', async () => {
    const rows = Array(601).fill(`2026-02-17${',1.2'.repeat(100)}`);

    const result = parseRateFile(buildCsvRequest([`Date${',GBP/USD'.repeat(100)}`, ...rows]));

    await expect(result).rejects.toMatchObject({ code: 'import-too-many-rates' });
  });
});
