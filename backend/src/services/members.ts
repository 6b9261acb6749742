import type { Member } from '@tonnebook/shared/records/team';
import type { DocumentReference } from 'firebase-admin/firestore';
import { auth, firestore } from './firebase';
import type { RecordTransaction } from './recordTransaction';
import { getPrivateCollection } from './references';

type NewMember = Pick<Member, 'id' | 'name' | 'email' | 'role' | 'isEmailVerified'>;

/** The lookup entry from a user to their company: `{ tenantId, email }`. */
export function getMembershipReference(userId: string): DocumentReference {
  return firestore.collection('memberships').doc(userId);
}

export function getCredentialReference(tenantId: string, userId: string): DocumentReference {
  return getPrivateCollection(tenantId, 'credentials').doc(userId);
}

/** Writes the member, their lookup entry and their password hash. */
export function createMember(
  transaction: RecordTransaction,
  { id, ...fields }: NewMember,
  passwordHash: string,
): Member {
  const { tenantId } = transaction;
  transaction.deferWrite((firestoreTransaction) => {
    firestoreTransaction.create(getMembershipReference(id), { tenantId, email: fields.email });
    firestoreTransaction.set(getCredentialReference(tenantId, id), { passwordHash });
  });
  return transaction.createRecord(
    'members',
    { ...fields, active: true, sessionsValidAfter: 0 },
    id,
  );
}

export async function updateMemberClaims({ id, tenantId, role }: Member): Promise<void> {
  await auth.setCustomUserClaims(id, { tenantId, role });
}
