import { SYSTEM_ACTOR_ID, type RecordBase } from '@tonnebook/shared/records/base';
import type { Instant } from '@tonnebook/shared/values';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { firestore } from '../services/firebase';
import { runRecordTransaction, type RecordTransaction } from '../services/recordTransaction';
import { decodeSnapshot } from '../services/references';

const CONCURRENT_TRANSACTION_COUNT = 50;

/** Every tenant's documents whose timestamp `fieldName` is at or before `now`, earliest first. */
export function buildDueQuery(collectionId: string, fieldName: string, now: Instant): Query {
  return firestore
    .collectionGroup(collectionId)
    .where(fieldName, '<=', new Date(now))
    .orderBy(fieldName);
}

/** Processes the matches `pageSize` at a time. A failure is logged and does not stop the others. */
export async function processDocuments<Item>(
  query: Query,
  pageSize: number,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(pageSize).get();
  while (true) {
    await Promise.all(
      page.docs.map((snapshot) =>
        processItem(decodeSnapshot<Item>(snapshot)).catch((error: unknown) =>
          logger.error(`Processing ${snapshot.ref.path} failed`, error),
        ),
      ),
    );
    if (page.size < pageSize) return;
    page = await query.limit(pageSize).startAfter(page.docs.at(-1)).get();
  }
}

/** Runs `processRecord` in one transaction per match. It must read the record again. */
export function processRecords(
  query: Query,
  now: Instant,
  processRecord: (transaction: RecordTransaction, recordId: string) => Promise<void>,
): Promise<void> {
  return processDocuments<RecordBase>(query, CONCURRENT_TRANSACTION_COUNT, ({ id, tenantId }) =>
    runRecordTransaction({ tenantId, actorId: SYSTEM_ACTOR_ID, now }, (transaction) =>
      processRecord(transaction, id),
    ),
  );
}
