import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { lockMonth } from '../../../dev/fixtures/commission';
import { applyWorkedApril, createWorkedMarch, getNoon } from './scenarios';
import { parseCsvRows, parseXlsxRows } from './spreadsheets';

let scenario: Awaited<ReturnType<typeof createWorkedMarch>>;
beforeAll(async () => {
  scenario = await createWorkedMarch('=1+1');
  await lockMonth(scenario.manager, '2025-03', getNoon('2025-04-01'));
  await applyWorkedApril(scenario);
});

async function exportRange(format: 'csv' | 'xlsx', caller = scenario.manager) {
  const range = { firstMonth: '2025-03', lastMonth: '2025-04' };
  const { base64 } = await callCommand(caller, 'exportCommission', { range, format });
  return Buffer.from(base64, 'base64');
}

describe('commission export @reports', () => {
  it('lists every line of a range in the CSV, with a negative amount as a number', async () => {
    const rows = parseCsvRows(await exportRange('csv'));

    expect(
      rows.map((row) => [
        row.Month,
        row.Type,
        row['Payable (AED)'],
        row['Carried forward (AED)'],
        row.Note,
      ]),
    ).toEqual([
      ['2025-03', 'Credited', '9169.48', '', ''],
      ['2025-03', 'Carried forward', '', '11693.20', ''],
      ['2025-04', 'Credited', '11693.20', '', ''],
      ['2025-04', 'Adjustment', '-242.66', '', 'Credit note for a claim'],
    ]);
  });

  it('writes typed numbers and dates to the XLSX', async () => {
    const { Lines } = await parseXlsxRows(await exportRange('xlsx'));

    expect(Lines[0]).toMatchObject({
      Delivered: new Date('2025-03-22'),
      'Shipment value': 166453,
      'Exchange rate': 3.6725,
      'Rate %': 1.5,
      'Payable (AED)': 9169.48,
    });
  });

  it('totals the payable amounts of a range, and not its repeated carried amounts', async () => {
    const { Traders, Lines } = await parseXlsxRows(await exportRange('xlsx'));

    const expectedTotals = {
      Month: 'Total',
      'Payable (AED)': 20620.02,
      'Carried forward (AED)': null,
    };
    expect([Traders.at(-1), Lines.at(-1)]).toMatchObject([expectedTotals, expectedTotals]);
  });

  it('exports a company named =1+1 as text', async () => {
    expect(parseCsvRows(await exportRange('csv'))[0].Customer).toBe("'=1+1");
    expect((await parseXlsxRows(await exportRange('xlsx'))).Lines[0].Customer).toBe('=1+1');
  });

  it('exports to a Trader only their own lines', async () => {
    expect(parseCsvRows(await exportRange('csv', scenario.trader))).toHaveLength(4);
    expect(parseCsvRows(await exportRange('csv', scenario.colleague))).toEqual([]);
  });
});
