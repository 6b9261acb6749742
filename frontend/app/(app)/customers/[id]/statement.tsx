import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import CustomerStatement from '../../../../components/receivables/CustomerStatement';

export default function CustomerStatementScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="customers" title={t('billing.pdf.statement')}>
      {(customer) => <CustomerStatement customer={customer} />}
    </RouteRecordScreen>
  );
}
