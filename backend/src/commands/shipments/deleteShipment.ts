import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { deriveContractProgress } from '@tonnebook/shared/deals/contractProgress';
import { canDeleteShipment } from '@tonnebook/shared/deals/shipmentStatus';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { loadShipmentWithContract } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';

export function deleteShipment(
  context: MemberContext,
  { shipmentId }: ParsedInput<'deleteShipment'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { shipment, contract, otherShipments } = await loadShipmentWithContract(
      transaction,
      context.member,
      shipmentId,
    );
    if (!canDeleteShipment(shipment)) {
      throw new AppError(
        'shipment-not-deletable',
        `Shipment ${shipmentId} is past Planned or has been invoiced`,
      );
    }
    transaction.deleteRecord('shipments', shipment);
    transaction.updateRecord(
      'contracts',
      contract.id,
      deriveContractProgress(contract, otherShipments),
    );
    return null;
  });
}
