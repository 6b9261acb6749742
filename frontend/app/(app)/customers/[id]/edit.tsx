import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CustomerForm from '../../../../components/customers/CustomerForm';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';

export default function EditCustomerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="customers" title={t('crm.customers.edit')}>
      {(customer) => <CustomerForm customer={customer} />}
    </RouteRecordScreen>
  );
}
