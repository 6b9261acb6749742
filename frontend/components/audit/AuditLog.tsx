import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_AUDIT_FILTERS, useAuditContext, useAuditEntries } from '../../hooks/useAuditLog';
import { useSheetState } from '../../hooks/useSheetState';
import { getRecordTypeName } from '../../services/audit/entrySubjects';
import RecordList from '../data/RecordList';
import StackScreen from '../layout/StackScreen';
import EmptyState from '../ui/EmptyState';
import FilterButton from '../ui/FilterButton';
import Notice from '../ui/Notice';
import AuditEntryRow from './AuditEntryRow';
import AuditFilterSheet from './AuditFilterSheet';

/** The route's `userId` parameter presets the user filter. */
export default function AuditLog(): ReactElement {
  const { t } = useTranslation();
  const { userId = '' } = useLocalSearchParams<{ userId?: string }>();
  const [filters, setFilters] = useState({ ...NO_AUDIT_FILTERS, userId });
  const filterSheet = useSheetState();
  const entries = useAuditEntries(filters);
  const context = useAuditContext();
  const isActive = Object.values(filters).some(Boolean);
  const clearFilters = (): void => setFilters(NO_AUDIT_FILTERS);
  const filterSummary = [
    filters.userId && context.getMemberName(filters.userId),
    filters.entity && getRecordTypeName(filters.entity),
    filters.fromDate && t('team.audit.filter.fromDateTag', { date: filters.fromDate }),
    filters.toDate && t('team.audit.filter.toDateTag', { date: filters.toDate }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <StackScreen
      title={t('team.audit.title')}
      headerActions={<FilterButton hasActiveFilters={isActive} onPress={filterSheet.open} />}
      toolbar={
        isActive && (
          <Notice
            tone="info"
            icon="funnel-outline"
            message={filterSummary}
            action={{ label: t('common.clear'), onPress: clearFilters }}
          />
        )
      }
      hasOwnList
    >
      <RecordList
        list={entries}
        filters={{ searchText: '', isActive, clearFilters }}
        shape="cards"
        renderRow={(entry) => <AuditEntryRow entry={entry} context={context} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('team.audit.empty.title')}
            message={t('team.audit.empty.message')}
          />
        }
      />
      {filterSheet.isOpen && (
        <AuditFilterSheet filters={filters} onChange={setFilters} onClose={filterSheet.close} />
      )}
    </StackScreen>
  );
}
