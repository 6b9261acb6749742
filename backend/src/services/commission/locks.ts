import { createHash } from 'node:crypto';
import { isPayable } from '@tonnebook/shared/commission/lines';
import { getLineId } from '@tonnebook/shared/commission/report';
import { addMonths, getMonth } from '@tonnebook/shared/dates';
import type { CommissionLineFields, CommissionMonth } from '@tonnebook/shared/records/commission';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { RecordReader } from '../recordReader';

export async function findLastLock(records: RecordReader): Promise<CommissionMonth | undefined> {
  const [lastLock] = await records.listRecords(
    { collection: 'commissionMonths', orderBy: [['month', 'desc']] },
    1,
  );
  return lastLock;
}

/** A company's first lock is the month of its earliest contract that has a shipment. */
export async function findNextMonthToLock(
  records: RecordReader,
  lastLock: CommissionMonth | undefined,
): Promise<IsoMonth | null> {
  if (lastLock) return addMonths(lastLock.month, 1);
  const [firstShipment] = await records.listRecords(
    { collection: 'shipments', orderBy: [['contractDate', 'asc']] },
    1,
  );
  return firstShipment ? getMonth(firstShipment.contractDate) : null;
}

export function calculateChecksum(lines: readonly CommissionLineFields[]): string {
  const entries = lines.filter(isPayable).map((line) => `${getLineId(line)}=${line.amountBase}`);
  return createHash('sha256').update(entries.sort().join()).digest('hex');
}
