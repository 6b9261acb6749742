import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { isPositiveDecimal, ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { canCloseContractShort } from '@tonnebook/shared/deals/contractProgress';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { issueCreditNote } from '../../services/deals/creditNotes';
import { markShipmentsClosed } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';

export function closeContractShort(
  context: MemberContext,
  { contractId }: ParsedInput<'closeContractShort'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const contract = await transaction.getAccessibleRecord(context.member, 'contracts', contractId);
    if (!canCloseContractShort(contract)) {
      throw new AppError(
        'contract-closed',
        `Contract ${contract.number} is already ${contract.status}`,
      );
    }
    if (contract.proformaId && isPositiveDecimal(contract.undeductedAdvance)) {
      const proforma = await transaction.getRecord('receivables', contract.proformaId);
      await issueCreditNote(transaction, context, proforma, {
        kind: 'UnusedAdvance',
        amount: contract.undeductedAdvance,
        date: context.today,
        reason: '',
      });
    }
    await markShipmentsClosed(transaction, contractId);
    transaction.updateRecord('contracts', contractId, {
      status: 'Completed',
      isClosedShort: true,
      undeductedAdvance: ZERO_AMOUNT,
    });
    return null;
  });
}
