import { buildDocumentsQuery } from '@tonnebook/shared/documentSearch';
import { SHIPMENT_STATUSES } from '@tonnebook/shared/records/shipment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAggregate } from '../../hooks/data/useAggregate';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/useClock';
import { useListFilters } from '../../hooks/useListFilters';
import { buildShipmentsQuery, type ShipmentFilter } from '../../hooks/useShipments';
import RecordList from '../data/RecordList';
import DealsScreen from '../deals/DealsScreen';
import FilterToolbar from '../deals/FilterToolbar';
import EmptyState from '../ui/EmptyState';
import ShipmentRow from './ShipmentRow';

export default function ShipmentsSegment(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const filters = useListFilters<ShipmentFilter>();
  const { searchToken, status } = filters;
  const shipments = useRecords(
    searchToken
      ? buildDocumentsQuery('shipments', { searchToken })
      : buildShipmentsQuery(status, today),
  );
  const arrivals = useAggregate(buildShipmentsQuery(undefined, today)).data;
  const filterOptions: { value: ShipmentFilter; label: string }[] = [
    { value: 'Late', label: t('shipments.list.late') },
    ...SHIPMENT_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
  ];

  return (
    <DealsScreen
      segment="shipments"
      subtitle={arrivals ? t('shipments.list.expectedCount', { count: arrivals.count }) : ''}
      toolbar={
        <FilterToolbar
          filters={filters}
          searchLabel={t('shipments.list.search')}
          defaultLabel={t('shipments.list.expected')}
          options={filterOptions}
        />
      }
    >
      <RecordList
        list={shipments}
        filters={filters}
        renderRow={(shipment) => <ShipmentRow shipment={shipment} />}
        emptyState={
          <EmptyState
            icon="boat-outline"
            title={t('shipments.list.emptyTitle')}
            message={t('shipments.list.emptyMessage')}
            action={{
              label: t('shipments.list.emptyAction'),
              onPress: () => router.setParams({ segment: 'contracts' }),
            }}
          />
        }
      />
    </DealsScreen>
  );
}
