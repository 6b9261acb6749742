import { buildAdjustmentLines } from '@tonnebook/shared/commission/adjustments';
import { findNextPolicyDate, selectTraderPolicies } from '@tonnebook/shared/commission/calculation';
import { addMonths, getMonthStart, HOUR_MS } from '@tonnebook/shared/dates';
import type { CommissionLineFields, CommissionMonth } from '@tonnebook/shared/records/commission';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { Instant, IsoDate } from '@tonnebook/shared/values';
import { listPolicyChanges } from './policies';
import { listByShipmentIds, type CommissionScope } from './scope';

/**
 * `updatedAt` is the time at which a request started, so a write can commit after a lock and still
 * be stamped before it. No Cloud Function runs for longer than this overlap. Reading a shipment
 * again is harmless, because its adjustment is then 0.
 */
const LOCK_OVERLAP_MS = HOUR_MS;

interface ChangeWindow {
  changedSince: Instant;
  /** The first unlocked day. A later contract has no line in a locked month. */
  endDate: IsoDate;
}

function listEditedShipments(
  { records, traderId }: CommissionScope,
  { changedSince, endDate }: ChangeWindow,
): Promise<Shipment[]> {
  return records.listRecords({
    collection: 'shipments',
    filters: [
      ['traderId', '==', traderId],
      ['updatedAt', '>=', changedSince],
      ['contractDate', '<', endDate],
    ],
    orderBy: [
      ['updatedAt', 'asc'],
      ['contractDate', 'asc'],
    ],
  });
}

/** A policy change affects the contracts from its date up to the trader's next policy. */
async function listShipmentsWithChangedPolicy(
  { records, traderId, policies }: CommissionScope,
  { endDate }: ChangeWindow,
): Promise<Shipment[]> {
  const changes = await listPolicyChanges(records, traderId);
  const requests = changes.map((change) => {
    const traderPolicies = selectTraderPolicies(policies, change.traderId);
    const nextPolicyDate = findNextPolicyDate(traderPolicies, change.effectiveFrom) ?? endDate;
    return records.listRecords({
      collection: 'shipments',
      filters: [
        ['traderId', '==', change.traderId],
        ['contractDate', '>=', change.effectiveFrom],
        ['contractDate', '<', nextPolicyDate < endDate ? nextPolicyDate : endDate],
      ],
    });
  });
  return (await Promise.all(requests)).flat();
}

/**
 * Returns the adjustments of the month after `lastLock`, reading only what changed since then.
 * Deletes need no query: `canDeleteShipment` protects every shipment that was ever invoiced.
 */
export async function loadAdjustmentLines(
  scope: CommissionScope,
  lastLock: CommissionMonth,
): Promise<CommissionLineFields[]> {
  const { records, policies } = scope;
  const month = addMonths(lastLock.month, 1);
  const changeWindow = {
    changedSince: lastLock.createdAt - LOCK_OVERLAP_MS,
    endDate: getMonthStart(month),
  };
  const shipmentLists = await Promise.all([
    listEditedShipments(scope, changeWindow),
    listShipmentsWithChangedPolicy(scope, changeWindow),
  ]);
  const shipments = new Map(shipmentLists.flat().map((shipment) => [shipment.id, shipment]));
  const lockedLines = await listByShipmentIds(records, 'commissionLines', [...shipments.keys()]);
  return buildAdjustmentLines({ month, shipments: [...shipments.values()], policies, lockedLines });
}
