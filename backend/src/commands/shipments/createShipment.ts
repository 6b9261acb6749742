import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { deriveContractProgress } from '@tonnebook/shared/deals/contractProgress';
import { assertToleranceAllowed } from '@tonnebook/shared/deals/shipmentCargo';
import { getArrivalSortKey } from '@tonnebook/shared/deals/shipmentStatus';
import type { MemberContext } from '../../services/context';
import { assertContractNotClosed } from '../../services/deals/contracts';
import { buildShipmentDetails, listContractShipments } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';

export function createShipment(
  context: MemberContext,
  input: ParsedInput<'createShipment'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const contract = await transaction.getAccessibleRecord(
      context.member,
      'contracts',
      input.contractId,
    );
    assertContractNotClosed(contract);
    const details = buildShipmentDetails(contract, input.shipment);
    assertToleranceAllowed(context.member, contract, details.lines);

    const { contractDate, traderId, customerId, customerName, currency, fxToBase } = contract;
    const state = { status: 'Planned', isContractClosed: false } as const;
    const otherShipments = await listContractShipments(transaction, contract.id);
    const shipment = transaction.createRecord(
      'shipments',
      {
        ...details,
        ...state,
        contractId: contract.id,
        contractNumber: contract.number,
        contractDate,
        traderId,
        customerId,
        customerName,
        currency,
        fxToBase,
        sequenceNumber: contract.lastShipmentNumber + 1,
        creditNoteTotal: ZERO_AMOUNT,
        arrivalSortKey: getArrivalSortKey({ ...details, ...state }),
        loadedAt: null,
        shippedAt: null,
        deliveredAt: null,
        receivableId: null,
        hasBeenInvoiced: false,
      },
      input.shipmentId,
    );
    transaction.updateRecord('contracts', contract.id, {
      ...deriveContractProgress(contract, [...otherShipments, shipment]),
      lastShipmentNumber: shipment.sequenceNumber,
      isFrozen: true,
    });
    return null;
  });
}
