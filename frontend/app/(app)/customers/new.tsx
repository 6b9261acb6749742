import type { ReactElement } from 'react';
import CustomerForm from '../../../components/customers/CustomerForm';

export default function NewCustomerScreen(): ReactElement {
  return <CustomerForm />;
}
