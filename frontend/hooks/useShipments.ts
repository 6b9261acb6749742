import { getPreviousStatus } from '@tonnebook/shared/deals/shipmentStatus';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Shipment, ShipmentStatus } from '@tonnebook/shared/records/shipment';
import type { IsoDate } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { i18n } from '../services/i18n';
import { buildCommandWrite, type WriteTarget } from '../services/writeQueue/writeRequests';
import { goBack } from '../utils/navigation';
import { useSubmitWrite } from './data/useSubmitWrite';
import { useAction, type Action } from './useAction';

export type ShipmentFilter = ShipmentStatus | 'Late';

/** Without a `filter`, every expected arrival, earliest ETA first. */
export function buildShipmentsQuery(
  filter: ShipmentFilter | undefined,
  today: IsoDate,
): QueryDefinition<'shipments'> {
  if (filter === 'Delivered') {
    return {
      collection: 'shipments',
      filters: [['status', '==', filter]],
      orderBy: [['deliveredAt', 'desc']],
    };
  }
  return {
    collection: 'shipments',
    filters:
      filter === 'Late'
        ? [['arrivalSortKey', '<', today]]
        : [
            ['status', '==', filter],
            ['arrivalSortKey', '>', ''],
          ],
    orderBy: [['arrivalSortKey', 'asc']],
  };
}

/** `action` names the write in the list of unsent changes. */
export function buildShipmentTarget(
  { id, contractNumber, sequenceNumber }: Shipment,
  action: string,
): WriteTarget {
  return {
    collection: 'shipments',
    recordId: id,
    label: i18n.t('shipments.writeLabel', { action, contractNumber, sequenceNumber }),
  };
}

export function useRevertShipmentStatus(shipment: Shipment): Action<[]> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return useAction(async () => {
    const { id: shipmentId, status: currentStatus, sequenceNumber } = shipment;
    const previousStatus = getPreviousStatus(shipment);
    if (!previousStatus || currentStatus === 'Planned') return;
    const confirmLabel = t('shipments.revert.confirm');
    await requestConfirmation({
      title: t('shipments.revert.title', {
        sequenceNumber,
        status: t(`common.status.${previousStatus}`),
      }),
      message: t(`shipments.revert.message.${currentStatus}`),
      confirmLabel,
      isDestructive: true,
    });
    await submitWrite(
      buildCommandWrite(buildShipmentTarget(shipment, confirmLabel), 'revertShipmentStatus', {
        shipmentId,
        currentStatus,
      }),
      t('shipments.revert.done'),
    );
  });
}

export function useDeleteShipment(shipment: Shipment): Action<[]> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return useAction(async () => {
    const { id: shipmentId, sequenceNumber, tonnes, contractNumber } = shipment;
    const confirmLabel = t('shipments.delete.action');
    await requestConfirmation({
      title: t('shipments.delete.title', { sequenceNumber }),
      message: t('shipments.delete.message', { tonnes, contractNumber }),
      confirmLabel,
      isDestructive: true,
    });
    await submitWrite(
      buildCommandWrite(buildShipmentTarget(shipment, confirmLabel), 'deleteShipment', {
        shipmentId,
      }),
      t('shipments.delete.done'),
    );
    goBack();
  });
}
