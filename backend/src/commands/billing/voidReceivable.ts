import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { canVoidReceivable } from '@tonnebook/shared/deals/receivables';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { markReceivableVoid } from '../../services/deals/receivables';
import { runOperation } from '../../services/operations';

export function voidReceivable(
  context: MemberContext,
  { receivableId }: ParsedInput<'voidReceivable'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const receivable = await transaction.getAccessibleRecord(
      context.member,
      'receivables',
      receivableId,
    );
    if (!canVoidReceivable(receivable)) {
      throw new AppError(
        'receivable-not-voidable',
        `${receivable.number} is not an unpaid Manual receivable`,
      );
    }
    markReceivableVoid(transaction, context, receivable);
    return null;
  });
}
