import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import RecordGroup from '../data/RecordGroup';
import QuotationRow from '../quotations/QuotationRow';
import EmptyState from '../ui/EmptyState';

const PAGE_SIZE = 10;

type Props = { buyerField: 'leadId' | 'customerId'; buyerId: string };

export default function BuyerQuotations({ buyerField, buyerId }: Props): ReactElement {
  const { t } = useTranslation();
  const quotations = useRecords(
    {
      collection: 'quotations',
      filters: [[buyerField, '==', buyerId]],
      orderBy: [['createdAt', 'desc']],
    },
    { pageSize: PAGE_SIZE },
  );
  return (
    <RecordGroup
      list={quotations}
      renderRow={(quotation) => <QuotationRow quotation={quotation} />}
      emptyState={
        <EmptyState
          icon="pricetag-outline"
          tone="copper"
          title={t('crm.noQuotations.title')}
          message={t('crm.noQuotations.message')}
          isCompact
        />
      }
    />
  );
}
