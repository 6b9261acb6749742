import { randomUUID } from 'node:crypto';
import { getPayoutId } from '@tonnebook/shared/commission/months';
import { sumMoney } from '@tonnebook/shared/money';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { getMonthReport, lockMonth } from '../../../dev/fixtures/commission';
import { createCreditNote } from '../../../dev/fixtures/deals';
import { createDeal, createTenantWithPolicy } from './scenarios';

const month = '2025-03';
let tenant: Awaited<ReturnType<typeof createTenantWithPolicy>>;
let shipmentId: string;

beforeEach(async () => {
  tenant = await createTenantWithPolicy();
  shipmentId = (await createDeal(tenant.trader, { deliveredAt: '2025-03-20' })).id;
});

describe('locking a month @reports', () => {
  it('is possible from midnight in company time', async () => {
    const midnightInDubai = Date.parse('2025-03-31T20:00:00Z');

    await expect(lockMonth(tenant.manager, month, midnightInDubai - 1)).rejects.toMatchObject({
      code: 'month-not-closed',
    });
    await expect(lockMonth(tenant.manager, month, midnightInDubai)).resolves.toBeUndefined();
  });

  it('starts with the month of the earliest contract', async () => {
    await expect(lockMonth(tenant.manager, '2025-02')).rejects.toMatchObject({
      code: 'month-before-first-shipment',
    });
    await expect(lockMonth(tenant.manager, '2025-04')).rejects.toMatchObject({
      code: 'month-out-of-order',
      parameters: { month },
    });
  });

  it('rejects skipping a month', async () => {
    await lockMonth(tenant.manager, month);

    await expect(lockMonth(tenant.manager, '2025-05')).rejects.toMatchObject({
      parameters: { month: '2025-04' },
    });
  });

  it('lets one of two simultaneous locks succeed', async () => {
    const results = await Promise.allSettled([
      lockMonth(tenant.manager, month),
      lockMonth(tenant.admin, month),
    ]);

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'month-already-locked' } },
    ]);
    expect(await tenant.records.listRecords({ collection: 'commissionLines' })).toHaveLength(1);
  });

  it('rejects figures that changed after the Manager saw them', async () => {
    const { checksum } = await callCommand(tenant.manager, 'getCommissionOverview', { month });
    await createCreditNote(tenant.admin, shipmentId, { amount: '10000' });

    const result = callCommand(tenant.manager, 'lockCommissionMonth', { month, checksum });

    await expect(result).rejects.toMatchObject({ code: 'commission-changed' });
  });

  it('counts a claim that races with the lock exactly once', async () => {
    const [claim] = await Promise.allSettled([
      createCreditNote(tenant.admin, shipmentId, { amount: '10000' }),
      lockMonth(tenant.manager, month),
    ]);

    const march = await getMonthReport(tenant.manager, month);
    const april = await getMonthReport(tenant.manager, '2025-04');
    expect(claim.status).toBe('fulfilled');
    expect(sumMoney([march.totals.amounts.Credited, april.totals.amounts.Adjustment])).toBe(
      '900.00',
    );
  });
});

describe('payouts @reports', () => {
  function createPayout(overrides = {}, operationId = randomUUID()) {
    const input = {
      month,
      traderId: tenant.trader.id,
      date: '2025-04-03',
      reference: 'TT-88',
      ...overrides,
    };
    return callCommand(tenant.manager, 'createCommissionPayout', input, { operationId });
  }

  it('rejects a payout for an unlocked month', async () => {
    await expect(createPayout()).rejects.toMatchObject({ code: 'month-not-locked' });
  });

  it('rejects a payout to a trader with nothing payable', async () => {
    await createDeal(tenant.colleague);
    await lockMonth(tenant.manager, month);

    await expect(createPayout({ traderId: tenant.colleague.id })).rejects.toMatchObject({
      code: 'nothing-payable',
    });
  });

  describe('in a locked month', () => {
    beforeEach(() => lockMonth(tenant.manager, month));

    it('shows the Trader the amount that was paid', async () => {
      await createPayout();

      expect((await getMonthReport(tenant.trader, month)).traders).toMatchObject([
        { payout: { amountBase: '1000.00', date: '2025-04-03', reference: 'TT-88' } },
      ]);
    });

    it('notifies the Trader once when the request is replayed', async () => {
      const operationId = randomUUID();

      await createPayout({}, operationId);
      await createPayout({}, operationId);

      const notifications = await tenant.records.listRecords({ collection: 'notifications' });
      expect(notifications.filter(({ title }) => title.startsWith('Commission'))).toMatchObject([
        { recipientId: tenant.trader.id, body: 'USD 1,000.00 on 3 Apr 2025' },
      ]);
    });

    it('rejects a second payout', async () => {
      await createPayout();

      await expect(createPayout()).rejects.toMatchObject({ code: 'payout-already-recorded' });
    });

    it('accepts a new payout after the first is removed', async () => {
      await createPayout();

      await callCommand(tenant.manager, 'deleteCommissionPayout', {
        payoutId: getPayoutId(month, tenant.trader.id),
      });

      await expect(createPayout()).resolves.toBeNull();
    });

    it.each(['2025-02-28', '2099-01-01'])('rejects the date %s', async (date) => {
      await expect(createPayout({ date })).rejects.toMatchObject({
        code: 'payout-date-out-of-range',
      });
    });
  });
});
