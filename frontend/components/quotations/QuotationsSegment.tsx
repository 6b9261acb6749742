import { QUOTATION_STATUSES, type QuotationStatus } from '@tonnebook/shared/records/quotation';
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
import QuotationRow from './QuotationRow';

function openNewQuotation(): void {
  router.push('/quotations/new');
}

export default function QuotationsSegment(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<QuotationStatus>();
  const quotations = useRecords({
    collection: 'quotations',
    filters: [
      ['status', '==', filters.status],
      ['searchTokens', 'array-contains', filters.searchToken],
    ],
    orderBy: [['createdAt', 'desc']],
  });
  const sentCount = useAggregate({ collection: 'quotations', filters: [['status', '==', 'Sent']] })
    .data?.count;

  return (
    <DealsScreen
      segment="quotations"
      subtitle={
        sentCount === undefined
          ? t('quotations.list.subtitle')
          : t('quotations.list.sentCount', { count: sentCount })
      }
      toolbar={
        <ListToolbar
          filters={filters}
          searchLabel={t('quotations.list.search')}
          addAction={{ label: t('quotations.newQuotation'), onPress: openNewQuotation }}
          statuses={QUOTATION_STATUSES}
        />
      }
    >
      <RecordList
        list={quotations}
        filters={filters}
        renderRow={(quotation) => <QuotationRow quotation={quotation} />}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('quotations.list.emptyTitle')}
            message={t('quotations.list.emptyMessage')}
            action={{ label: t('quotations.list.emptyAction'), onPress: openNewQuotation }}
          />
        }
      />
    </DealsScreen>
  );
}
