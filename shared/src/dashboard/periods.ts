import { addMonths, getMonth, getMonthStart } from '../dates';
import type { IsoDate, IsoMonth } from '../values';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };

export interface Period {
  unit: PeriodUnit;
  firstMonth: IsoMonth;
}

/** Returns the calendar month, quarter or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: IsoDate): Period {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return { unit, firstMonth: addMonths(getMonth(date), -(monthIndex % MONTH_COUNTS[unit])) };
}

export function shiftPeriod({ unit, firstMonth }: Period, periodCount: number): Period {
  return { unit, firstMonth: addMonths(firstMonth, periodCount * MONTH_COUNTS[unit]) };
}

/** `endDate` is exclusive. */
export function getPeriodDates(period: Period): { startDate: IsoDate; endDate: IsoDate } {
  return {
    startDate: getMonthStart(period.firstMonth),
    endDate: getMonthStart(shiftPeriod(period, 1).firstMonth),
  };
}
