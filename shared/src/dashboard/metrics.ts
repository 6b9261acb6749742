/** A card aggregates one of these queries, and its drill-down lists the same query. */
import { getDayStart } from '../dates';
import type { QueryDefinition } from '../query';
import { WON_CONTRACT_STATUSES } from '../records/contract';
import type { LeadStatus } from '../records/crm';
import { getPeriodDates, type Period } from './periods';

export interface MetricScope {
  period: Period;
  timeZone: string;
  /** `undefined` is the whole team. */
  traderId?: string;
}

function buildLeadsInPeriodQuery(
  { period, timeZone, traderId }: MetricScope,
  field: 'createdAt' | 'closedAt',
  status?: LeadStatus,
): QueryDefinition<'leads'> {
  const { startDate, endDate } = getPeriodDates(period);
  return {
    collection: 'leads',
    filters: [
      ['ownerId', '==', traderId],
      ['status', '==', status],
      [field, '>=', getDayStart(startDate, timeZone)],
      [field, '<', getDayStart(endDate, timeZone)],
    ],
    orderBy: [[field, 'desc']],
  };
}

export function buildNewLeadsQuery(scope: MetricScope): QueryDefinition<'leads'> {
  return buildLeadsInPeriodQuery(scope, 'createdAt');
}

export function buildClosedLeadsQuery(
  scope: MetricScope,
  status?: 'Won' | 'Lost',
): QueryDefinition<'leads'> {
  return buildLeadsInPeriodQuery(scope, 'closedAt', status);
}

export function buildWonContractsQuery({
  period,
  traderId,
}: MetricScope): QueryDefinition<'contracts'> {
  const { startDate, endDate } = getPeriodDates(period);
  return {
    collection: 'contracts',
    filters: [
      ['traderId', '==', traderId],
      ['status', 'in', WON_CONTRACT_STATUSES],
      ['contractDate', '>=', startDate],
      ['contractDate', '<', endDate],
    ],
    orderBy: [['contractDate', 'desc']],
  };
}

export function buildPipelineQuery(
  status: LeadStatus,
  traderId?: string,
): QueryDefinition<'leads'> {
  return {
    collection: 'leads',
    filters: [
      ['ownerId', '==', traderId],
      ['status', '==', status],
    ],
    orderBy: [['updatedAt', 'desc']],
  };
}

/** Won ÷ (Won + Lost) as an unrounded percentage, or `null` when no lead was closed. */
export function calculateConversionPercent(wonCount: number, closedCount: number): number | null {
  return closedCount === 0 ? null : (100 * wonCount) / closedCount;
}

/** The relative change in percent, or `null` when there is no previous value to compare with. */
export function calculateChangePercent(current: number, previous: number): number | null {
  return previous === 0 ? null : (100 * (current - previous)) / previous;
}
