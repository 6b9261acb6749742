import { LEAD_STATUSES, OPEN_LEAD_STATUSES, type LeadStatus } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../../components/data/RecordList';
import ListToolbar from '../../../components/layout/ListToolbar';
import TabScreen from '../../../components/layout/TabScreen';
import LeadRow from '../../../components/leads/LeadRow';
import EmptyState from '../../../components/ui/EmptyState';
import { useAggregate } from '../../../hooks/data/useAggregate';
import { useRecords } from '../../../hooks/data/useRecords';
import { buildLeadsQuery } from '../../../hooks/useLeads';
import { useListFilters } from '../../../hooks/useListFilters';

export default function LeadsScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<LeadStatus>();
  const leads = useRecords(buildLeadsQuery(filters));
  const openLeads = useAggregate({
    collection: 'leads',
    filters: [['status', 'in', OPEN_LEAD_STATUSES]],
  }).data;
  const addAction = { label: t('crm.addLead'), onPress: () => router.push('/leads/new') };

  return (
    <TabScreen
      title={t('navigation.tabs.leads')}
      subtitle={openLeads ? t('crm.openCount', { count: openLeads.count }) : ''}
      toolbar={
        <ListToolbar
          filters={filters}
          searchLabel={t('crm.searchCompany')}
          statuses={LEAD_STATUSES}
          addAction={addAction}
        />
      }
      hasOwnList
    >
      <RecordList
        list={leads}
        filters={filters}
        shape="cards"
        renderRow={(lead) => <LeadRow lead={lead} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('crm.empty.title')}
            message={t('crm.empty.message')}
            action={addAction}
          />
        }
      />
    </TabScreen>
  );
}
