import type { CollectionName } from '@tonnebook/shared/collections';
import type { CommissionOverview } from '@tonnebook/shared/commands/reports';
import type { CommissionReport } from '@tonnebook/shared/commission/report';
import type { CommissionPolicy } from '@tonnebook/shared/records/commission';
import type { IsoDate, IsoMonth } from '@tonnebook/shared/values';
import type { QueryState } from './data/queryState';
import { useCommandQuery } from './data/useCommandQuery';
import { useRecords, type RecordListState } from './data/useRecords';

const COMMISSION_SOURCES: readonly CollectionName[] = [
  'shipments',
  'commissionPolicies',
  'commissionMonths',
  'commissionPayouts',
];

export function useCommissionOverview(month: IsoMonth): QueryState<CommissionOverview> {
  return useCommandQuery(
    'getCommissionOverview',
    { month },
    { watchedCollections: COMMISSION_SOURCES },
  );
}

export function useCommissionReport(
  month: IsoMonth,
  traderId?: string,
): QueryState<CommissionReport> {
  const reports = useCommandQuery(
    'listCommissionReports',
    { firstMonth: month, lastMonth: month, traderId },
    { watchedCollections: [...COMMISSION_SOURCES, 'receivables'] },
  );
  return { ...reports, data: reports.data?.[0] };
}

/** A trader's policies, newest first. With `date`, only the policy that is effective on it. */
export function usePolicies(traderId: string, date?: IsoDate): RecordListState<CommissionPolicy> {
  return useRecords(
    {
      collection: 'commissionPolicies',
      filters: [
        ['traderId', '==', traderId],
        ['effectiveFrom', '<=', date],
      ],
      orderBy: [['effectiveFrom', 'desc']],
    },
    { pageSize: date ? 1 : undefined },
  );
}
