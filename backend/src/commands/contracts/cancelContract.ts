import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { canCancelContract } from '@tonnebook/shared/deals/contractProgress';
import { hasSettlements } from '@tonnebook/shared/deals/receivables';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { assertContractNotClosed } from '../../services/deals/contracts';
import { markReceivableVoid } from '../../services/deals/receivables';
import { markShipmentsClosed } from '../../services/deals/shipments';
import { runOperation } from '../../services/operations';

export function cancelContract(
  context: MemberContext,
  { contractId }: ParsedInput<'cancelContract'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const contract = await transaction.getAccessibleRecord(context.member, 'contracts', contractId);
    assertContractNotClosed(contract);
    const proforma = contract.proformaId
      ? await transaction.getRecord('receivables', contract.proformaId)
      : undefined;
    if (!canCancelContract(contract) || (proforma && hasSettlements(proforma))) {
      throw new AppError(
        'contract-not-cancellable',
        `Contract ${contract.number} has shipped tonnes, a payment or applied credit`,
      );
    }
    if (proforma) markReceivableVoid(transaction, context, proforma);
    await markShipmentsClosed(transaction, contractId);
    transaction.updateRecord('contracts', contractId, {
      status: 'Cancelled',
      undeductedAdvance: ZERO_AMOUNT,
    });
    return null;
  });
}
