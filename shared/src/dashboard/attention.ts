import { addDays, getDayStart } from '../dates';
import type { QueryDefinition } from '../query';
import { UNPAID_RECEIVABLE_STATUSES } from '../records/billing';
import type { IsoDate } from '../values';

const EXPIRY_WARNING_DAYS = 2;
const ARRIVAL_WARNING_DAYS = 7;

export type AttentionCollection =
  'tasks' | 'receivables' | 'quotations' | 'customers' | 'shipments';

interface AttentionScope {
  today: IsoDate;
  timeZone: string;
  userId: string;
  /** `undefined` is the whole team. */
  traderId?: string;
}

/** The queries behind "Needs you today". Each lists its most urgent record first. */
export function buildAttentionQueries({ today, timeZone, userId, traderId }: AttentionScope): {
  [Name in AttentionCollection]: QueryDefinition<Name>;
} {
  const traderFilter = ['traderId', '==', traderId] as const;
  return {
    tasks: {
      collection: 'tasks',
      filters: [
        ['assigneeId', '==', traderId ?? userId],
        ['done', '==', false],
        ['dueAt', '<', getDayStart(addDays(today, 1), timeZone)],
      ],
      orderBy: [['dueAt', 'asc']],
    },
    receivables: {
      collection: 'receivables',
      filters: [
        traderFilter,
        ['status', 'in', UNPAID_RECEIVABLE_STATUSES],
        ['dueDate', '<', today],
      ],
      orderBy: [['dueDate', 'asc']],
    },
    quotations: {
      collection: 'quotations',
      filters: [
        traderFilter,
        ['status', '==', 'Sent'],
        ['validUntil', '>=', today],
        ['validUntil', '<=', addDays(today, EXPIRY_WARNING_DAYS)],
      ],
      orderBy: [['validUntil', 'asc']],
    },
    customers: buildKycReviewQuery(traderId),
    shipments: {
      collection: 'shipments',
      filters: [
        traderFilter,
        ['status', '==', 'Shipped'],
        ['eta', '<=', addDays(today, ARRIVAL_WARNING_DAYS)],
      ],
      orderBy: [['eta', 'asc']],
    },
  };
}

export function buildKycReviewQuery(ownerId?: string): QueryDefinition<'customers'> {
  return {
    collection: 'customers',
    filters: [
      ['ownerId', '==', ownerId],
      ['kycStatus', '==', 'Submitted'],
    ],
  };
}
