import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import ContractRow from '../contracts/ContractRow';
import RecordGroup from '../data/RecordGroup';
import EmptyState from '../ui/EmptyState';

const PAGE_SIZE = 10;

type Props = { customerId: string };

export default function CustomerContracts({ customerId }: Props): ReactElement {
  const { t } = useTranslation();
  const contracts = useRecords(
    {
      collection: 'contracts',
      filters: [['customerId', '==', customerId]],
      orderBy: [['createdAt', 'desc']],
    },
    { pageSize: PAGE_SIZE },
  );
  return (
    <RecordGroup
      list={contracts}
      renderRow={(contract) => <ContractRow contract={contract} />}
      emptyState={
        <EmptyState
          icon="briefcase-outline"
          tone="info"
          title={t('crm.customers.noContracts.title')}
          message={t('crm.customers.noContracts.message')}
          isCompact
        />
      }
    />
  );
}
