import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { assertActiveAssignee, notifyBuyerAssignment } from '../../services/crm/assignments';
import { moveBuyers } from '../../services/crm/reassignment';
import { runOperation } from '../../services/operations';

export function reassignBuyers(
  context: MemberContext,
  { buyerIds, ownerId }: ParsedInput<'reassignBuyers'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    await assertActiveAssignee(transaction, ownerId);
    const movedBuyers = await moveBuyers(transaction, buyerIds, ownerId);
    notifyBuyerAssignment(transaction, context.member, ownerId, movedBuyers);
    return null;
  });
}
