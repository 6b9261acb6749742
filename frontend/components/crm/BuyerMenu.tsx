import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { isAdmin, isManager } from '@tonnebook/shared/permissions';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useSheetState } from '../../hooks/useSheetState';
import { requestConfirmation } from '../../services/confirmation';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';
import type { SheetAction } from '../ui/ActionSheet';
import ReassignBuyersSheet from './ReassignBuyersSheet';

type Props = {
  buyer: Buyer;
  /** True when the buyer is both a lead and a customer. Deleting one leaves the other. */
  isConverted: boolean;
  extraAction?: SheetAction | false;
};

export default function BuyerMenu({
  buyer,
  isConverted,
  extraAction = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const submitWrite = useSubmitWrite();
  const reassignSheet = useSheetState();
  const { type, id, company, ownerId } = buyer;
  const collection = LINKED_COLLECTIONS[type];
  const deleteLabel = t(`crm.deletion.${type}.action`);

  const deleteAction = useAction(async () => {
    await requestConfirmation({
      title: t('crm.deletion.title', { company }),
      message: t(isConverted ? `crm.deletion.${type}.convertedMessage` : 'crm.deletion.message'),
      confirmLabel: deleteLabel,
      isDestructive: true,
    });
    const target = { collection, recordId: id, label: `${deleteLabel} · ${company}` };
    const write =
      type === 'Lead'
        ? buildCommandWrite(target, 'deleteLead', { leadId: id })
        : buildCommandWrite(target, 'deleteCustomer', { customerId: id });
    await submitWrite(write, t(`crm.deletion.${type}.done`));
    goBack();
  });

  const actions: (SheetAction | false)[] = [
    {
      label: t(`crm.${collection}.edit`),
      icon: 'create-outline',
      onPress: () => router.push(`/${collection}/${id}/edit`),
    },
    extraAction,
    isManager(member) && {
      label: t('crm.reassign.action'),
      icon: 'swap-horizontal-outline',
      onPress: reassignSheet.open,
    },
    (isAdmin(member) || ownerId === member.id) && {
      label: deleteLabel,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteAction.run,
    },
  ];

  return (
    <>
      <OverflowMenu title={company} actions={actions} />
      {reassignSheet.isOpen && (
        <ReassignBuyersSheet
          title={t('crm.reassign.title', { name: company })}
          type={type}
          buyerIds={[id]}
          currentOwnerId={ownerId}
          onSaved={reassignSheet.close}
          onClose={reassignSheet.close}
        />
      )}
    </>
  );
}
