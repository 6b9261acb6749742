import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAttentionQueries } from '../src/dashboard/attention';
import {
  buildNewLeadsQuery,
  buildWonContractsQuery,
  calculateChangePercent,
  calculateConversionPercent,
} from '../src/dashboard/metrics';
import { getPeriod, getPeriodDates, PERIOD_UNITS, shiftPeriod } from '../src/dashboard/periods';
import { addDays } from '../src/dates';
import { matchesQuery } from '../src/query';

const timeZone = 'Asia/Dubai';
const marchScope = { period: getPeriod('month', '2027-03-15'), timeZone };

describe('dashboard metrics', () => {
  it('uses calendar quarters', () => {
    expect(getPeriodDates(getPeriod('quarter', '2027-12-31'))).toEqual({
      startDate: '2027-10-01',
      endDate: '2028-01-01',
    });
  });

  it('counts a contract in exactly one of three consecutive periods', () => {
    fc.assert(
      fc.property(fc.nat(2000), fc.constantFrom(...PERIOD_UNITS), (dayCount, unit) => {
        const contract = { status: 'Open', contractDate: addDays('2024-01-01', dayCount) };
        const matches = [-1, 0, 1].map((offset) =>
          matchesQuery(
            contract,
            buildWonContractsQuery({
              period: shiftPeriod(getPeriod(unit, contract.contractDate), offset),
              timeZone,
            }),
          ),
        );
        expect(matches).toEqual([false, true, false]);
      }),
    );
  });

  it('excludes a cancelled contract', () => {
    expect(
      matchesQuery(
        { status: 'Cancelled', contractDate: '2027-03-05' },
        buildWonContractsQuery(marchScope),
      ),
    ).toBe(false);
  });

  it.each([
    ['2027-03-31T19:59:59Z', true],
    ['2027-03-31T20:00:00Z', false],
  ])("decides on a lead created at %s by the company's midnight", (createdAt, expected) => {
    expect(matchesQuery({ createdAt: Date.parse(createdAt) }, buildNewLeadsQuery(marchScope))).toBe(
      expected,
    );
  });

  it.each([
    [3, 8, 37.5],
    [0, 3, 0],
    [0, 0, null],
  ])('gives %i won of %i closed a conversion of %s', (wonCount, closedCount, expected) => {
    expect(calculateConversionPercent(wonCount, closedCount)).toBe(expected);
  });

  it('has no relative change from zero', () => {
    expect(calculateChangePercent(500, 0)).toBeNull();
  });

  it.each([
    ['2027-03-14', true],
    ['2027-03-15', false],
  ])('lists an invoice due on %s as overdue on 15 March: %s', (dueDate, expected) => {
    const queries = buildAttentionQueries({ today: '2027-03-15', timeZone, userId: 'user-1' });

    expect(matchesQuery({ status: 'Partial', dueDate }, queries.receivables)).toBe(expected);
  });
});
