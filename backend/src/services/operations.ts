import { getReceiptPath } from '@tonnebook/shared/collections';
import { AppError } from '@tonnebook/shared/errors';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { MemberContext } from './context';
import { firestore } from './firebase';
import { runRecordTransaction, type RecordTransaction } from './recordTransaction';

function getReceiptReference({ tenantId, actorId, operationId }: MemberContext): DocumentReference {
  return firestore.doc(getReceiptPath(tenantId, actorId, operationId));
}

function parseStoredResult<Result>(context: MemberContext, receipt: DocumentSnapshot): Result {
  if (receipt.get('commandName') !== context.commandName) {
    throw new AppError(
      'invalid-input',
      `operationId ${context.operationId} belongs to another write`,
    );
  }
  return JSON.parse(receipt.get('resultJson')) as Result;
}

/** Returns the stored result if this operation has already been committed. */
export async function findCommittedOperation(
  context: MemberContext,
): Promise<{ result: unknown } | undefined> {
  const receipt = await getReceiptReference(context).get();
  return receipt.exists ? { result: parseStoredResult(context, receipt) } : undefined;
}

/**
 * Runs a mutating command's transaction at most once per `operationId`. A replay returns the
 * first result, which is stored in the receipt and must therefore hold no secret.
 */
export function runOperation<Result>(
  context: MemberContext,
  callback: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  const reference = getReceiptReference(context);
  return runRecordTransaction(context, async (transaction) => {
    const receipt = await transaction.firestoreTransaction.get(reference);
    if (receipt.exists) return parseStoredResult<Result>(context, receipt);

    const result = await callback(transaction);
    transaction.deferWrite((firestoreTransaction) =>
      firestoreTransaction.create(reference, {
        commandName: context.commandName,
        resultJson: JSON.stringify(result ?? null),
        createdAt: new Date(context.now),
      }),
    );
    return result;
  });
}
