import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import { assertRole } from '../../services/authentication';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function deleteLead(
  context: MemberContext,
  { leadId }: ParsedInput<'deleteLead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const lead = await transaction.getAccessibleRecord(context.member, 'leads', leadId);
    if (lead.ownerId !== context.member.id) assertRole(context.member, ADMIN_ROLES);
    const quotations = await transaction.listRecords(
      { collection: 'quotations', filters: [['leadId', '==', leadId]] },
      1,
    );
    if (quotations.length > 0)
      throw new AppError('record-has-deals', `Lead ${leadId} has a quotation`);
    transaction.deleteRecord('leads', lead);
    return null;
  });
}
