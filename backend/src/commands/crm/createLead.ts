import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildNewLead } from '@tonnebook/shared/crm/leads';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { assertActiveAssignee, notifyBuyerAssignment } from '../../services/crm/assignments';
import { listBuyerRecords } from '../../services/crm/buyers';
import { runOperation } from '../../services/operations';

export function createLead(
  context: MemberContext,
  { leadId, ownerId, lead: input }: ParsedInput<'createLead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    await assertActiveAssignee(transaction, ownerId);
    if ((await listBuyerRecords(transaction, leadId)).length > 0)
      throw new AppError('already-exists', `leadId ${leadId} is the id of another buyer`);
    const lead = transaction.createRecord(
      'leads',
      buildNewLead(input, ownerId, context.now),
      leadId,
    );
    notifyBuyerAssignment(transaction, context.member, ownerId, [{ ...lead, type: 'Lead' }]);
    return null;
  });
}
