import { MINUTE_MS } from '@tonnebook/shared/dates';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { createPolicy, getMonthReport, lockMonth } from '../../../dev/fixtures/commission';
import { advanceShipment, createCreditNote } from '../../../dev/fixtures/deals';
import { RecordReader } from '../../src/services/recordReader';
import { createDeal, createTenantWithPolicy } from './scenarios';

/** The first instant of April in Asia/Dubai. */
const MARCH_LOCKED_AT = Date.parse('2025-03-31T20:00:00Z');

/** March is locked with 1,000.00 credited to the trader. */
async function createLockedMarch() {
  const tenant = await createTenantWithPolicy();
  const shipment = await createDeal(tenant.trader, { deliveredAt: '2025-03-20' });
  await lockMonth(tenant.manager, '2025-03', MARCH_LOCKED_AT);
  return { ...tenant, shipment };
}

async function listAdjustments(caller, month = '2025-04') {
  const { lines } = await getMonthReport(caller, month);
  return lines.flatMap(({ amountBase, adjustment }) =>
    adjustment ? [[amountBase, ...adjustment.causes]] : [],
  );
}

describe('commission adjustments @reports', () => {
  it('reverses an undone delivery', async () => {
    const { manager, shipment } = await createLockedMarch();

    await callCommand(manager, 'revertShipmentStatus', {
      shipmentId: shipment.id,
      currentStatus: 'Delivered',
    });

    expect(await listAdjustments(manager)).toEqual([['-1000.00', 'deliveryUndone']]);
  });

  it('cannot lose a reversal through the deletion of its shipment', async () => {
    const { manager, shipment } = await createLockedMarch();
    for (const currentStatus of ['Delivered', 'Shipped', 'Loaded'] as const)
      await callCommand(manager, 'revertShipmentStatus', {
        shipmentId: shipment.id,
        currentStatus,
      });

    const result = callCommand(manager, 'deleteShipment', { shipmentId: shipment.id });

    await expect(result).rejects.toMatchObject({ code: 'shipment-not-deletable' });
  });

  it('credits a delivery backdated into a locked month', async () => {
    const { manager, trader } = await createLockedMarch();
    const shipment = await createDeal(trader, { value: '50000' });

    await advanceShipment(trader, shipment.id, 'Delivered', { date: '2025-03-28' });

    expect(await listAdjustments(manager)).toEqual([['500.00', 'deliveryBackdated']]);
  });

  it.each([
    ['edited', { ratePercent: '1.25', effectiveFrom: '2025-01-01' }, '250.00'],
    ['moved past the contract date', { ratePercent: '1', effectiveFrom: '2025-03-06' }, '-1000.00'],
  ])('adjusts for a policy that is %s', async (_description, terms, expectedAmount) => {
    const { admin, trader, policy } = await createLockedMarch();

    await callCommandWithOtp(admin, 'updateCommissionPolicy', {
      policyId: policy.id,
      version: 1,
      ...terms,
    });

    expect(await listAdjustments(trader)).toEqual([[expectedAmount, 'policyChanged']]);
  });

  it('adjusts for a removed policy', async () => {
    const { admin, policy } = await createLockedMarch();

    await callCommandWithOtp(admin, 'deleteCommissionPolicy', { policyId: policy.id, version: 1 });

    expect(await listAdjustments(admin)).toEqual([['-1000.00', 'policyChanged']]);
  });

  it('pays a line that was locked without a rate once the rate is set', async () => {
    const { admin, colleague } = await createTenantWithPolicy();
    await createDeal(colleague, { deliveredAt: '2025-03-20' });
    await lockMonth(admin, '2025-03', MARCH_LOCKED_AT);

    await createPolicy(admin, {
      traderId: colleague.id,
      ratePercent: '2',
      effectiveFrom: '2025-03-05',
    });

    expect(await listAdjustments(admin)).toEqual([['2000.00', 'policyChanged']]);
    expect((await getMonthReport(admin, '2025-03')).traders).toMatchObject([
      { noRateCount: 1, missingPolicyDate: null },
    ]);
  });

  it('finds a claim that started before the lock and committed after it', async () => {
    const { manager, shipment } = await createLockedMarch();

    await createCreditNote(manager, shipment.id, {
      amount: '10000',
      now: MARCH_LOCKED_AT - 5 * MINUTE_MS,
    });

    expect(await listAdjustments(manager)).toEqual([['-100.00', 'claim']]);
  });

  it('does not repeat an adjustment once it is locked', async () => {
    const { manager, shipment } = await createLockedMarch();
    await createCreditNote(manager, shipment.id, { amount: '10000' });

    await lockMonth(manager, '2025-04');

    expect(await listAdjustments(manager, '2025-04')).toEqual([['-100.00', 'claim']]);
    expect(await listAdjustments(manager, '2025-05')).toEqual([]);
  });

  it("hides a Trader's adjustment from a colleague", async () => {
    const { admin, trader, colleague } = await createLockedMarch();

    await createPolicy(admin, {
      traderId: trader.id,
      ratePercent: '2',
      effectiveFrom: '2025-03-01',
    });

    expect(await listAdjustments(colleague)).toEqual([]);
  });

  it.each([[[]], [['2025-04']], [['2025-04', '2025-05']]])(
    'carries a negative total until it is earned back, with %j locked',
    async (lockedMonths) => {
      const { manager, trader, shipment } = await createLockedMarch();
      await createCreditNote(manager, shipment.id, { amount: '30000' });
      await createDeal(trader, {
        contractDate: '2025-05-02',
        deliveredAt: '2025-05-20',
        value: '10000',
      });
      await createDeal(trader, {
        contractDate: '2025-06-02',
        deliveredAt: '2025-06-20',
        value: '50000',
      });
      for (const month of lockedMonths) await lockMonth(manager, month);

      const may = await getMonthReport(trader, '2025-05');
      const june = await getMonthReport(manager, '2025-06');

      expect(may.totals).toMatchObject({
        payable: '0.00',
        amounts: { OpeningDeficit: '-300.00', ClosingDeficit: '200.00' },
      });
      expect(june.totals).toMatchObject({
        payable: '300.00',
        amounts: { OpeningDeficit: '-200.00' },
      });
    },
  );
});

describe('commission reads @reports', () => {
  afterEach(() => vi.restoreAllMocks());

  async function countAprilReads(otherDealCount: number) {
    const { manager, trader } = await createTenantWithPolicy();
    const claimedShipment = await createDeal(trader, { deliveredAt: '2025-03-20' });
    for (let index = 0; index < otherDealCount; index++) {
      await createDeal(trader, { deliveredAt: '2025-03-21' });
      await createDeal(trader, { contractDate: '2025-06-02', deliveredAt: '2025-06-20' });
    }
    await lockMonth(manager, '2025-03', MARCH_LOCKED_AT);
    await createCreditNote(manager, claimedShipment.id, { amount: '10000' });

    const listSpy = vi.spyOn(RecordReader.prototype, 'listRecords').mockClear();
    await getMonthReport(manager, '2025-04');
    return listSpy.mock.settledResults.flatMap((result) => result.value).length;
  }

  it('do not grow with the shipments of other months', async () => {
    const baselineCount = await countAprilReads(0);

    expect(baselineCount).toBeGreaterThan(0);
    expect(await countAprilReads(3)).toBe(baselineCount);
  });
});
