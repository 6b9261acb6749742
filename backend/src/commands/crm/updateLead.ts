import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildLeadPatch, leadChangesSchema } from '@tonnebook/shared/crm/leads';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';
import { parseInput } from '../parsing';

export function updateLead(
  context: MemberContext,
  input: ParsedInput<'updateLead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const lead = await transaction.getAccessibleRecord(context.member, 'leads', input.leadId);
    assertCurrentVersion(lead, input.version);
    // Changes that are valid alone can still leave a Lost lead without its reason.
    parseInput(leadChangesSchema, {
      status: lead.status,
      lostReason: lead.lostReason,
      ...input.changes,
    });
    transaction.updateRecord('leads', lead.id, buildLeadPatch(lead, input.changes, context.now));
    return null;
  });
}
