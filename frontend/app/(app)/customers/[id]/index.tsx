import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CustomerDetail from '../../../../components/customers/CustomerDetail';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';

export default function CustomerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="customers" title={t('crm.recordType.Customer')}>
      {(customer) => <CustomerDetail customer={customer} />}
    </RouteRecordScreen>
  );
}
