import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { getMonthState, getPayoutId } from '@tonnebook/shared/commission/months';
import { calculateTotals, hasPayableAmount } from '@tonnebook/shared/commission/report';
import { getMonthStart } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import { formatDate, formatMoney, formatMonth } from '@tonnebook/shared/format';
import { loadMonthLines } from '../../services/commission/monthLines';
import { loadCommissionScope } from '../../services/commission/scope';
import type { MemberContext } from '../../services/context';
import { createNotification } from '../../services/notifications/createNotification';
import { runOperation } from '../../services/operations';

export function createCommissionPayout(
  context: MemberContext,
  input: ParsedInput<'createCommissionPayout'>,
): Promise<null> {
  const { month, traderId, date } = input;
  const { today, tenant } = context;
  const payoutId = getPayoutId(month, traderId);
  return runOperation(context, async (transaction) => {
    const scope = await loadCommissionScope(transaction, traderId);
    const lines = await loadMonthLines(scope, month);
    if (lines.length === 0)
      throw new AppError('not-found', `traderId ${traderId} has no commission line in ${month}`);
    if (getMonthState(month, today, scope.lastLock?.month) !== 'Locked')
      throw new AppError('month-not-locked', `month ${month} is not locked`, { month });
    if (await transaction.findRecord('commissionPayouts', payoutId))
      throw new AppError('payout-already-recorded', `Payout ${payoutId} already exists`);
    const totals = calculateTotals(lines);
    if (!hasPayableAmount(totals))
      throw new AppError('nothing-payable', `The payable amount of ${payoutId} is 0`, { month });
    const minDate = getMonthStart(month);
    if (date < minDate || date > today) {
      const message = `date must be between ${minDate} and ${today}, received ${date}`;
      throw new AppError('payout-date-out-of-range', message, { minDate });
    }

    transaction.createRecord(
      'commissionPayouts',
      { ...input, amountBase: totals.payable },
      payoutId,
    );
    createNotification(transaction, {
      recipientId: traderId,
      title: `Commission for ${formatMonth(month)} paid`,
      body: `${formatMoney(totals.payable, tenant.baseCurrency)} on ${formatDate(date)}`,
      link: null,
    });
    return null;
  });
}
