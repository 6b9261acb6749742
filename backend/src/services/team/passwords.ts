import type { SessionProfile } from '@tonnebook/shared/commands/session';
import type { Instant } from '@tonnebook/shared/values';
import { auth } from '../firebase';
import { revokeLinkTokens } from '../linkTokens';
import { buildSessionRevocation, getCredentialReference } from '../members';
import { runRecordTransaction } from '../recordTransaction';
import { hashSecret } from '../secretHashing';
import { PASSWORD_CHANGED_EMAIL, queueAccountEmail } from './accountEmails';

/** Updates Firebase Auth and the Argon2id hash, ends every session and notifies the member. */
export async function replacePassword(
  profile: SessionProfile,
  password: string,
  now: Instant,
): Promise<void> {
  const { id, tenantId, email } = profile.member;
  const passwordHash = await hashSecret(password);
  // A client can change its Auth email, so the member document's address is restored too.
  await auth.updateUser(id, { email, password });
  await runRecordTransaction({ tenantId, actorId: id, now }, async (transaction) => {
    await revokeLinkTokens(transaction, 'passwordReset', id);
    transaction.deferWrite((firestoreTransaction) =>
      firestoreTransaction.set(getCredentialReference(tenantId, id), { passwordHash }),
    );
    transaction.updateRecord('members', id, {
      ...buildSessionRevocation(now),
      passwordChangedAt: now,
    });
    await queueAccountEmail(transaction, profile, PASSWORD_CHANGED_EMAIL);
  });
}
