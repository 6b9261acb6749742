import { createHash, randomBytes } from 'node:crypto';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import type { Instant } from '@tonnebook/shared/values';
import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from './firebase';
import type { RecordTransaction } from './recordTransaction';
import { decodeSnapshot } from './references';

export type LinkPurpose = 'invitation' | 'passwordReset' | 'cancelDeletion' | 'kyc';

/** The lookup entry of an emailed link. Its id is the token's SHA-256 hash. */
export interface LinkToken {
  id: string;
  tenantId: string;
  purpose: LinkPurpose;
  /** The id of the invitation, member, tenant or customer that the link acts on. */
  subjectId: string;
  expiresAt: Instant;
  usedAt: Instant | null;
}

const linkTokens = firestore.collection('linkTokens');

function getTokenReference(token: string): DocumentReference {
  return linkTokens.doc(createHash('sha256').update(token).digest('hex'));
}

/** Returns 128 random bits in URL-safe form. */
export function generateLinkToken(): string {
  return randomBytes(16).toString('base64url');
}

export async function revokeLinkTokens(
  transaction: RecordTransaction,
  purpose: LinkPurpose,
  subjectId: string,
): Promise<void> {
  const { docs } = await transaction.firestoreTransaction.get(
    linkTokens
      .where('tenantId', '==', transaction.tenantId)
      .where('purpose', '==', purpose)
      .where('subjectId', '==', subjectId),
  );
  for (const { ref } of docs)
    transaction.deferWrite((firestoreTransaction) => firestoreTransaction.delete(ref));
}

/** Stores the hash of `token` and revokes the subject's earlier links of the same purpose. */
export async function storeLinkToken(
  transaction: RecordTransaction,
  token: string,
  link: Pick<LinkToken, 'purpose' | 'subjectId' | 'expiresAt'>,
): Promise<void> {
  await revokeLinkTokens(transaction, link.purpose, link.subjectId);
  const document = encodeDocument({ ...link, tenantId: transaction.tenantId, usedAt: null });
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.set(getTokenReference(token), document),
  );
}

/** Returns expired and used links too. Pass `transaction` when the link is about to be used. */
export async function findLinkToken(
  token: string,
  purpose: LinkPurpose,
  transaction?: RecordTransaction,
): Promise<LinkToken | undefined> {
  const reference = getTokenReference(token);
  const snapshot = await (transaction?.firestoreTransaction.get(reference) ?? reference.get());
  return snapshot.get('purpose') === purpose ? decodeSnapshot<LinkToken>(snapshot) : undefined;
}

export function markLinkTokenUsed(transaction: RecordTransaction, link: LinkToken): void {
  const usedAt = new Date(transaction.context.now);
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.update(linkTokens.doc(link.id), { usedAt }),
  );
}
