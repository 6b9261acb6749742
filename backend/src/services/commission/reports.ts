import { needsPolicy } from '@tonnebook/shared/commission/lines';
import { getMonthState, listMonths } from '@tonnebook/shared/commission/months';
import {
  calculateTotals,
  compareReportLines,
  getLineId,
  summarizeTraders,
  type CommissionReport,
  type CommissionSummary,
  type ReportLine,
} from '@tonnebook/shared/commission/report';
import type { CommissionRange } from '@tonnebook/shared/commission/schemas';
import { getReceivableStatus } from '@tonnebook/shared/deals/receivables';
import { AppError } from '@tonnebook/shared/errors';
import { isManager, type Viewer } from '@tonnebook/shared/permissions';
import type { CommissionLineFields } from '@tonnebook/shared/records/commission';
import type { IsoDate, IsoMonth } from '@tonnebook/shared/values';
import type { MemberContext } from '../context';
import { runReadOnlyTransaction } from '../recordTransaction';
import { loadMonthLines } from './monthLines';
import { listByShipmentIds, loadCommissionScope, type CommissionScope } from './scope';

interface ReportScope extends CommissionScope {
  today: IsoDate;
  getTraderName(traderId: string): string;
}

function getVisibleTraderId(viewer: Viewer, requestedId?: string | null): string | undefined {
  if (isManager(viewer)) return requestedId ?? undefined;
  if (requestedId && requestedId !== viewer.id)
    throw new AppError('not-found', `The commission of traderId ${requestedId} was not found`);
  return viewer.id;
}

/** Runs `callback` on one consistent snapshot of what the caller may see, without taking locks. */
export function readCommission<Result>(
  context: MemberContext,
  requestedTraderId: CommissionRange['traderId'],
  callback: (scope: ReportScope) => Promise<Result>,
): Promise<Result> {
  const traderId = getVisibleTraderId(context.member, requestedTraderId);
  return runReadOnlyTransaction(context, async (records) => {
    const [scope, members] = await Promise.all([
      loadCommissionScope(records, traderId),
      traderId
        ? Promise.all([records.getRecord('members', traderId)])
        : records.listRecords({ collection: 'members' }),
    ]);
    const names = new Map(members.map((member) => [member.id, member.name]));
    const getTraderName = (id: string): string => names.get(id) ?? '';
    return callback({ ...scope, today: context.today, getTraderName });
  });
}

export async function summarizeMonth(
  { records, traderId, lastLock, policies, today, getTraderName }: ReportScope,
  month: IsoMonth,
  lines: readonly CommissionLineFields[],
): Promise<CommissionSummary> {
  const payouts = await records.listRecords({
    collection: 'commissionPayouts',
    filters: [
      ['traderId', '==', traderId],
      ['month', '==', month],
    ],
  });
  return {
    month,
    state: getMonthState(month, today, lastLock?.month),
    totals: calculateTotals(lines),
    traders: summarizeTraders(lines, policies, payouts, getTraderName),
  };
}

async function loadReportLines(
  { records, policies, today, getTraderName }: ReportScope,
  lines: readonly CommissionLineFields[],
): Promise<ReportLine[]> {
  const shipmentIds = lines.flatMap((line) => line.shipmentId ?? []);
  const receivables = await listByShipmentIds(records, 'receivables', shipmentIds);
  const invoices = new Map(
    receivables
      .filter(({ kind, status }) => kind === 'Invoice' && status !== 'Void')
      .map((invoice) => [
        invoice.shipmentId,
        { number: invoice.number, status: getReceivableStatus(invoice, today) },
      ]),
  );
  const reportLines = lines.map((line) => ({
    ...line,
    id: getLineId(line),
    traderName: getTraderName(line.traderId),
    needsPolicy: needsPolicy(line, policies),
    invoice: invoices.get(line.shipmentId) ?? null,
  }));
  return reportLines.sort(compareReportLines);
}

export function listCommissionReports(
  context: MemberContext,
  { firstMonth, lastMonth, traderId }: CommissionRange,
): Promise<CommissionReport[]> {
  return readCommission(context, traderId, async (scope) => {
    const reports: CommissionReport[] = [];
    for (const month of listMonths(firstMonth, lastMonth)) {
      const lines = await loadMonthLines(scope, month, reports.at(-1)?.lines);
      const [summary, reportLines] = await Promise.all([
        summarizeMonth(scope, month, lines),
        loadReportLines(scope, lines),
      ]);
      reports.push({ ...summary, lines: reportLines });
    }
    return reports;
  });
}
