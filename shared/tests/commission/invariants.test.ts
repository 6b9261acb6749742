import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAdjustmentLines } from '../../src/commission/adjustments';
import { buildCalculation } from '../../src/commission/calculation';
import { buildMonthLines, isPayable, sumLines } from '../../src/commission/lines';
import { listMonths } from '../../src/commission/months';
import { addDays, addMonths } from '../../src/dates';
import { convertFromCents, sumMoney } from '../../src/money';
import type { CommissionLineFields } from '../../src/records/commission';
import { buildPolicy, buildShipment } from './builders';

const MONTHS = listMonths('2025-01', '2025-08');
const TRADER_IDS = ['trader-1', 'trader-2'];

const dateArbitrary = fc.nat(110).map((dayCount) => addDays('2025-01-01', dayCount));
const frozenFieldsArbitrary = fc.record({
  traderId: fc.constantFrom(...TRADER_IDS),
  contractDate: dateArbitrary,
  fxToBase: fc.constantFrom('1', '3.6725', '0.01197604790'),
});
const policiesArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.nat(10_000).map(convertFromCents), dateArbitrary, fc.constantFrom(...TRADER_IDS))
    .map(([ratePercent, date, traderId]) => buildPolicy(ratePercent, addDays(date, -60), traderId)),
  { selector: (policy) => policy.id, maxLength: 6 },
);

function buildShipmentArbitrary(frozenFields, index: number) {
  return fc
    .record({
      valueCents: fc.nat(1e9),
      creditPercent: fc.nat(100),
      transitDays: fc.option(fc.nat(120)),
      isContractClosed: fc.boolean(),
    })
    .map(({ valueCents, creditPercent, transitDays, isContractClosed }) =>
      buildShipment({
        ...frozenFields,
        id: `shipment-${index}`,
        value: convertFromCents(valueCents),
        creditNoteTotal: convertFromCents(Math.floor((valueCents * creditPercent) / 100)),
        deliveredAt: transitDays === null ? null : addDays(frozenFields.contractDate, transitDays),
        isContractClosed,
      }),
    );
}

/** The states of a company over time. A month is locked in each state except the last. */
const historyArbitrary = fc
  .array(frozenFieldsArbitrary, { minLength: 1, maxLength: 4 })
  .chain((frozenFields) =>
    fc.array(
      fc.record({
        shipments: fc.tuple(...frozenFields.map(buildShipmentArbitrary)),
        policies: policiesArbitrary,
      }),
      {
        minLength: 1,
        maxLength: MONTHS.length,
      },
    ),
  );

function buildAllLines(states) {
  const lines: CommissionLineFields[] = [];
  for (const [index, month] of MONTHS.entries()) {
    const state = states[index] ?? states.at(-1);
    const followsLock = index > 0 && index < states.length;
    const adjustmentLines = followsLock
      ? buildAdjustmentLines({ ...state, month, lockedLines: lines })
      : [];
    const previousLines = lines.filter((line) => line.month === addMonths(month, -1));
    lines.push(...buildMonthLines({ ...state, month, adjustmentLines, previousLines }));
  }
  return lines;
}

function isEarning({ status }: CommissionLineFields) {
  return status === 'Credited' || status === 'Adjustment';
}

function assertInvariant(checkLines: (lines: CommissionLineFields[], finalState) => void) {
  fc.assert(
    fc.property(historyArbitrary, (states) => checkLines(buildAllLines(states), states.at(-1))),
    { numRuns: 300 },
  );
}

describe('commission under any changes between locks @reports', () => {
  it("sums a shipment's credited lines and adjustments over all months to its commission", () => {
    assertInvariant((lines, { shipments, policies }) => {
      for (const shipment of shipments) {
        const earnings = lines.filter((line) => line.shipmentId === shipment.id && isEarning(line));
        const expected = shipment.deliveredAt
          ? buildCalculation(shipment, policies).commission
          : '0.00';
        expect(sumLines(earnings)).toBe(expected);
      }
    });
  });

  it('never makes a negative amount payable', () => {
    assertInvariant((lines) => {
      for (const { month, traderId } of lines) {
        const payableLines = lines.filter(
          (line) => line.month === month && line.traderId === traderId && isPayable(line),
        );
        expect(sumLines(payableLines)).not.toMatch(/^-/);
      }
    });
  });

  it('pays what was earned plus the deficit that is still owed', () => {
    assertInvariant((lines) => {
      const finalDeficits = lines.filter(
        (line) => line.month === MONTHS.at(-1) && line.status === 'ClosingDeficit',
      );
      expect(sumLines(lines.filter(isPayable))).toBe(
        sumMoney([sumLines(lines.filter(isEarning)), sumLines(finalDeficits)]),
      );
    });
  });

  it('gives every adjustment a cause', () => {
    assertInvariant((lines) => {
      expect(lines.filter((line) => line.adjustment?.causes.length === 0)).toEqual([]);
    });
  });
});
