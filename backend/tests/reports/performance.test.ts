import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertTask } from '../../../dev/fixtures/crm';
import { createContract } from '../../../dev/fixtures/deals';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { createScoredMarch, getNoon } from './scenarios';
import { parseXlsxRows } from './spreadsheets';

function getReport(caller, month = '2025-03', now?: number) {
  return callCommand(caller, 'getPerformanceReport', { month }, { now });
}

describe('performance report @reports', () => {
  let tenant: TestTenant;
  beforeAll(async () => {
    tenant = await createTestTenant();
    await createScoredMarch(tenant);
  });

  it('ranks the traders by their weighted components', async () => {
    expect((await getReport(tenant.manager)).traders).toMatchObject([
      {
        traderName: 'Omar Haddad',
        rank: 1,
        score: 72.5,
        componentScores: { wonValue: 100, conversion: 50, tasksOnTime: 100, collections: 25 },
      },
      {
        traderName: 'Wei Lim',
        rank: 2,
        score: 65,
        componentScores: { wonValue: 50, conversion: 100, tasksOnTime: 0, collections: 100 },
      },
    ]);
  });

  it('gives a Trader their own rank and no colleague', async () => {
    expect(await getReport(tenant.colleague)).toMatchObject({
      rankedCount: 2,
      traders: [{ traderId: tenant.colleague.id, rank: 2, score: 65 }],
    });
  });

  it('compares with the previous month', async () => {
    expect((await getReport(tenant.trader, '2025-04')).traders).toMatchObject([
      { score: 0, scoreChange: -72.5, previous: { score: 72.5, rank: 1 } },
    ]);
  });

  it('ignores tasks and invoices that have not fallen due yet', async () => {
    const report = await getReport(tenant.trader, '2025-03', getNoon('2025-03-04'));

    expect(report.traders[0].figures).toMatchObject({ dueTaskCount: 0, dueValue: '0.00' });
  });

  it('exports scores and raw figures as numbers', async () => {
    const { base64 } = await callCommand(tenant.manager, 'exportPerformance', { month: '2025-03' });

    const { Ranking, Figures } = await parseXlsxRows(Buffer.from(base64, 'base64'));

    expect(Ranking).toMatchObject([
      { Trader: 'Omar Haddad', Score: 72.5 },
      { Trader: 'Wei Lim', Score: 65 },
    ]);
    expect(Figures.at(-1)).toMatchObject({
      Month: 'Total',
      'Won value (USD)': 150000,
      'Settled (USD)': 75000,
    });
  });

  it('exports to a Trader only their own row', async () => {
    const { base64 } = await callCommand(tenant.colleague, 'exportPerformance', {
      month: '2025-03',
    });

    expect((await parseXlsxRows(Buffer.from(base64, 'base64'))).Ranking).toMatchObject([
      { Trader: 'Wei Lim' },
    ]);
  });
});

describe('performance figures @reports', () => {
  it('leave out a cancelled contract and its void proforma', async () => {
    const { manager, trader } = await createTestTenant();
    const contract = await createContract(trader, {
      terms: { advancePercent: '20', paymentDays: '5' },
      now: getNoon('2025-03-05'),
    });
    expect((await getReport(trader)).traders[0].figures).toMatchObject({
      wonValue: '10000.00',
      dueValue: '2000.00',
    });

    await callCommand(manager, 'cancelContract', { contractId: contract.id });

    expect((await getReport(trader)).traders[0].figures).toMatchObject({
      wonValue: '0.00',
      dueValue: '0.00',
    });
  });

  it("use the company's time zone for the month boundary", async () => {
    const { trader } = await createTestTenant();
    await insertTask(trader, { dueAt: Date.parse('2025-03-31T20:30:00Z') });

    expect((await getReport(trader, '2025-03')).traders[0].figures.dueTaskCount).toBe(0);
    expect((await getReport(trader, '2025-04')).traders[0].figures.dueTaskCount).toBe(1);
  });
});

describe('scoring weights @reports', () => {
  const weights = { wonValue: 0, conversion: 0, tasksOnTime: 0, collections: 100 };

  it('change the ranking', async () => {
    const tenant = await createTestTenant();
    await createScoredMarch(tenant);

    await callCommand(tenant.admin, 'updateScoreWeights', { weights, version: 0 });

    expect((await getReport(tenant.admin)).traders).toMatchObject([
      { traderName: 'Wei Lim', score: 100 },
      { traderName: 'Omar Haddad', score: 25 },
    ]);
  });

  it.each([
    [{ collections: 99 }, 'weight-total-invalid'],
    [{ wonValue: 1 }, 'weight-total-invalid'],
    [{ wonValue: -10, conversion: 10 }, 'invalid-input'],
    [{ wonValue: 0.5, collections: 99.5 }, 'invalid-input'],
  ])('are rejected with %j', async (overrides, code) => {
    const { admin } = await createTestTenant();

    const result = callCommand(admin, 'updateScoreWeights', {
      weights: { ...weights, ...overrides },
      version: 0,
    });

    await expect(result).rejects.toMatchObject({ code });
  });

  it('reject an edit that started before another Admin saved', async () => {
    const { admin } = await createTestTenant();
    await callCommand(admin, 'updateScoreWeights', { weights, version: 0 });

    const result = callCommand(admin, 'updateScoreWeights', { weights, version: 0 });

    await expect(result).rejects.toMatchObject({ code: 'stale-version' });
  });
});
