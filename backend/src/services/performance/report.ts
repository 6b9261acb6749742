import { addMonths } from '@tonnebook/shared/dates';
import type { PerformanceRecords } from '@tonnebook/shared/performance/figures';
import { buildComponentQueries } from '@tonnebook/shared/performance/queries';
import {
  compareWithPreviousMonth,
  rankTraders,
  type PerformanceReport,
} from '@tonnebook/shared/performance/scoring';
import { getWeights } from '@tonnebook/shared/performance/weights';
import { isManager } from '@tonnebook/shared/permissions';
import { SCORE_WEIGHTS_ID } from '@tonnebook/shared/records/commission';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { MemberContext } from '../context';

async function loadMonthRecords(
  { records, tenant, now }: MemberContext,
  month: IsoMonth,
): Promise<PerformanceRecords> {
  const queries = buildComponentQueries({ month, now, timeZone: tenant.timeZone });
  const [contracts, leads, tasks, receivables] = await Promise.all([
    records.listRecords(queries.wonValue),
    records.listRecords(queries.conversion),
    records.listRecords(queries.tasksOnTime),
    records.listRecords(queries.collections),
  ]);
  return { contracts, leads, tasks, receivables };
}

/** A score depends on the whole team, so a Trader's report is calculated in full and then filtered. */
export async function getPerformanceReport(
  context: MemberContext,
  { month }: { month: IsoMonth },
): Promise<PerformanceReport> {
  const { member, records, now } = context;
  const [members, storedWeights, monthRecords, previousRecords] = await Promise.all([
    records.listRecords({ collection: 'members' }),
    records.findRecord('scoreWeights', SCORE_WEIGHTS_ID),
    loadMonthRecords(context, month),
    loadMonthRecords(context, addMonths(month, -1)),
  ]);
  const weights = getWeights(storedWeights);
  const traders = compareWithPreviousMonth(
    rankTraders(members, monthRecords, weights),
    rankTraders(members, previousRecords, weights),
  );
  return {
    month,
    calculatedAt: now,
    weights,
    rankedCount: traders.length,
    traders: traders.filter(({ traderId }) => isManager(member) || traderId === member.id),
  };
}
