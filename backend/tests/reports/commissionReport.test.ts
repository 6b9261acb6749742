import { describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { createPolicy, getMonthReport, lockMonth } from '../../../dev/fixtures/commission';
import { advanceShipment } from '../../../dev/fixtures/deals';
import {
  applyWorkedApril,
  createDeal,
  createTenantWithPolicy,
  createWorkedMarch,
  getNoon,
} from './scenarios';

describe('a contract shipped in March and settled in April @reports', () => {
  it('credits 9,169.48 in March and carries 11,693.20', async () => {
    const { manager } = await createWorkedMarch();

    const march = await getMonthReport(manager, '2025-03', getNoon('2025-04-01'));

    expect(march.totals.payable).toBe('9169.48');
    expect(march.lines).toMatchObject([
      { status: 'Credited', amountBase: '9169.48', invoice: { status: 'Paid' } },
      { status: 'CarriedForward', amountBase: '11693.20', invoice: { status: 'Open' } },
    ]);
  });

  it('pays 11,450.54 in April after the claim', async () => {
    const scenario = await createWorkedMarch();
    await lockMonth(scenario.manager, '2025-03', getNoon('2025-04-01'));
    await applyWorkedApril(scenario);

    const april = await getMonthReport(scenario.manager, '2025-04');

    expect(april.totals.payable).toBe('11450.54');
    expect(april.lines).toMatchObject([
      { status: 'Credited', amountBase: '11693.20' },
      { status: 'Adjustment', amountBase: '-242.66', adjustment: { causes: ['claim'] } },
    ]);
  });

  it('leaves the locked March unchanged after a claim and a backdated policy', async () => {
    const scenario = await createWorkedMarch();
    const { admin, manager, trader } = scenario;
    const marchBeforeLock = await getMonthReport(manager, '2025-03');
    await lockMonth(manager, '2025-03', getNoon('2025-04-01'));

    await applyWorkedApril(scenario);
    await createPolicy(admin, {
      traderId: trader.id,
      ratePercent: '2',
      effectiveFrom: '2025-03-02',
    });

    expect(await getMonthReport(manager, '2025-03')).toEqual({
      ...marchBeforeLock,
      state: 'Locked',
    });
    expect((await getMonthReport(manager, '2025-04')).lines[1]).toMatchObject({
      amountBase: '2732.95',
      adjustment: { causes: ['claim', 'policyChanged'], lockedAmountBase: '9169.48' },
    });
  });
});

describe('commission report @reports', () => {
  it.each([
    ['unlocked', []],
    ['locked', ['2025-03', '2025-04', '2025-05']],
  ])(
    'carries a shipment through three %s months and credits it once',
    async (_state, lockedMonths) => {
      const { manager, trader } = await createTenantWithPolicy();
      const shipment = await createDeal(trader);
      for (const month of lockedMonths) await lockMonth(manager, month);
      await advanceShipment(trader, shipment.id, 'Delivered', { date: '2025-06-10' });

      const reports = await callCommand(manager, 'listCommissionReports', {
        firstMonth: '2025-02',
        lastMonth: '2025-07',
      });

      expect(reports.map(({ totals }) => [totals.amounts.CarriedForward, totals.payable])).toEqual([
        ['0.00', '0.00'],
        ['1000.00', '0.00'],
        ['1000.00', '0.00'],
        ['1000.00', '0.00'],
        ['0.00', '1000.00'],
        ['0.00', '0.00'],
      ]);
    },
  );

  it('stops carrying the shipment of a cancelled contract', async () => {
    const { manager, trader } = await createTenantWithPolicy();
    const { contractId } = await createDeal(trader);

    await callCommand(manager, 'cancelContract', { contractId });

    expect((await getMonthReport(manager, '2025-03')).lines).toEqual([]);
  });

  it('flags a shipment without a policy and leaves it out of the totals', async () => {
    const { manager, colleague } = await createTenantWithPolicy();
    await createDeal(colleague, { deliveredAt: '2025-03-20' });

    const report = await getMonthReport(manager, '2025-03');

    expect(report.traders).toMatchObject([
      { payable: '0.00', creditedCount: 0, noRateCount: 1, missingPolicyDate: '2025-03-05' },
    ]);
  });

  it.each([false, true])('shows a Trader only their own figures (locked: %s)', async (isLocked) => {
    const { manager, trader, colleague } = await createTenantWithPolicy();
    await createDeal(trader, { deliveredAt: '2025-03-20' });
    if (isLocked) await lockMonth(manager, '2025-03');

    const getOverview = (caller) =>
      callCommand(caller, 'getCommissionOverview', { month: '2025-03' });

    expect(await getOverview(trader)).toMatchObject({ totals: { payable: '1000.00' } });
    expect(await getOverview(colleague)).toMatchObject({
      totals: { payable: '0.00' },
      traders: [],
    });
  });

  it.each([
    ['a reversed range', '2025-03', '2025-02'],
    ['13 months', '2025-01', '2026-01'],
    ['a malformed month', 'March', '2025-03'],
  ])('rejects %s', async (_description, firstMonth, lastMonth) => {
    const { manager } = await createTenantWithPolicy();

    const result = callCommand(manager, 'listCommissionReports', { firstMonth, lastMonth });

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });
});
