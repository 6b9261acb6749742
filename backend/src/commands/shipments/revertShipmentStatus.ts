import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { deriveContractProgress } from '@tonnebook/shared/deals/contractProgress';
import { hasSettlements } from '@tonnebook/shared/deals/receivables';
import {
  getArrivalSortKey,
  getPreviousStatus,
  STATUS_DATE_FIELDS,
} from '@tonnebook/shared/deals/shipmentStatus';
import { AppError } from '@tonnebook/shared/errors';
import { sumMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { markReceivableVoid } from '../../services/deals/receivables';
import { loadShipmentWithContract } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';

export function revertShipmentStatus(
  context: MemberContext,
  { shipmentId, currentStatus }: ParsedInput<'revertShipmentStatus'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { shipment, contract, otherShipments } = await loadShipmentWithContract(
      transaction,
      context.member,
      shipmentId,
    );
    if (shipment.status !== currentStatus) {
      throw new AppError(
        'shipment-status-changed',
        `Shipment ${shipmentId} is ${shipment.status}, expected ${currentStatus}`,
      );
    }
    const status = getPreviousStatus(shipment);
    if (!status)
      throw new AppError(
        'contract-closed',
        `${currentStatus} cannot be reverted on closed contract ${contract.number}`,
      );

    const invoice =
      currentStatus === 'Shipped' && shipment.receivableId
        ? await transaction.getRecord('receivables', shipment.receivableId)
        : undefined;
    if (invoice) {
      if (hasSettlements(invoice) || isPositiveDecimal(shipment.creditNoteTotal)) {
        throw new AppError(
          'invoice-has-settlements',
          `Invoice ${invoice.number} has payments or credit notes`,
          { number: invoice.number },
        );
      }
      markReceivableVoid(transaction, context, invoice);
    }
    transaction.updateRecord('shipments', shipmentId, {
      status,
      [STATUS_DATE_FIELDS[currentStatus]]: null,
      arrivalSortKey: getArrivalSortKey({ ...shipment, status }),
      receivableId: invoice ? null : shipment.receivableId,
    });
    transaction.updateRecord('contracts', contract.id, {
      ...deriveContractProgress(contract, [...otherShipments, { ...shipment, status }]),
      undeductedAdvance: sumMoney([contract.undeductedAdvance, invoice?.advanceDeduction ?? '0']),
    });
    return null;
  });
}
