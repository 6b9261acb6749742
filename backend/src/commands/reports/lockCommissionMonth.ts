import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { getMonthState } from '@tonnebook/shared/commission/months';
import { getLineId } from '@tonnebook/shared/commission/report';
import { AppError } from '@tonnebook/shared/errors';
import type { IsoDate, IsoMonth } from '@tonnebook/shared/values';
import { calculateChecksum, findNextMonthToLock } from '../../services/commission/locks';
import { loadMonthLines } from '../../services/commission/monthLines';
import { clearPolicyChanges } from '../../services/commission/policies';
import { loadCommissionScope, type CommissionScope } from '../../services/commission/scope';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

async function assertLockable(
  { records, lastLock }: CommissionScope,
  month: IsoMonth,
  today: IsoDate,
): Promise<void> {
  const state = getMonthState(month, today, lastLock?.month);
  if (state === 'Locked')
    throw new AppError('month-already-locked', `month ${month} is already locked`, { month });
  if (state === 'Open')
    throw new AppError('month-not-closed', `month ${month} has not ended on ${today}`, { month });

  const nextMonth = await findNextMonthToLock(records, lastLock);
  if (nextMonth === null || month < nextMonth) {
    throw new AppError('month-before-first-shipment', `month ${month} precedes every shipment`, {
      month,
    });
  }
  if (month > nextMonth) {
    throw new AppError('month-out-of-order', `month must be ${nextMonth}, received ${month}`, {
      month: nextMonth,
    });
  }
}

/** The lines are calculated in the transaction that stores them, so no write comes in between. */
export function lockCommissionMonth(
  context: MemberContext,
  { month, checksum }: ParsedInput<'lockCommissionMonth'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const scope = await loadCommissionScope(transaction);
    await assertLockable(scope, month, context.today);
    const lines = await loadMonthLines(scope, month);
    if (calculateChecksum(lines) !== checksum)
      throw new AppError('commission-changed', `checksum does not match the lines of ${month}`);

    await clearPolicyChanges(transaction);
    transaction.createRecord('commissionMonths', { month }, month);
    for (const line of lines) transaction.createRecord('commissionLines', line, getLineId(line));
    return null;
  });
}
