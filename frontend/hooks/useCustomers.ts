import {
  buildCustomerPatch,
  buildNewCustomer,
  type CustomerInput,
} from '@tonnebook/shared/crm/customers';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycStatus } from '@tonnebook/shared/records/kyc';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import {
  buildCommandWrite,
  buildOwnerCreate,
  buildOwnerUpdate,
  type WriteRequest,
} from '../services/writeQueue/writeRequests';

interface CustomerFilters {
  searchToken?: string;
  status?: KycStatus;
}

export function buildCustomersQuery({
  searchToken,
  status,
}: CustomerFilters): QueryDefinition<'customers'> {
  return {
    collection: 'customers',
    filters: [
      ['kycStatus', '==', status],
      ['searchTokens', 'array-contains', searchToken],
    ],
    orderBy: [['searchKey', 'asc']],
  };
}

interface CustomerWrites {
  buildCreateWrite(recordId: string, input: CustomerInput): WriteRequest;
  buildUpdateWrite(
    customer: Customer,
    changes: Partial<CustomerInput>,
    version: number,
  ): WriteRequest;
}

export function useCustomerWrites(): CustomerWrites {
  const { t } = useTranslation();
  const { member } = useSession();
  return {
    buildCreateWrite(recordId, input) {
      const label = t('crm.customers.writeLabel.create', { company: input.company });
      return buildOwnerCreate(
        { collection: 'customers', recordId, label },
        buildNewCustomer(input, member.id),
      );
    },

    buildUpdateWrite(customer, changes, version) {
      const label = t('crm.customers.writeLabel.update', { company: customer.company });
      const target = { collection: 'customers', recordId: customer.id, label } as const;
      return customer.ownerId === member.id
        ? buildOwnerUpdate(target, buildCustomerPatch(customer, changes))
        : buildCommandWrite(target, 'updateCustomer', {
            customerId: customer.id,
            version,
            changes,
          });
    },
  };
}
