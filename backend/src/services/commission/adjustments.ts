import { buildAdjustmentLines } from '@tonnebook/shared/commission/adjustments';
import { findNextPolicyDate, selectTraderPolicies } from '@tonnebook/shared/commission/calculation';
import { DAY_MS, getMonthStart } from '@tonnebook/shared/dates';
import type { CommissionLineFields } from '@tonnebook/shared/records/commission';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { Instant, IsoDate, IsoMonth } from '@tonnebook/shared/values';
import { listPolicyChanges } from './policies';
import { listByShipmentIds, type CommissionScope } from './scope';

/**
 * A month is locked after it ends, so only writes since its end can differ from the lock. But
 * `updatedAt` is the time at which a request started, which can precede its commit by the function
 * timeout, and company time is up to 14 hours ahead of UTC. This overlap covers both. Reading a
 * shipment again is harmless, because its adjustment is then 0.
 */
const CHANGE_OVERLAP_MS = DAY_MS;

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
 * Returns the adjustments of `month`, the first unlocked one, from the records that changed.
 * Deletes need no query: `canDeleteShipment` protects every shipment that was ever invoiced.
 */
export async function loadAdjustmentLines(
  scope: CommissionScope,
  month: IsoMonth,
): Promise<CommissionLineFields[]> {
  const { records, policies } = scope;
  const endDate = getMonthStart(month);
  const changeWindow = { changedSince: Date.parse(endDate) - CHANGE_OVERLAP_MS, endDate };
  const shipmentLists = await Promise.all([
    listEditedShipments(scope, changeWindow),
    listShipmentsWithChangedPolicy(scope, changeWindow),
  ]);
  const shipments = new Map(shipmentLists.flat().map((shipment) => [shipment.id, shipment]));
  const lockedLines = await listByShipmentIds(records, 'commissionLines', [...shipments.keys()]);
  return buildAdjustmentLines({ month, shipments: [...shipments.values()], policies, lockedLines });
}
