import { splitIntoBatches } from '@tonnebook/shared/batches';
import type { RecordTypes } from '@tonnebook/shared/collections';
import { MAX_IN_FILTER_VALUES, type FieldName } from '@tonnebook/shared/query';
import type { CommissionMonth, CommissionPolicy } from '@tonnebook/shared/records/commission';
import type { RecordReader } from '../recordReader';
import { findLastLock } from './locks';
import { listPolicies } from './policies';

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
  const requests = splitIntoBatches([...new Set(shipmentIds)], MAX_IN_FILTER_VALUES).map((ids) =>
    records.listRecords({ collection, filters: [[field, 'in', ids]] }),
  );
  return (await Promise.all(requests)).flat();
}
