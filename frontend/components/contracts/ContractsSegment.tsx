import { buildDocumentsQuery } from '@tonnebook/shared/documentSearch';
import { CONTRACT_STATUSES, type ContractStatus } from '@tonnebook/shared/records/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAggregate } from '../../hooks/data/useAggregate';
import { useRecords } from '../../hooks/data/useRecords';
import { useListFilters } from '../../hooks/useListFilters';
import RecordList from '../data/RecordList';
import DealsScreen from '../deals/DealsScreen';
import ListToolbar from '../layout/ListToolbar';
import EmptyState from '../ui/EmptyState';
import ContractRow from './ContractRow';

const ACTIVE_STATUSES: ContractStatus[] = ['Open', 'InShipment'];

function openNewContract(): void {
  router.push('/contracts/new');
}

export default function ContractsSegment(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<ContractStatus>();
  const contracts = useRecords(buildDocumentsQuery('contracts', filters));
  const activeContracts = useAggregate({
    collection: 'contracts',
    filters: [['status', 'in', ACTIVE_STATUSES]],
  }).data;

  return (
    <DealsScreen
      segment="contracts"
      subtitle={
        activeContracts ? t('contracts.list.activeCount', { count: activeContracts.count }) : ''
      }
      toolbar={
        <ListToolbar
          filters={filters}
          searchLabel={t('contracts.list.search')}
          addAction={{ label: t('contracts.form.newTitle'), onPress: openNewContract }}
          statuses={CONTRACT_STATUSES}
        />
      }
    >
      <RecordList
        list={contracts}
        filters={filters}
        renderRow={(contract) => <ContractRow contract={contract} />}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title={t('contracts.list.emptyTitle')}
            message={t('contracts.list.emptyMessage')}
            action={{ label: t('contracts.list.emptyAction'), onPress: openNewContract }}
          />
        }
      />
    </DealsScreen>
  );
}
