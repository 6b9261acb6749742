import { isDeepStrictEqual } from 'node:util';
import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { deriveContractProgress } from '@tonnebook/shared/deals/contractProgress';
import { assertToleranceAllowed } from '@tonnebook/shared/deals/shipmentCargo';
import { getArrivalSortKey, hasReachedStatus } from '@tonnebook/shared/deals/shipmentStatus';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { assertContractNotClosed } from '../../services/deals/contracts';
import { buildShipmentDetails, loadShipmentWithContract } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateShipment(
  context: MemberContext,
  input: ParsedInput<'updateShipment'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { shipment, contract, otherShipments } = await loadShipmentWithContract(
      transaction,
      context.member,
      input.shipmentId,
    );
    assertCurrentVersion(shipment, input.version);
    const details = buildShipmentDetails(contract, input.shipment);
    const updatedShipment = { ...shipment, ...details };

    if (!isDeepStrictEqual(details.lines, shipment.lines)) {
      if (hasReachedStatus(shipment, 'Shipped')) {
        throw new AppError(
          'shipment-tonnes-frozen',
          `The tonnes of ${shipment.status} shipment ${shipment.id} cannot change`,
        );
      }
      assertContractNotClosed(contract);
      assertToleranceAllowed(context.member, contract, details.lines, shipment.lines);
      transaction.updateRecord(
        'contracts',
        contract.id,
        deriveContractProgress(contract, [...otherShipments, updatedShipment]),
      );
    }
    transaction.updateRecord('shipments', shipment.id, {
      ...details,
      arrivalSortKey: getArrivalSortKey(updatedShipment),
    });
    return null;
  });
}
