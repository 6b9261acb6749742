import { encodeDocument } from '@tonnebook/shared/documentCodec';
import type { Activity } from '@tonnebook/shared/records/crm';
import { buildCreationMetadata } from '../recordMetadata';
import type { RecordTransaction } from '../recordTransaction';
import { getCollection } from '../references';
import { listBuyerRecords } from './buyers';

export type NewActivity = Pick<Activity, 'linkedId' | 'actorId' | 'createdAt' | 'event'>;

/** Creates or replaces `activityId`, for the current owner of its buyer. A deleted buyer gets none. */
export async function saveActivity(
  transaction: RecordTransaction,
  activityId: string,
  activity: NewActivity,
): Promise<void> {
  const [buyer] = await listBuyerRecords(transaction, activity.linkedId);
  if (!buyer) return;
  const document = encodeDocument({
    ...buildCreationMetadata(transaction.context),
    ...activity,
    ownerId: buyer.ownerId,
  });
  const reference = getCollection(transaction.tenantId, 'activities').doc(activityId);
  transaction.deferWrite((firestoreTransaction) => firestoreTransaction.set(reference, document));
}

/** Unlike `deleteRecord`, it writes no audit entry: an activity is itself a log entry. */
export function deleteActivity(transaction: RecordTransaction, activityId: string): void {
  const reference = getCollection(transaction.tenantId, 'activities').doc(activityId);
  transaction.deferWrite((firestoreTransaction) => firestoreTransaction.delete(reference));
}
