/** The score is calculated from these queries, and each drill-down lists the same query. */
import {
  buildClosedLeadsQuery,
  buildWonContractsQuery,
  type MetricScope,
} from '../dashboard/metrics';
import { getPeriodDates } from '../dashboard/periods';
import { addDays, getBusinessDate, getDayStart } from '../dates';
import type { QueryDefinition } from '../query';
import { UNPAID_RECEIVABLE_STATUSES } from '../records/billing';
import type { Instant, IsoMonth } from '../values';

interface PerformanceScope extends Omit<MetricScope, 'period'> {
  month: IsoMonth;
  /** Tasks and receivables that fall due after this instant are not counted. */
  now: Instant;
}

interface ComponentQueries {
  wonValue: QueryDefinition<'contracts'>;
  conversion: QueryDefinition<'leads'>;
  tasksOnTime: QueryDefinition<'tasks'>;
  collections: QueryDefinition<'receivables'>;
}

export function buildComponentQueries({
  month,
  now,
  timeZone,
  traderId,
}: PerformanceScope): ComponentQueries {
  const scope: MetricScope = { period: { unit: 'month', firstMonth: month }, timeZone, traderId };
  const { startDate, endDate } = getPeriodDates(scope.period);
  const tomorrow = addDays(getBusinessDate(now, timeZone), 1);
  return {
    wonValue: buildWonContractsQuery(scope),
    conversion: buildClosedLeadsQuery(scope),
    tasksOnTime: {
      collection: 'tasks',
      filters: [
        ['assigneeId', '==', traderId],
        ['dueAt', '>=', getDayStart(startDate, timeZone)],
        ['dueAt', '<', Math.min(getDayStart(endDate, timeZone), now)],
      ],
      orderBy: [['dueAt', 'asc']],
    },
    collections: {
      collection: 'receivables',
      filters: [
        ['traderId', '==', traderId],
        ['status', 'in', [...UNPAID_RECEIVABLE_STATUSES, 'Paid']],
        ['dueDate', '>=', startDate],
        ['dueDate', '<', tomorrow < endDate ? tomorrow : endDate],
      ],
      orderBy: [['dueDate', 'asc']],
    },
  };
}
