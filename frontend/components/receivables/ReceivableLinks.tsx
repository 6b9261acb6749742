import type { Receivable } from '@tonnebook/shared/records/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecord';
import { formatReceivablePurpose } from '../../services/deals/receivableText';
import { openRecord } from '../../utils/navigation';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';

type Props = { receivable: Receivable };

export default function ReceivableLinks({ receivable }: Props): ReactElement {
  const { t } = useTranslation();
  const { contractId, shipmentId, customerId } = receivable;
  const customer = useRecord('customers', customerId).data;
  return (
    <>
      <SectionTitle title={t('billing.detail.related')} />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="briefcase-outline" tone="primary" />}
          title={t('contracts.contract')}
          subtitle={receivable.contractNumber}
          onPress={() => openRecord({ collection: 'contracts', id: contractId })}
        />
        {shipmentId !== null && (
          <ListRow
            leading={<IconCircle icon="boat-outline" tone="info" />}
            title={formatReceivablePurpose(receivable)}
            onPress={() => openRecord({ collection: 'shipments', id: shipmentId })}
          />
        )}
        {customer && (
          <ListRow
            leading={<IconCircle icon="book-outline" tone="violet" />}
            title={t('billing.ledger.customerLedger')}
            subtitle={customer.company}
            onPress={() => router.push(`/customers/${customerId}/ledger`)}
          />
        )}
      </RowGroup>
    </>
  );
}
