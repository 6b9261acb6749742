import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateFigures, calculateRawValues } from '../../src/performance/figures';
import { compareWithPreviousMonth, rankTraders } from '../../src/performance/scoring';
import { DEFAULT_WEIGHTS } from '../../src/performance/weights';

const NO_RECORDS = { contracts: [], leads: [], tasks: [], receivables: [] };

function buildMember(id: string, overrides = {}) {
  return { id, name: id, role: 'Trader', active: true, ...overrides };
}

function rankByWonValue(baseValues: string[]) {
  const contracts = baseValues.map((baseValue, index) => ({
    traderId: `trader-${index}`,
    baseValue,
  }));
  const members = contracts.map(({ traderId }) => buildMember(traderId));
  return rankTraders(members, { ...NO_RECORDS, contracts }, DEFAULT_WEIGHTS);
}

function getRawValues(records) {
  return calculateRawValues(calculateFigures({ ...NO_RECORDS, ...records }, 'omar'));
}

describe('raw figures', () => {
  it('are null with nothing to measure', () => {
    expect(getRawValues({})).toEqual({
      wonValue: null,
      conversion: null,
      tasksOnTime: null,
      collections: null,
    });
  });

  it('give 0% conversion when every closed lead was lost', () => {
    expect(getRawValues({ leads: [{ ownerId: 'omar', status: 'Lost' }] }).conversion).toBe(0);
  });

  it('count a task as on time only if it was completed by its due time', () => {
    const tasks = [999, 1000, 1001, null].map((completedAt) => ({
      assigneeId: 'omar',
      dueAt: 1000,
      done: completedAt !== null,
      completedAt,
    }));

    expect(getRawValues({ tasks }).tasksOnTime).toBe(50);
  });

  it('weigh collections by base value', () => {
    const receivables = [
      { traderId: 'omar', amount: '100.00', balance: '0.00', fxToBase: '3' },
      { traderId: 'omar', amount: '100.00', balance: '100.00', fxToBase: '1' },
    ];

    expect(getRawValues({ receivables }).collections).toBe(75);
  });
});

describe('rankTraders', () => {
  it('scales a component against the top trader and weights it', () => {
    expect(rankByWonValue(['100', '300']).map(({ score }) => score)).toEqual([40, 13.3]);
  });

  it('gives tied traders one rank and skips the next', () => {
    expect(rankByWonValue(['300', '100', '300']).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  it('ranks a Manager or a deactivated Trader only if they have something to measure', () => {
    const members = [
      buildMember('idle-trader'),
      buildMember('idle-manager', { role: 'Manager' }),
      buildMember('former-trader', { active: false }),
      buildMember('trading-admin', { role: 'Admin' }),
    ];
    const contracts = [{ traderId: 'trading-admin', baseValue: '100' }];

    expect(rankTraders(members, { ...NO_RECORDS, contracts }, DEFAULT_WEIGHTS)).toMatchObject([
      { traderId: 'trading-admin', score: 40 },
      { traderId: 'idle-trader', score: 0 },
    ]);
  });

  it('never ranks a lower won value above a higher one', () => {
    fc.assert(
      fc.property(fc.array(fc.nat().map(String), { maxLength: 8 }), (baseValues) => {
        const ranking = rankByWonValue(baseValues);
        return ranking.every((first) =>
          ranking.every(
            (second) =>
              first.rank >= second.rank ||
              Number(first.figures.wonValue) > Number(second.figures.wonValue),
          ),
        );
      }),
    );
  });
});

describe('compareWithPreviousMonth', () => {
  it('gives no change for a trader who had nothing to measure', () => {
    const previousRanking = rankTraders([buildMember('trader-0')], NO_RECORDS, DEFAULT_WEIGHTS);

    expect(compareWithPreviousMonth(rankByWonValue(['100']), previousRanking)).toMatchObject([
      { previous: null, scoreChange: null },
    ]);
  });
});
