import type { RecordTypes } from '@tonnebook/shared/collections';
import type { FieldName } from '@tonnebook/shared/query';
import type { CommissionMonth, CommissionPolicy } from '@tonnebook/shared/records/commission';
import type { RecordReader } from '../recordReader';
import { findLastLock } from './locks';
import { listPolicies } from './policies';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_VALUES = 30;

/** What the calculation of every month in one request shares. */
export interface CommissionScope {
  records: RecordReader;
  /** `undefined` is the whole team. */
  traderId: string | undefined;
  lastLock: CommissionMonth | undefined;
  policies: CommissionPolicy[];
}

export async function loadCommissionScope(
  records: RecordReader,
  traderId?: string,
): Promise<CommissionScope> {
  const [lastLock, policies] = await Promise.all([
    findLastLock(records),
    listPolicies(records, traderId),
  ]);
  return { records, traderId, lastLock, policies };
}

export async function listByShipmentIds<Name extends 'commissionLines' | 'receivables'>(
  records: RecordReader,
  collection: Name,
  shipmentIds: readonly string[],
): Promise<RecordTypes[Name][]> {
  const field = 'shipmentId' as FieldName<Name>;
  const uniqueIds = [...new Set(shipmentIds)];
  const requests: Promise<RecordTypes[Name][]>[] = [];
  for (let offset = 0; offset < uniqueIds.length; offset += MAX_IN_VALUES) {
    const ids = uniqueIds.slice(offset, offset + MAX_IN_VALUES);
    requests.push(records.listRecords({ collection, filters: [[field, 'in', ids]] }));
  }
  return (await Promise.all(requests)).flat();
}
