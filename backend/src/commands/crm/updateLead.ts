import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildLeadPatch } from '@tonnebook/shared/crm/leads';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateLead(
  context: MemberContext,
  input: ParsedInput<'updateLead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const lead = await transaction.getAccessibleRecord(context.member, 'leads', input.leadId);
    assertCurrentVersion(lead, input.version);
    transaction.updateRecord('leads', lead.id, buildLeadPatch(lead, input.changes, context.now));
    return null;
  });
}
