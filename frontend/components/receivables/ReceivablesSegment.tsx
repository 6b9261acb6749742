import { buildDocumentsQuery } from '@tonnebook/shared/documentSearch';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommandQuery } from '../../hooks/data/useCommandQuery';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/useClock';
import { useListFilters } from '../../hooks/useListFilters';
import {
  buildReceivablesQuery,
  RECEIVABLE_FILTERS,
  type ReceivableFilter,
} from '../../hooks/useReceivables';
import QueryView from '../data/QueryView';
import RecordList from '../data/RecordList';
import DealsScreen from '../deals/DealsScreen';
import FilterToolbar from '../deals/FilterToolbar';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import AgeingCard from './AgeingCard';
import CurrencySwitch from './CurrencySwitch';
import ReceivableRow from './ReceivableRow';
import ReceivablesExportButton from './ReceivablesExportButton';

export default function ReceivablesSegment(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isToolbarVisible, setIsToolbarVisible] = useState(false);
  const filters = useListFilters<ReceivableFilter>();
  const { searchToken, status } = filters;
  const receivables = useRecords(
    searchToken
      ? buildDocumentsQuery('receivables', { searchToken })
      : buildReceivablesQuery(status, today),
  );
  const ageings = useCommandQuery(
    'getReceivablesAgeing',
    {},
    { watchedCollections: ['receivables'] },
  );
  const count = ageings.data?.reduce((sum, ageing) => sum + ageing.invoiceCount, 0);

  function toggleToolbar(): void {
    filters.clearFilters();
    setIsToolbarVisible(!isToolbarVisible);
  }

  function showPaidInvoices(): void {
    filters.setStatus('Paid');
    setIsToolbarVisible(true);
  }

  return (
    <DealsScreen
      segment="receivables"
      subtitle={count === undefined ? '' : t('billing.list.openCount', { count })}
      headerActions={
        <>
          <IconButton
            icon={isToolbarVisible ? 'close-outline' : 'search-outline'}
            label={t(isToolbarVisible ? 'billing.list.hideFilters' : 'billing.list.showFilters')}
            onPress={toggleToolbar}
          />
          <ReceivablesExportButton />
        </>
      }
      toolbar={
        isToolbarVisible && (
          <FilterToolbar
            filters={filters}
            searchLabel={t('billing.list.search')}
            defaultLabel={t('billing.list.unpaid')}
            options={RECEIVABLE_FILTERS.map((value) => ({
              value,
              label: t(`common.status.${value}`),
            }))}
          />
        )
      }
    >
      <RecordList
        list={receivables}
        filters={filters}
        header={
          !filters.isActive &&
          Boolean(receivables.data?.length) && (
            <QueryView query={ageings} isCompact>
              {(items) => (
                <CurrencySwitch items={items}>
                  {(ageing) => <AgeingCard ageing={ageing} />}
                </CurrencySwitch>
              )}
            </QueryView>
          )
        }
        renderRow={(receivable) => <ReceivableRow receivable={receivable} />}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('billing.list.emptyTitle')}
            message={t('billing.list.emptyMessage')}
            action={{ label: t('billing.list.showPaid'), onPress: showPaidInvoices }}
          />
        }
      />
    </DealsScreen>
  );
}
