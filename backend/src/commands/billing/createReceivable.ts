import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { roundMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { issueReceivable } from '../../services/deals/receivables';
import { runOperation } from '../../services/operations';

export function createReceivable(
  context: MemberContext,
  { receivableId, contractId, receivable }: ParsedInput<'createReceivable'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const contract = await transaction.getAccessibleRecord(context.member, 'contracts', contractId);
    if (contract.status === 'Cancelled')
      throw new AppError('contract-closed', `Contract ${contract.number} is cancelled`);
    await issueReceivable(transaction, context, contract, {
      ...receivable,
      id: receivableId,
      kind: 'Manual',
      amount: roundMoney(receivable.amount),
    });
    if (!contract.isFrozen) transaction.updateRecord('contracts', contractId, { isFrozen: true });
    return null;
  });
}
