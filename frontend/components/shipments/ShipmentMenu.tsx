import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { getCreditableAmount } from '@tonnebook/shared/deals/credit';
import {
  canDeleteShipment,
  getPreviousStatus,
  isShipmentCancelled,
} from '@tonnebook/shared/deals/shipmentStatus';
import { isManager } from '@tonnebook/shared/permissions';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSheetState } from '../../hooks/useSheetState';
import { useDeleteShipment, useRevertShipmentStatus } from '../../hooks/useShipments';
import OverflowMenu from '../layout/OverflowMenu';
import CreditNoteSheet from '../receivables/CreditNoteSheet';

type Props = { shipment: Shipment };

export default function ShipmentMenu({ shipment }: Props): ReactElement {
  const { t } = useTranslation();
  const hasManagerRole = isManager(useSession().member);
  const revertAction = useRevertShipmentStatus(shipment);
  const deleteAction = useDeleteShipment(shipment);
  const { id, sequenceNumber, receivableId } = shipment;
  const draftKey = `creditNote:${id}`;
  const creditNoteSheet = useSheetState(draftKey);
  const previousStatus = getPreviousStatus(shipment);
  const isCreditable = receivableId !== null && isPositiveDecimal(getCreditableAmount(shipment));
  return (
    <>
      <OverflowMenu
        title={t('shipments.numbered', { sequenceNumber })}
        actions={[
          !isShipmentCancelled(shipment) && {
            label: t('shipments.form.editTitle'),
            icon: 'create-outline',
            onPress: () => router.push(`/shipments/${id}/edit`),
          },
          hasManagerRole &&
            isCreditable && {
              label: t('billing.credit.issue'),
              icon: 'remove-circle-outline',
              onPress: creditNoteSheet.open,
            },
          hasManagerRole &&
            previousStatus !== undefined && {
              label: t('shipments.revert.action', { status: t(`common.status.${previousStatus}`) }),
              icon: 'arrow-undo-outline',
              isDestructive: true,
              onPress: revertAction.run,
            },
          canDeleteShipment(shipment) && {
            label: t('shipments.delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteAction.run,
          },
        ]}
      />
      {creditNoteSheet.isOpen && (
        <CreditNoteSheet shipment={shipment} draftKey={draftKey} onClose={creditNoteSheet.close} />
      )}
    </>
  );
}
