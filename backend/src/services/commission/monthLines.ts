import { buildMonthLines } from '@tonnebook/shared/commission/lines';
import { listMonths } from '@tonnebook/shared/commission/months';
import { addMonths, getMonthStart } from '@tonnebook/shared/dates';
import type { QueryFilter } from '@tonnebook/shared/query';
import type {
  CommissionLineFields,
  CommissionLineStatus,
} from '@tonnebook/shared/records/commission';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { IsoMonth } from '@tonnebook/shared/values';
import { loadAdjustmentLines } from './adjustments';
import type { CommissionScope } from './scope';

async function listLockedLines(
  { records, traderId }: CommissionScope,
  month: IsoMonth,
  status?: CommissionLineStatus,
): Promise<CommissionLineFields[]> {
  const lines = await records.listRecords({
    collection: 'commissionLines',
    filters: [
      ['traderId', '==', traderId],
      ['month', '==', month],
      ['status', '==', status],
    ],
  });
  return lines.map(({ id, tenantId, createdAt, updatedAt, updatedBy, version, ...line }) => line);
}

/** Returns exactly the shipments that `month` credits or carries forward. */
async function listMonthShipments(
  { records, traderId }: CommissionScope,
  month: IsoMonth,
): Promise<Shipment[]> {
  const filters: QueryFilter<'shipments'>[] = [
    ['traderId', '==', traderId],
    ['contractDate', '<', getMonthStart(addMonths(month, 1))],
  ];
  const shipmentLists = await Promise.all([
    records.listRecords({
      collection: 'shipments',
      filters: [...filters, ['deliveredAt', '==', null], ['isContractClosed', '==', false]],
    }),
    records.listRecords({
      collection: 'shipments',
      filters: [...filters, ['deliveredAt', '>=', getMonthStart(month)]],
      orderBy: [
        ['deliveredAt', 'asc'],
        ['contractDate', 'asc'],
      ],
    }),
  ]);
  return shipmentLists.flat();
}

async function calculateUnlockedLines(
  scope: CommissionScope,
  month: IsoMonth,
  previousLines: readonly CommissionLineFields[],
): Promise<CommissionLineFields[]> {
  const { lastLock, policies } = scope;
  const [shipments, adjustmentLines] = await Promise.all([
    listMonthShipments(scope, month),
    lastLock?.month === addMonths(month, -1) ? loadAdjustmentLines(scope, month) : [],
  ]);
  return buildMonthLines({ month, shipments, policies, adjustmentLines, previousLines });
}

/** Returns the `ClosingDeficit` lines of the month before the unlocked `month`. */
async function loadPreviousDeficits(
  scope: CommissionScope,
  month: IsoMonth,
): Promise<CommissionLineFields[]> {
  if (!scope.lastLock) return [];
  const lastLockedMonth = scope.lastLock.month;
  let deficits = await listLockedLines(scope, lastLockedMonth, 'ClosingDeficit');
  for (const earlierMonth of listMonths(addMonths(lastLockedMonth, 1), addMonths(month, -1))) {
    const lines = await calculateUnlockedLines(scope, earlierMonth, deficits);
    deficits = lines.filter((line) => line.status === 'ClosingDeficit');
    // Only the first unlocked month has adjustments, so no later month can start a deficit.
    if (deficits.length === 0) break;
  }
  return deficits;
}

/** Pass the preceding month's lines as `previousLines` if they are already loaded. */
export async function loadMonthLines(
  scope: CommissionScope,
  month: IsoMonth,
  previousLines?: readonly CommissionLineFields[],
): Promise<CommissionLineFields[]> {
  if (scope.lastLock && month <= scope.lastLock.month) return listLockedLines(scope, month);
  return calculateUnlockedLines(
    scope,
    month,
    previousLines ?? (await loadPreviousDeficits(scope, month)),
  );
}
