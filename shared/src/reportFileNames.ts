import type { CommissionRange } from './commission/schemas';
import type { IsoMonth } from './values';

/** The name without its extension, shared by the server's spreadsheets and the app's PDF. */
export function getCommissionFileName({ firstMonth, lastMonth }: CommissionRange): string {
  return `Commission-${firstMonth}${firstMonth === lastMonth ? '' : `-to-${lastMonth}`}`;
}

export function getPerformanceFileName(month: IsoMonth): string {
  return `Performance-${month}`;
}
