import { addMonths, getMonth } from '../dates';
import type { IsoDate, IsoMonth } from '../values';

/** `Open` until the month ends in company time, then `Closed` until a Manager locks it. */
export type MonthState = 'Open' | 'Closed' | 'Locked';

export function getMonthState(
  month: IsoMonth,
  today: IsoDate,
  lastLockedMonth: IsoMonth | undefined,
): MonthState {
  if (lastLockedMonth !== undefined && month <= lastLockedMonth) return 'Locked';
  return month < getMonth(today) ? 'Closed' : 'Open';
}

/** Both bounds are inclusive. */
export function listMonths(firstMonth: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** A trader has at most one payout per month, so the id is derived. */
export function getPayoutId(month: IsoMonth, traderId: string): string {
  return `${month}_${traderId}`;
}
