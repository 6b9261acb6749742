import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { CommissionOverview } from '@tonnebook/shared/commands/reports';
import { calculateChecksum, findNextMonthToLock } from '../../services/commission/locks';
import { loadMonthLines } from '../../services/commission/monthLines';
import { readCommission, summarizeMonth } from '../../services/commission/reports';
import type { MemberContext } from '../../services/context';

export function getCommissionOverview(
  context: MemberContext,
  { month }: ParsedInput<'getCommissionOverview'>,
): Promise<CommissionOverview> {
  return readCommission(context, undefined, async (scope) => {
    const [lines, nextMonthToLock] = await Promise.all([
      loadMonthLines(scope, month),
      findNextMonthToLock(scope.records, scope.lastLock),
    ]);
    const summary = await summarizeMonth(scope, month, lines);
    return { ...summary, nextMonthToLock, checksum: calculateChecksum(lines) };
  });
}
