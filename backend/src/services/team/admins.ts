import type { Member } from '@tonnebook/shared/records/team';
import { assertNotLastActiveAdmin } from '@tonnebook/shared/team/admins';
import type { RecordTransaction } from '../recordTransaction';
import { markInvitationRevoked } from './invitations';

/**
 * Call it in the transaction that demotes, deactivates or deletes `member`. It rejects the last
 * active Admin, and revokes the member's pending invitations, with which they could regain access.
 */
export async function releaseAdminRole(
  transaction: RecordTransaction,
  member: Member,
): Promise<void> {
  if (member.role !== 'Admin') return;
  // Reading another Admin in this transaction makes a concurrent removal of that Admin conflict.
  const activeAdmins = await transaction.listRecords(
    {
      collection: 'members',
      filters: [
        ['role', '==', 'Admin'],
        ['active', '==', true],
      ],
    },
    2,
  );
  assertNotLastActiveAdmin(member, activeAdmins);

  const invitations = await transaction.listRecords({
    collection: 'invitations',
    filters: [
      ['inviterId', '==', member.id],
      ['status', '==', 'Pending'],
    ],
  });
  for (const invitation of invitations) await markInvitationRevoked(transaction, invitation.id);
}
