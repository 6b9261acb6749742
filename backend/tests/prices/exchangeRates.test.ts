import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildCsvRequest } from '../../../dev/fixtures/imports';
import { enterExchangeRate } from '../../../dev/fixtures/prices';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { findExchangeRate } from '../../src/services/exchangeRates';

const MARCH_RATE = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0776', date: '2026-03-05' };

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
  await enterExchangeRate(tenant.admin, MARCH_RATE);
  await enterExchangeRate(tenant.admin, { ...MARCH_RATE, rate: '1.09', date: '2026-04-01' });
  await enterExchangeRate(tenant.admin, { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725' });
});

describe('findExchangeRate', () => {
  it.each(['2026-03-05', '2026-03-31'])(
    'returns the latest rate on or before %s, in either direction',
    async (date) => {
      expect(await findExchangeRate(tenant.records, 'USD', 'EUR', date)).toEqual(MARCH_RATE);
    },
  );

  it('returns nothing before the first rate', async () => {
    expect(await findExchangeRate(tenant.records, 'EUR', 'USD', '2026-03-04')).toBeUndefined();
  });

  it('derives no cross rate', async () => {
    expect(await findExchangeRate(tenant.records, 'EUR', 'AED', '2026-06-01')).toBeUndefined();
  });
});

describe('storing rates', () => {
  it('replaces a rate that was entered in the other direction on the same date', async () => {
    await enterExchangeRate(tenant.admin, { fromCurrency: 'USD', toCurrency: 'GBP', rate: '1.27' });

    await enterExchangeRate(tenant.admin, { fromCurrency: 'GBP', toCurrency: 'USD', rate: '1.27' });

    const rates = await tenant.records.listRecords({
      collection: 'exchangeRates',
      filters: [['pair', '==', 'GBP-USD']],
    });
    expect(rates).toMatchObject([{ fromCurrency: 'GBP' }]);
  });

  it('finds nothing to import in a file that was already imported', async () => {
    const request = buildCsvRequest(['Date,USD/INR,USD/PKR', '2026-03-05,83.1,278.4']);
    const { rows } = await callCommand(tenant.admin, 'previewRateImport', request);
    await callCommand(tenant.admin, 'importRates', { rates: listReadyRecords(rows) });

    const secondPreview = await callCommand(tenant.admin, 'previewRateImport', request);

    expect(secondPreview.rows.map(({ status }) => status)).toEqual(['duplicate', 'duplicate']);
  });
});
