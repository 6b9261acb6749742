import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { AppError } from '@tonnebook/shared/errors';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import type { DocumentReference } from 'firebase-admin/firestore';
import { auth, firestore } from './firebase';
import type { RecordReader } from './recordReader';
import type { RecordTransaction } from './recordTransaction';
import { getPrivateCollection } from './references';

type NewMember = Pick<Member, 'id' | 'name' | 'email' | 'role' | 'isEmailVerified'>;

/** The lookup entries from a user id to their company: `{ tenantId, email }`. */
export const memberships = firestore.collection('memberships');

export function getMembershipReference(userId: string): DocumentReference {
  return memberships.doc(userId);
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

export async function findMemberProfile(
  records: RecordReader,
  userId: string,
): Promise<SessionProfile | undefined> {
  const [member, tenant] = await Promise.all([
    records.findRecord('members', userId),
    records.findRecord('tenants', records.tenantId),
  ]);
  return member && tenant && { member, tenant };
}

export async function getUndeletedMember(records: RecordReader, userId: string): Promise<Member> {
  const member = await records.getRecord('members', userId);
  if (member.deletedAt) throw new AppError('account-deleted', `Member ${userId} has no account`);
  return member;
}

/** Returns the member patch that rejects the token of every sign-in before `now`. */
export function buildSessionRevocation(now: Instant): Pick<Member, 'sessionsValidAfter'> {
  return { sessionsValidAfter: Math.floor(now / 1_000) };
}
