import {
  buildAttentionQueries,
  type AttentionCollection,
} from '@tonnebook/shared/dashboard/attention';
import {
  buildClosedLeadsQuery,
  buildNewLeadsQuery,
  buildPipelineQuery,
  buildWonContractsQuery,
  type MetricScope,
} from '@tonnebook/shared/dashboard/metrics';
import { shiftPeriod } from '@tonnebook/shared/dashboard/periods';
import type { OPEN_LEAD_STATUSES } from '@tonnebook/shared/records/crm';
import { useSession } from '../contexts/SessionContext';
import type { Aggregate } from '../services/database';
import { combineQueryStates, type QueryState } from './data/queryState';
import { useAggregate } from './data/useAggregate';
import { useToday } from './useClock';

export type PeriodMetrics = Record<
  'newLeads' | 'wonLeads' | 'closedLeads' | 'contracts',
  Aggregate
>;

/** `sum` is the deal value in cents of the base currency. */
export function useWonContracts(scope: MetricScope, periodOffset = 0): QueryState<Aggregate> {
  return useAggregate(
    buildWonContractsQuery({ ...scope, period: shiftPeriod(scope.period, periodOffset) }),
    { sumField: 'baseValueCents' },
  );
}

export function usePeriodMetrics(scope: MetricScope): QueryState<PeriodMetrics> {
  return combineQueryStates({
    newLeads: useAggregate(buildNewLeadsQuery(scope)),
    wonLeads: useAggregate(buildClosedLeadsQuery(scope, 'Won')),
    closedLeads: useAggregate(buildClosedLeadsQuery(scope)),
    contracts: useWonContracts(scope),
  });
}

/** The deal value of six consecutive periods, keyed by their offset from `scope.period`. */
export function useDealValueSeries(scope: MetricScope): QueryState<Record<number, Aggregate>> {
  return combineQueryStates({
    0: useWonContracts(scope),
    1: useWonContracts(scope, 1),
    2: useWonContracts(scope, 2),
    3: useWonContracts(scope, 3),
    4: useWonContracts(scope, 4),
    5: useWonContracts(scope, 5),
  });
}

export function usePipelineCounts(
  traderId: string | undefined,
): QueryState<Record<(typeof OPEN_LEAD_STATUSES)[number], Aggregate>> {
  return combineQueryStates({
    New: useAggregate(buildPipelineQuery('New', traderId)),
    Contacted: useAggregate(buildPipelineQuery('Contacted', traderId)),
    Qualified: useAggregate(buildPipelineQuery('Qualified', traderId)),
    Quoted: useAggregate(buildPipelineQuery('Quoted', traderId)),
  });
}

interface Attention {
  queries: ReturnType<typeof buildAttentionQueries>;
  counts: QueryState<Record<AttentionCollection, Aggregate>>;
}

export function useAttention(traderId: string | undefined): Attention {
  const { member, tenant } = useSession();
  const queries = buildAttentionQueries({
    today: useToday(),
    timeZone: tenant.timeZone,
    userId: member.id,
    traderId,
  });
  const counts = combineQueryStates({
    tasks: useAggregate(queries.tasks),
    receivables: useAggregate(queries.receivables),
    quotations: useAggregate(queries.quotations),
    customers: useAggregate(queries.customers),
    shipments: useAggregate(queries.shipments),
  });
  return { queries, counts };
}
