import { getCollectionPath, getReceiptPath } from '@tonnebook/shared/collections';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import { AppError, hasErrorCode } from '@tonnebook/shared/errors';
import {
  doc,
  getDocFromServer,
  increment,
  serverTimestamp,
  writeBatch,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import type { OwnerWrite, WriteAuthor } from '../database';
import { convertFirebaseError } from './errors';

/** The rules require these fields to be the request time when they are set. */
const REQUEST_TIME_FIELDS = ['closedAt', 'completedAt'];

function buildDocument(
  { tenantId, userId }: WriteAuthor,
  write: OwnerWrite,
): Record<string, unknown> {
  const fields = encodeDocument(write.fields);
  for (const fieldName of REQUEST_TIME_FIELDS) {
    if (fields[fieldName]) fields[fieldName] = serverTimestamp();
  }
  const metadata =
    write.type === 'create'
      ? { tenantId, createdAt: serverTimestamp(), version: 1 }
      : { version: increment(1) };
  return { ...fields, ...metadata, updatedAt: serverTimestamp(), updatedBy: userId };
}

async function hasReceipt(receipt: DocumentReference): Promise<boolean> {
  try {
    return (await getDocFromServer(receipt)).exists();
  } catch (firebaseError) {
    const error = convertFirebaseError(firebaseError);
    // Every valid session can read its own receipts.
    throw hasErrorCode(error, 'permission-denied')
      ? new AppError('unauthenticated', `The session cannot read ${receipt.path}`)
      : error;
  }
}

export async function commitOwnerWrite(
  firestore: Firestore,
  author: WriteAuthor,
  write: OwnerWrite,
): Promise<void> {
  const record = doc(
    firestore,
    getCollectionPath(author.tenantId, write.collection),
    write.recordId,
  );
  const receipt = doc(firestore, getReceiptPath(author.tenantId, author.userId, write.operationId));
  const batch = writeBatch(firestore).set(receipt, { createdAt: serverTimestamp() });
  if (write.type === 'create') batch.set(record, buildDocument(author, write));
  else batch.update(record, buildDocument(author, write));

  try {
    await batch.commit();
  } catch (error) {
    // The rules deny a replay, because its receipt exists. That write has already succeeded.
    if (await hasReceipt(receipt)) return;
    throw new AppError('write-rejected', `The write to ${record.path} failed: ${String(error)}`);
  }
}
