import { isManager } from '@tonnebook/shared/permissions';
import { LEAD_STATUSES } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteStatusFilters } from '../../../components/crm/useRouteStatusFilters';
import RecordList from '../../../components/data/RecordList';
import ListToolbar from '../../../components/layout/ListToolbar';
import TabScreen from '../../../components/layout/TabScreen';
import LeadListActions from '../../../components/leads/LeadListActions';
import LeadRow from '../../../components/leads/LeadRow';
import LeadSelectionBar from '../../../components/leads/LeadSelectionBar';
import EmptyState from '../../../components/ui/EmptyState';
import { useSession } from '../../../contexts/SessionContext';
import { useRecords } from '../../../hooks/data/useRecords';
import { buildLeadsQuery, useOpenLeadCounts, type LeadScope } from '../../../hooks/useLeads';
import { useLeadSelection } from '../../../hooks/useLeadSelection';
import type { ActiveFilters } from '../../../hooks/useListFilters';
import { useMemberNames } from '../../../hooks/useMembers';

export default function LeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const getMemberName = useMemberNames();
  const filters = useRouteStatusFilters('status', LEAD_STATUSES);
  const [scope, setScope] = useState<LeadScope>({});
  const selection = useLeadSelection();
  const leads = useRecords(buildLeadsQuery({ ...filters, ...scope }));
  const statusCounts = useOpenLeadCounts(scope);

  const addAction = { label: t('crm.leads.add'), onPress: () => router.push('/leads/new') };
  const openCount = statusCounts && Object.values(statusCounts).reduce((sum, count) => sum + count);
  const subtitleParts = [
    openCount !== undefined && t('crm.leads.openCount', { count: openCount }),
    scope.ownerId && getMemberName(scope.ownerId),
    scope.grade,
  ];
  const activeFilters: ActiveFilters = {
    searchText: filters.searchText,
    isActive: filters.isActive || Boolean(scope.ownerId ?? scope.grade),
    clearFilters() {
      filters.clearFilters();
      setScope({});
    },
  };

  return (
    <TabScreen
      title={t('navigation.tabs.leads')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      headerActions={
        <LeadListActions scope={scope} onScopeChange={setScope} selection={selection} />
      }
      toolbar={
        <ListToolbar
          filters={filters}
          searchLabel={t('crm.searchCompany')}
          statuses={LEAD_STATUSES}
          statusCounts={filters.searchText ? undefined : statusCounts}
          addAction={addAction}
        />
      }
      footer={
        selection.selectedIds && (
          <LeadSelectionBar selection={selection} loadedLeads={leads.data ?? []} />
        )
      }
      hasOwnList
    >
      <RecordList
        list={leads}
        filters={activeFilters}
        shape="cards"
        renderRow={(lead) => (
          <LeadRow
            lead={lead}
            ownerName={isManager(member) ? getMemberName(lead.ownerId) : undefined}
            isSelected={selection.selectedIds?.includes(lead.id)}
            onToggle={selection.toggleLead}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('crm.leads.empty.title')}
            message={t('crm.leads.empty.message')}
            action={addAction}
          />
        }
      />
    </TabScreen>
  );
}
