import { buildMonthLines, needsPolicy } from '@tonnebook/shared/commission/lines';
import { calculateTotals, getLineId, summarizeTraders } from '@tonnebook/shared/commission/report';
import { compareWithPreviousMonth, rankTraders } from '@tonnebook/shared/performance/scoring';
import { DEFAULT_WEIGHTS } from '@tonnebook/shared/performance/weights';
import { buildPolicy, buildShipment } from '../../../../shared/tests/commission/builders';
import { buildMember } from '../../support/builders';

const month = '2025-03';

export const TRADER = buildMember({ id: 'trader-1', name: 'Omar Haddad', role: 'Trader' });
export const POLICY = buildPolicy('1.5');
export const CONTRACT = {
  id: 'contract-1',
  number: 'SC-0001',
  traderId: TRADER.id,
  customerName: 'Mundra Alloys',
  contractDate: '2025-03-05',
  baseValue: '100000.00',
  status: 'Open',
};

/** The server's answers for a March with one delivered shipment worth 100,000. */
export function buildCommissionCommands({
  state = 'Closed',
  policies = [POLICY],
  payouts = [],
  nextMonthToLock = month,
} = {}) {
  const shipments = [buildShipment({ deliveredAt: '2025-03-20' })];
  const lines = buildMonthLines({
    month,
    shipments,
    policies,
    adjustmentLines: [],
    previousLines: [],
  });
  const summary = {
    month,
    state,
    totals: calculateTotals(lines),
    traders: summarizeTraders(lines, policies, payouts, () => TRADER.name),
  };
  const reportLines = lines.map((line) => ({
    ...line,
    id: getLineId(line),
    traderName: TRADER.name,
    needsPolicy: needsPolicy(line, policies),
    invoice: { number: 'INV-0001', status: 'Partial' },
  }));
  return {
    getCommissionOverview: jest.fn(() => ({ ...summary, nextMonthToLock, checksum: 'checksum-1' })),
    listCommissionReports: () => [{ ...summary, lines: reportLines }],
  };
}

export function getPerformanceReport() {
  const records = { contracts: [CONTRACT], leads: [], tasks: [], receivables: [] };
  const traders = compareWithPreviousMonth(rankTraders([TRADER], records, DEFAULT_WEIGHTS), []);
  return { month, calculatedAt: Date.now(), weights: DEFAULT_WEIGHTS, rankedCount: 3, traders };
}
