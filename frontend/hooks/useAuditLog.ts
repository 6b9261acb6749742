import { addDays, getDayStart } from '@tonnebook/shared/dates';
import type { AuditEntry } from '@tonnebook/shared/records/audit';
import { useMemo } from 'react';
import { useSession } from '../contexts/SessionContext';
import type { AuditContext } from '../services/audit/fieldChanges';
import { useRecords, type RecordListState } from './data/useRecords';
import { useMemberNames } from './useMembers';

/** The empty string turns a filter off. The dates are inclusive, in the company's time zone. */
export const NO_AUDIT_FILTERS = { userId: '', entity: '', fromDate: '', toDate: '' };
export type AuditFilters = typeof NO_AUDIT_FILTERS;

export function useAuditEntries(filters: AuditFilters): RecordListState<AuditEntry> {
  const { timeZone } = useSession().tenant;
  const { userId, entity, fromDate, toDate } = filters;
  return useRecords({
    collection: 'auditEntries',
    filters: [
      ['userId', '==', userId || undefined],
      ['entity', '==', entity || undefined],
      ['createdAt', '>=', fromDate ? getDayStart(fromDate, timeZone) : undefined],
      ['createdAt', '<', toDate ? getDayStart(addDays(toDate, 1), timeZone) : undefined],
    ],
    orderBy: [['createdAt', 'desc']],
  });
}

export function useAuditContext(): AuditContext {
  const { baseCurrency } = useSession().tenant;
  const getMemberName = useMemberNames();
  return useMemo(() => ({ baseCurrency, getMemberName }), [baseCurrency, getMemberName]);
}
