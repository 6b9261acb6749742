import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildCsvRequest } from '../../../dev/fixtures/imports';
import { enterPrices } from '../../../dev/fixtures/prices';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

/** 01:30 on 2 March in the company's time zone, and still 1 March in UTC. */
const NOW = Date.parse('2026-03-01T21:30:00Z');

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
  await enterPrices(tenant.admin, { copper: '9412.5' }, { now: NOW });
});

function findCopperQuote() {
  return tenant.records.findRecord('priceQuotes', 'copper');
}

describe('savePrices', () => {
  it("dates the quote in the company's time zone", async () => {
    expect(await findCopperQuote()).toMatchObject({
      priceUsdPerTonne: '9412.50',
      priceDate: '2026-03-02',
      asOf: NOW,
    });
  });

  it('replaces the price of the same day', async () => {
    await enterPrices(tenant.admin, { copper: '9400' }, { date: '2026-03-02' });

    expect(await findCopperQuote()).toMatchObject({
      priceUsdPerTonne: '9400.00',
      recentPoints: [{ date: '2026-03-02', price: '9400.00' }],
    });
  });

  it('rejects a future date', async () => {
    const result = enterPrices(tenant.admin, { copper: '9400' }, { date: '2026-03-03', now: NOW });

    await expect(result).rejects.toMatchObject({ code: 'price-date-in-future' });
  });

  it('rejects a form without a price', async () => {
    await expect(enterPrices(tenant.admin, { copper: '' })).rejects.toMatchObject({
      code: 'no-price-entered',
    });
  });

  it('keeps both of two simultaneous prices in one month', async () => {
    await Promise.all(
      ['2026-03-03', '2026-03-04'].map((date) =>
        enterPrices(tenant.admin, { copper: '9400' }, { date }),
      ),
    );

    expect((await findCopperQuote())?.recentPoints).toHaveLength(3);
  });
});

describe('deletePrice', () => {
  it("restores the previous month's price as the quote", async () => {
    await enterPrices(tenant.admin, { copper: '9326' }, { date: '2026-02-27' });

    await callCommand(tenant.admin, 'deletePrice', { metal: 'copper', date: '2026-03-02' });

    expect(await findCopperQuote()).toMatchObject({
      priceUsdPerTonne: '9326.00',
      priceDate: '2026-02-27',
    });
  });

  it('removes the quote with the last price', async () => {
    await callCommand(tenant.admin, 'deletePrice', { metal: 'copper', date: '2026-03-02' });

    expect(await findCopperQuote()).toBeUndefined();
  });
});

describe('price import', () => {
  function previewPrices(...lines: string[]) {
    return callCommand(
      tenant.admin,
      'previewPriceImport',
      buildCsvRequest(['Date,Copper', ...lines]),
    );
  }

  it('adds older dates to the history and leaves the latest price and its time', async () => {
    const { rows } = await previewPrices('2026-02-27,9326', '2025-06-02,9000');

    await callCommand(tenant.admin, 'importPrices', { prices: listReadyRecords(rows) });

    expect(await findCopperQuote()).toMatchObject({
      priceUsdPerTonne: '9412.50',
      asOf: NOW,
      recentPoints: [{ price: '9326.00' }, { price: '9412.50' }],
    });
  });

  it.each([
    ['2026-03-02,9412.50', 'duplicate', { code: 'already-stored' }],
    ['2026-03-02,9400', 'ready', { code: 'replaces-stored', value: '9,412.50' }],
    ['2026-04-01,11000', 'ready', { code: 'large-move', value: '9,412.50' }],
  ])('compares %s with the stored history', async (line, status, issue) => {
    expect((await previewPrices(line)).rows).toMatchObject([{ status, issues: [issue] }]);
  });

  it('writes nothing for a price that is already stored', async () => {
    const prices = [{ metal: 'copper', date: '2026-03-02', price: '9412.5' }];

    const result = await callCommand(tenant.admin, 'importPrices', { prices });

    expect(result).toEqual({ importedCount: 0 });
    expect(await findCopperQuote()).toMatchObject({ version: 1 });
  });
});
