import { getCollectionPath } from '@tonnebook/shared/collections';
import {
  count,
  doc,
  getAggregateFromServer,
  getCountFromServer,
  onSnapshot,
  sum,
  type Firestore,
} from 'firebase/firestore';
import type { Database } from '../database';
import { convertFirebaseError, throwAppError } from './errors';
import { commitOwnerWrite } from './ownerWrites';
import { subscribeToPages } from './pagedListener';
import { buildQuery, decodeSnapshot } from './queries';

export function createDatabase(firestore: Firestore): Database {
  return {
    subscribeToRecord: (tenantId, { collection, recordId }, observer) => ({
      unsubscribe: onSnapshot(
        doc(firestore, getCollectionPath(tenantId, collection), recordId),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) observer.onDisconnected?.();
          else observer.onData(snapshot.exists() ? decodeSnapshot(snapshot) : null);
        },
        (error) => {
          if (error.code === 'permission-denied') observer.onData(null);
          else observer.onError(convertFirebaseError(error));
        },
      ),
    }),

    subscribeToRecords: (tenantId, definition, pageSize, observer) =>
      subscribeToPages(buildQuery(firestore, tenantId, definition), pageSize, observer),

    async aggregateRecords(tenantId, definition, sumField) {
      const query = buildQuery(firestore, tenantId, definition);
      const request = sumField
        ? getAggregateFromServer(query, { count: count(), sum: sum(sumField) })
        : getCountFromServer(query);
      return { sum: 0, ...(await request.catch(throwAppError)).data() };
    },

    commitOwnerWrite: (author, write) => commitOwnerWrite(firestore, author, write),
  };
}
