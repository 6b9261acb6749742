import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/dates';
import { inferDateOrder, parseDateCell } from '../../src/imports/dateCells';
import { inferDecimalSeparator, parseNumberCell } from '../../src/imports/numberCells';

describe('parseDateCell', () => {
  it.each([
    '2026-03-05',
    '2026/3/5',
    '2026-03-05T17:05:00Z',
    '20260305',
    '05.03.2026',
    '5/3/26',
    '5/3/2026 5:05 PM',
    '5 Mar 2026',
    '05-MAR-26',
    'March 5, 2026',
    'Thursday, 5th March 2026',
    '5. März 2026',
    '2026年3月5日',
    46086,
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell, 'dayFirst')).toBe('2026-03-05');
  });

  it.each(['31/02/2026', 'March 2026', '5 Foo 2026', '1999-03-05', 'Average', '9412.50', ''])(
    'rejects "%s"',
    (cell) => {
      expect(parseDateCell(cell, 'dayFirst')).toBeUndefined();
    },
  );
});

describe('inferDateOrder', () => {
  it('takes the order of the whole file from one decisive date', () => {
    expect(inferDateOrder(['03/04/2026', '03/13/2026'])).toEqual({ dateOrder: 'monthFirst' });
  });

  it('asks when two dates need different orders', () => {
    expect(inferDateOrder(['13/03/2026', '03/14/2026', '03/04/2026']).ambiguousCell).toBe(
      '03/04/2026',
    );
  });

  it('does not ask when both orders give the same dates', () => {
    expect(inferDateOrder(['03/03/2026', '4 Mar 2026']).ambiguousCell).toBeUndefined();
  });

  it('reads every date of a file correctly unless it asks', () => {
    const dateArbitrary = fc.nat(3000).map((dayCount) => addDays('2020-01-01', dayCount));
    fc.assert(
      fc.property(fc.array(dateArbitrary, { maxLength: 4 }), fc.boolean(), (dates, isDayFirst) => {
        const cells = dates.map((date) =>
          date.replace(/(.+)-(.+)-(.+)/, isDayFirst ? '$3/$2/$1' : '$2/$3/$1'),
        );
        const { dateOrder, ambiguousCell } = inferDateOrder(cells);
        fc.pre(ambiguousCell === undefined);
        expect(cells.map((cell) => parseDateCell(cell, dateOrder))).toEqual(dates);
      }),
    );
  });
});

describe('parseNumberCell', () => {
  it.each([
    ['9,412.50', '9412.5'],
    ['9.412,50', '9412.5'],
    ['9 412,50', '9412.5'],
    ['US$ 9,412.50/t', '9412.5'],
    ['6.1E-05', '0.000061'],
    [0.1 + 0.2, '0.3'],
    ['€9,412.50', undefined],
    ['4.27/lb', undefined],
  ])('reads %s as %s', (cell, expected) => {
    expect(parseNumberCell(cell, '.')).toBe(expected);
  });
});

describe('inferDecimalSeparator', () => {
  it('takes the separator of the whole file from one decisive number', () => {
    expect(inferDecimalSeparator(['9.360', '9.298,50'], '.')).toEqual({ decimalSeparator: ',' });
  });

  it.each([
    ['9.360', '.', '9.360'],
    ['9,360', '.', undefined],
    ['3,673', ',', '3,673'],
    ['3.673', ',', undefined],
  ])('for %s with the unexpected separator "%s" asks about %s', (cell, separator, expected) => {
    expect(inferDecimalSeparator([cell], separator).ambiguousCell).toBe(expected);
  });
});
