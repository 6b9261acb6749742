import { createHash } from 'node:crypto';
import type { Member } from '@tonnebook/shared/records/team';
import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../firebase';

/** One device. The collection is top-level, so a token has one user across all tenants. */
export interface PushToken {
  tenantId: string;
  userId: string;
  token: string;
  /** The `auth_time` of the session that attached the token, in epoch seconds. */
  authTime: number;
}

const pushTokens = firestore.collection('pushTokens');

export function getPushTokenReference(token: string): DocumentReference {
  return pushTokens.doc(createHash('sha256').update(token).digest('hex'));
}

/** Returns the user's tokens, most recent sign-in first. */
export async function listUserPushTokens(userId: string): Promise<PushToken[]> {
  const { docs } = await pushTokens.where('userId', '==', userId).get();
  return docs
    .map((snapshot) => snapshot.data() as PushToken)
    .sort((first, second) => second.authTime - first.authTime);
}

/** Leaves out the devices whose session has been ended, as a password change does. */
export async function listActivePushTokens(member: Member): Promise<string[]> {
  if (!member.active) return [];
  return (await listUserPushTokens(member.id))
    .filter(({ authTime }) => authTime >= member.sessionsValidAfter)
    .map(({ token }) => token);
}

export async function removePushTokens(entries: Pick<PushToken, 'token'>[]): Promise<void> {
  await Promise.all(entries.map(({ token }) => getPushTokenReference(token).delete()));
}

export async function removeUserPushTokens(userId: string): Promise<void> {
  await removePushTokens(await listUserPushTokens(userId));
}
