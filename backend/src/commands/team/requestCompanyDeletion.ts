import { DAY_MS } from '@tonnebook/shared/dates';
import { isAdmin } from '@tonnebook/shared/permissions';
import type { Member } from '@tonnebook/shared/records/team';
import { DELETION_DELAY_DAYS } from '@tonnebook/shared/team/deletion';
import type { MemberContext } from '../../services/context';
import { generateLinkToken, storeLinkToken } from '../../services/linkTokens';
import { buildSessionRevocation } from '../../services/members';
import { runOperation } from '../../services/operations';
import { buildDeletionEmail, sendAccountEmail } from '../../services/team/accountEmails';

/** Signs every member out, and emails each active Admin their own cancellation link. */
export async function requestCompanyDeletion(context: MemberContext): Promise<null> {
  const { tenant, now } = context;
  const deletionDueAt = now + DELETION_DELAY_DAYS * DAY_MS;
  // The operation's result is stored in its receipt, so the tokens must not be part of it.
  let links: { member: Member; token: string }[] = [];

  await runOperation(context, async (transaction) => {
    const members = await transaction.listRecords({
      collection: 'members',
      filters: [['active', '==', true]],
    });
    links = members.filter(isAdmin).map((member) => ({ member, token: generateLinkToken() }));
    for (const { member, token } of links) {
      await storeLinkToken(transaction, token, {
        purpose: 'cancelDeletion',
        subjectId: member.id,
        expiresAt: deletionDueAt,
      });
    }
    for (const { id } of members)
      transaction.updateRecord('members', id, buildSessionRevocation(now));
    transaction.updateRecord('tenants', tenant.id, { deletionDueAt });
  });

  await Promise.all(
    links.map(({ member, token }) =>
      sendAccountEmail({ member, tenant }, buildDeletionEmail(tenant, deletionDueAt, token), now),
    ),
  );
  return null;
}
