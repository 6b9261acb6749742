import { describe, expect, it } from 'vitest';
import { buildAdjustmentLines } from '../../src/commission/adjustments';
import {
  buildCalculation,
  calculateCommission,
  findEffectivePolicy,
} from '../../src/commission/calculation';
import { buildMonthLines } from '../../src/commission/lines';
import { buildPolicy, buildShipment } from './builders';

function buildLines(month: string, shipment, policies = [buildPolicy('1')]) {
  return buildMonthLines({
    month,
    shipments: [shipment],
    policies,
    adjustmentLines: [],
    previousLines: [],
  });
}

describe('calculateCommission', () => {
  it.each([
    ['166453.00', '0.00', '9169.48'],
    ['212265.93', '0.00', '11693.20'],
    ['166453.00', '4405.00', '8926.82'],
  ])('takes 1.5%% of %s less %s at 3.6725 as %s', (value, creditNoteTotal, expected) => {
    expect(calculateCommission({ value, creditNoteTotal, fxToBase: '3.6725' }, '1.5')).toBe(
      expected,
    );
  });

  it('rounds once, not after the currency conversion', () => {
    expect(
      calculateCommission({ value: '1.00', creditNoteTotal: '0', fxToBase: '1.005' }, '50'),
    ).toBe('0.50');
  });
});

describe('the effective policy', () => {
  const policies = [buildPolicy('1.5', '2025-03-01'), buildPolicy('1', '2025-01-01')];

  it.each([
    ['2024-12-31', undefined],
    ['2025-02-28', '1'],
    ['2025-03-01', '1.5'],
  ])('on %s has the rate %s', (contractDate, expected) => {
    expect(findEffectivePolicy(policies, contractDate)?.ratePercent).toBe(expected);
  });

  it('follows the contract date, not the delivery date', () => {
    const shipment = buildShipment({ contractDate: '2025-02-10', deliveredAt: '2025-04-01' });

    expect(buildCalculation(shipment, policies).commission).toBe('1000.00');
  });

  it("is never a colleague's", () => {
    expect(buildCalculation(buildShipment({ traderId: 'trader-2' }), policies).policy).toBeNull();
  });

  it('can have a rate of 0, which is not a missing rate', () => {
    expect(buildCalculation(buildShipment(), [buildPolicy('0')])).toMatchObject({
      policy: { ratePercent: '0' },
      commission: '0.00',
    });
  });
});

describe('buildMonthLines', () => {
  it.each([
    ['2025-02', { deliveredAt: null }, undefined],
    ['2026-01', { deliveredAt: null }, 'CarriedForward'],
    ['2025-03', { deliveredAt: null, isContractClosed: true }, undefined],
    ['2025-03', { deliveredAt: '2025-04-01', isContractClosed: true }, 'CarriedForward'],
    ['2025-04', { deliveredAt: '2025-04-30' }, 'Credited'],
    ['2025-05', { deliveredAt: '2025-04-30' }, undefined],
  ])('in %s gives a March shipment with %j the status %s', (month, overrides, expected) => {
    expect(buildLines(month, buildShipment(overrides))[0]?.status).toBe(expected);
  });
});

describe('buildAdjustmentLines', () => {
  const shipment = buildShipment({ deliveredAt: '2025-03-20' });

  function buildAprilAdjustments(changes) {
    return buildAdjustmentLines({
      month: '2025-04',
      shipments: [{ ...shipment, ...changes }],
      policies: [buildPolicy('1')],
      lockedLines: buildLines('2025-03', shipment),
    });
  }

  it.each([
    [{ creditNoteTotal: '5000.00' }, '-50.00', 'claim'],
    [{ value: '110000.00' }, '100.00', 'valueChanged'],
    [{ deliveredAt: null }, '-1000.00', 'deliveryUndone'],
    [{ deliveredAt: '2025-05-02' }, '-1000.00', 'deliveryPostponed'],
  ])('adjusts %j by %s with the cause %s', (changes, amountBase, cause) => {
    expect(buildAprilAdjustments(changes)).toMatchObject([
      { amountBase, adjustment: { causes: [cause] } },
    ]);
  });

  it('ignores a delivery that moves within the locked months', () => {
    expect(buildAprilAdjustments({ deliveredAt: '2025-03-25' })).toEqual([]);
  });

  it('reports a backdated delivery that has no rate', () => {
    const lines = buildAdjustmentLines({
      month: '2025-04',
      shipments: [shipment],
      policies: [],
      lockedLines: [],
    });

    expect(lines).toMatchObject([{ amountBase: '0.00', calculation: { policy: null } }]);
  });
});
