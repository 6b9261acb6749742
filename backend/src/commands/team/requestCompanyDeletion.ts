import { DAY_MS } from '@tonnebook/shared/dates';
import { isAdmin } from '@tonnebook/shared/permissions';
import { DELETION_DELAY_DAYS } from '@tonnebook/shared/team/deletion';
import type { MemberContext } from '../../services/context';
import { generateLinkToken, storeLinkToken } from '../../services/linkTokens';
import { buildSessionRevocation } from '../../services/members';
import { runOperation } from '../../services/operations';
import { buildDeletionEmail, queueAccountEmail } from '../../services/team/accountEmails';

/** Signs every member out, and emails each active Admin their own cancellation link. */
export function requestCompanyDeletion(context: MemberContext): Promise<null> {
  const deletionDueAt = context.now + DELETION_DELAY_DAYS * DAY_MS;
  const tenant = { ...context.tenant, deletionDueAt };
  return runOperation(context, async (transaction) => {
    const members = await transaction.listRecords({
      collection: 'members',
      filters: [['active', '==', true]],
    });
    for (const member of members.filter(isAdmin)) {
      const token = generateLinkToken();
      await storeLinkToken(transaction, token, {
        purpose: 'cancelDeletion',
        subjectId: member.id,
        expiresAt: deletionDueAt,
      });
      const message = buildDeletionEmail(tenant, deletionDueAt, token);
      await queueAccountEmail(transaction, { member, tenant }, message);
    }
    for (const { id } of members)
      transaction.updateRecord('members', id, buildSessionRevocation(context.now));
    transaction.updateRecord('tenants', tenant.id, { deletionDueAt });
    return null;
  });
}
