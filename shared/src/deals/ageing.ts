import { addDays } from '../dates';
import type { QueryDefinition, QueryFilter } from '../query';
import { UNPAID_RECEIVABLE_STATUSES } from '../records/billing';
import type { CurrencyCode, Decimal, IsoDate } from '../values';

export const AGEING_BUCKETS = ['notDue', 'upTo30', 'upTo60', 'over60'] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

/** Inclusive bounds on the days since the due date. */
const OVERDUE_DAY_RANGES: Record<AgeingBucket, { min?: number; max?: number }> = {
  notDue: { max: 0 },
  upTo30: { min: 1, max: 30 },
  upTo60: { min: 31, max: 60 },
  over60: { min: 61 },
};

export interface CurrencyAgeing {
  currency: CurrencyCode;
  invoiceCount: number;
  total: Decimal;
  /** In the order of `AGEING_BUCKETS`. */
  buckets: { bucket: AgeingBucket; amount: Decimal }[];
}

/** The receivables with a balance, longest overdue first. */
export function buildUnpaidReceivablesQuery(
  filters: readonly QueryFilter<'receivables'>[] = [],
): QueryDefinition<'receivables'> {
  return {
    collection: 'receivables',
    filters: [['status', 'in', UNPAID_RECEIVABLE_STATUSES], ...filters],
    orderBy: [['dueDate', 'asc']],
  };
}

export function buildAgeingQuery(
  currency: CurrencyCode,
  bucket: AgeingBucket,
  today: IsoDate,
): QueryDefinition<'receivables'> {
  const { min, max } = OVERDUE_DAY_RANGES[bucket];
  return buildUnpaidReceivablesQuery([
    ['currency', '==', currency],
    ['dueDate', '>=', max === undefined ? undefined : addDays(today, -max)],
    ['dueDate', '<=', min === undefined ? undefined : addDays(today, -min)],
  ]);
}
