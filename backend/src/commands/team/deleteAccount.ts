import type { MemberContext } from '../../services/context';
import { auth } from '../../services/firebase';
import { revokeLinkTokens } from '../../services/linkTokens';
import { getCredentialReference, getMembershipReference } from '../../services/members';
import { removeUserPushTokens } from '../../services/notifications/pushTokens';
import { runOperation } from '../../services/operations';
import { releaseAdminRole } from '../../services/team/admins';

/** The member document keeps the name, because contracts and commission reports refer to it. */
export async function deleteAccount(context: MemberContext): Promise<null> {
  const { tenantId, actorId, now } = context;
  await runOperation(context, async (transaction) => {
    await releaseAdminRole(transaction, await transaction.getRecord('members', actorId));
    await revokeLinkTokens(transaction, 'passwordReset', actorId);
    transaction.updateRecord('members', actorId, { active: false, email: '', deletedAt: now });
    transaction.deferWrite((firestoreTransaction) => {
      firestoreTransaction.delete(getMembershipReference(actorId));
      firestoreTransaction.delete(getCredentialReference(tenantId, actorId));
    });
  });
  await Promise.all([auth.deleteUser(actorId), removeUserPushTokens(actorId)]);
  return null;
}
