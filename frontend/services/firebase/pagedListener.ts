import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Observer, RecordPages, Subscription } from '../database';
import { convertFirebaseError } from './errors';
import { decodeSnapshot } from './queries';

interface Page<Item> {
  /** The base query from this page's start cursor on. */
  remainingQuery: Query;
  /** `undefined` until the server has answered. */
  records?: Item[];
  lastDocument?: QueryDocumentSnapshot;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to `baseQuery` one page at a time. Only the last page has a limit; earlier pages end at
 * a fixed cursor, so inserts and deletes leave no gap and loading a page has a constant cost.
 */
export function subscribeToPages<Item extends { id: string }>(
  baseQuery: Query,
  pageSize: number,
  observer: Observer<RecordPages<Item>>,
): Subscription {
  const pages: Page<Item>[] = [];

  function emitRecords(): void {
    // A record that moves between pages is briefly in both.
    const recordsById = new Map(
      pages.flatMap((page) => page.records ?? []).map((record) => [record.id, record]),
    );
    const lastPageSize = pages.at(-1)?.records?.length ?? pageSize;
    observer.onData({ records: [...recordsById.values()], hasMore: lastPageSize === pageSize });
  }

  function listenToPage(page: Page<Item>, pageQuery: Query): void {
    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        // An offline listener emits an empty or partial snapshot with fromCache=true.
        if (snapshot.metadata.fromCache) return;
        page.records = snapshot.docs.map((document) => decodeSnapshot<Item>(document));
        page.lastDocument = snapshot.docs.at(-1);
        emitRecords();
      },
      (error) => observer.onError(convertFirebaseError(error)),
    );
  }

  function appendPage(remainingQuery: Query): void {
    const page = { remainingQuery };
    pages.push(page);
    listenToPage(page, query(remainingQuery, limit(pageSize)));
  }

  appendPage(baseQuery);
  return {
    loadMore() {
      const page = pages.at(-1);
      const cursor = page?.lastDocument;
      // A document with an uncommitted server timestamp is not a valid cursor.
      if (!cursor || cursor.metadata.hasPendingWrites || page.records?.length !== pageSize) return;
      listenToPage(page, query(page.remainingQuery, endAt(cursor)));
      appendPage(query(baseQuery, startAfter(cursor)));
    },
    unsubscribe: () => pages.forEach((page) => page.unsubscribe?.()),
  };
}
