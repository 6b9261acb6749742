/** Holds an unsent email for retry. It can contain a link token, so it is encrypted. */
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { buildChunkWrites, listChunkReferences, readChunks } from '../fileChunks';
import type { RecordTransaction } from '../recordTransaction';
import { MEDIA_SIGNING_KEY } from '../settings';
import type { RenderedEmail } from './message';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(emailId: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', MEDIA_SIGNING_KEY.value(), emailId, 'email outbox', KEY_BYTES),
  );
}

function getFileId(emailId: string): string {
  return `email-${emailId}`;
}

export function storeOutboxEmail(
  transaction: RecordTransaction,
  emailId: string,
  email: RenderedEmail,
): void {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(emailId), iv);
  const bytes = Buffer.concat([
    iv,
    cipher.update(gzipSync(JSON.stringify(email))),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  for (const chunk of buildChunkWrites(transaction.tenantId, getFileId(emailId), bytes)) {
    transaction.deferWrite((firestoreTransaction) =>
      firestoreTransaction.set(chunk.reference, chunk.document),
    );
  }
}

/** Returns `undefined` when the email is not stored, or was encrypted before a key rotation. */
export async function readOutboxEmail(
  tenantId: string,
  emailId: string,
): Promise<RenderedEmail | undefined> {
  const bytes = await readChunks(tenantId, getFileId(emailId));
  try {
    const decipher = createDecipheriv(CIPHER, deriveKey(emailId), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plaintext = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(gunzipSync(Buffer.concat(plaintext)).toString()) as RenderedEmail;
  } catch {
    return undefined;
  }
}

export async function removeOutboxEmail(
  transaction: RecordTransaction,
  emailId: string,
): Promise<void> {
  for (const reference of await listChunkReferences(transaction.tenantId, getFileId(emailId)))
    transaction.deferWrite((firestoreTransaction) => firestoreTransaction.delete(reference));
}
