import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { addDays } from '@tonnebook/shared/dates';
import { calculateAdvanceDeduction } from '@tonnebook/shared/deals/advance';
import { deriveContractProgress } from '@tonnebook/shared/deals/contractProgress';
import {
  getArrivalSortKey,
  getNextStatus,
  STATUS_DATE_FIELDS,
} from '@tonnebook/shared/deals/shipmentStatus';
import { AppError } from '@tonnebook/shared/errors';
import { formatTonnes } from '@tonnebook/shared/format';
import { subtractMoney } from '@tonnebook/shared/money';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { MemberContext } from '../../services/context';
import {
  assertContractNotClosed,
  assertNotBeforeContractDate,
} from '../../services/deals/contracts';
import { issueReceivable } from '../../services/deals/receivables';
import { loadShipmentWithContract } from '../../services/deals/shipments';
import { notifyOwnerAndManagers } from '../../services/notifications/notifyOwnerAndManagers';
import { runOperation } from '../../services/operations';

export function advanceShipmentStatus(
  context: MemberContext,
  { shipmentId, status, date }: ParsedInput<'advanceShipmentStatus'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { shipment, contract, otherShipments } = await loadShipmentWithContract(
      transaction,
      context.member,
      shipmentId,
    );
    if (status !== 'Delivered') assertContractNotClosed(contract);
    if (status !== getNextStatus(shipment)) {
      throw new AppError(
        'shipment-status-changed',
        `status ${status} does not follow ${shipment.status}`,
      );
    }
    assertNotBeforeContractDate(date, contract.contractDate);
    const shipments = [...otherShipments, { ...shipment, status }];

    let invoice: Receivable | undefined;
    if (status === 'Shipped') {
      const advanceDeduction = calculateAdvanceDeduction(contract, shipment.value, shipments);
      invoice = await issueReceivable(transaction, context, contract, {
        kind: 'Invoice',
        shipmentId,
        shipmentNumber: shipment.sequenceNumber,
        lines: shipment.lines,
        advanceDeduction,
        amount: subtractMoney(shipment.value, advanceDeduction),
        issueDate: date,
        dueDate: addDays(date, contract.terms.paymentDays),
      });
    }
    transaction.updateRecord('shipments', shipmentId, {
      status,
      [STATUS_DATE_FIELDS[status]]: date,
      arrivalSortKey: getArrivalSortKey({ ...shipment, status }),
      ...(invoice && { receivableId: invoice.id, hasBeenInvoiced: true }),
    });
    transaction.updateRecord('contracts', contract.id, {
      ...deriveContractProgress(contract, shipments),
      undeductedAdvance: subtractMoney(
        contract.undeductedAdvance,
        invoice?.advanceDeduction ?? '0',
      ),
    });
    if (status === 'Delivered') {
      await notifyOwnerAndManagers(transaction, contract.traderId, {
        title: 'Shipment delivered',
        body: `${formatTonnes(shipment.tonnes)} on ${contract.number} reached ${contract.customerName}.`,
        link: { collection: 'shipments', id: shipmentId },
      });
    }
    return null;
  });
}
