import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import CustomerLedger from '../../../../components/receivables/CustomerLedger';

export default function CustomerLedgerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="customers" title={t('billing.ledger.title')}>
      {(customer) => <CustomerLedger customer={customer} />}
    </RouteRecordScreen>
  );
}
