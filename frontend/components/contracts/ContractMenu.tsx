import {
  canCancelContract,
  canCloseContractShort,
  isContractClosed,
} from '@tonnebook/shared/deals/contractProgress';
import { isManager } from '@tonnebook/shared/permissions';
import type { Contract } from '@tonnebook/shared/records/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecord } from '../../hooks/data/useRecord';
import { useCloseContract } from '../../hooks/useContracts';
import { openRecord } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';

type Props = { contract: Contract };

export default function ContractMenu({ contract }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const closeAction = useCloseContract(contract);
  const { id, customerId, quotationId } = contract;
  const canOpenCustomer = Boolean(useRecord('customers', customerId).data);
  const isClosed = isContractClosed(contract);
  return (
    <OverflowMenu
      title={contract.number}
      actions={[
        !isClosed &&
          !contract.isFrozen && {
            label: t('contracts.form.editTitle'),
            icon: 'create-outline',
            onPress: () => router.push(`/contracts/${id}/edit`),
          },
        !isClosed && {
          label: t('shipments.form.newTitle'),
          icon: 'boat-outline',
          onPress: () => router.push(`/contracts/${id}/new-shipment`),
        },
        canOpenCustomer && {
          label: t('contracts.detail.openCustomer'),
          icon: 'business-outline',
          onPress: () => openRecord({ collection: 'customers', id: customerId }),
        },
        quotationId !== null && {
          label: t('contracts.detail.quotation'),
          icon: 'document-text-outline',
          onPress: () => openRecord({ collection: 'quotations', id: quotationId }),
        },
        isManager(member) &&
          canCloseContractShort(contract) && {
            label: t('contracts.closeShort.action'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => closeAction.run('closeShort'),
          },
        canCancelContract(contract) && {
          label: t('contracts.cancel.action'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => closeAction.run('cancel'),
        },
      ]}
    />
  );
}
