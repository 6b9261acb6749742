import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { buildNewLead } from '@tonnebook/shared/crm/leads';
import { listDuplicateKeys } from '@tonnebook/shared/imports/leadRows';
import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { assertRole } from '../../services/authentication';
import type { MemberContext } from '../../services/context';
import { assertActiveAssignee } from '../../services/crm/assignments';
import { findStoredDuplicateKeys } from '../../services/imports/storedMatches';
import { runOperation } from '../../services/operations';

export async function importLeads(
  context: MemberContext,
  { leads, ownerId = context.member.id }: ParsedInput<'importLeads'>,
): Promise<CommandResult<'importLeads'>> {
  if (ownerId !== context.member.id) assertRole(context.member, MANAGER_ROLES);
  return runOperation(context, async (transaction) => {
    await assertActiveAssignee(transaction, ownerId);
    const storedKeys = await findStoredDuplicateKeys(transaction, leads);
    let importedCount = 0;
    for (const lead of leads) {
      const keys = listDuplicateKeys(lead);
      if (keys.some((key) => storedKeys.has(key))) continue;
      keys.forEach((key) => storedKeys.add(key));
      // A lead that arrives Won or Lost closed at an unknown time, so it counts in no period.
      const fields = { ...buildNewLead(lead, ownerId, context.now), closedAt: null };
      transaction.createRecord('leads', fields);
      importedCount += 1;
    }
    return { importedCount };
  });
}
