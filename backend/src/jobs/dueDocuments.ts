import type { Instant } from '@tonnebook/shared/values';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { firestore } from '../services/firebase';
import { decodeSnapshot } from '../services/references';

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
