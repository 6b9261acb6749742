import { randomUUID } from 'node:crypto';
import { reportsCommands } from '@tonnebook/shared/commands/reports';
import { getPayoutId } from '@tonnebook/shared/commission/months';
import { DEFAULT_WEIGHTS } from '@tonnebook/shared/performance/weights';
import type { Role } from '@tonnebook/shared/roles';
import { callCommand } from '../../../dev/fixtures/commands';
import { createPolicy, lockMonth } from '../../../dev/fixtures/commission';
import { createDeal } from '../reports/scenarios';
import { describeCommandAccess } from '../support/commandAccess';

const month = '2025-03';
const TERMS = { ratePercent: '1', effectiveFrom: '2025-01-01' };
const EVERY_ROLE: Role[] = ['Admin', 'Manager', 'Trader'];
const MONTH_READ = {
  allowedRoles: EVERY_ROLE,
  takesRecordId: false,
  prepareInput: () => ({ month }),
};

function buildRange({ trader }) {
  return { firstMonth: month, lastMonth: month, traderId: trader.id };
}

async function preparePolicyEdit({ admin, trader }) {
  const policy = await createPolicy(admin, { ...TERMS, traderId: trader.id });
  return { ...TERMS, policyId: policy.id, version: 1 };
}

async function preparePayout(tenant) {
  await preparePolicyEdit(tenant);
  await createDeal(tenant.trader, { deliveredAt: '2025-03-20' });
  await lockMonth(tenant.manager, month);
  return { month, traderId: tenant.trader.id, date: '2025-04-03', reference: '' };
}

describeCommandAccess(reportsCommands, {
  getCommissionOverview: MONTH_READ,
  getPerformanceReport: MONTH_READ,
  exportPerformance: MONTH_READ,
  listCommissionReports: {
    allowedRoles: EVERY_ROLE,
    takesRecordId: true,
    prepareInput: buildRange,
  },
  exportCommission: {
    allowedRoles: EVERY_ROLE,
    takesRecordId: true,
    prepareInput: (tenant) => ({ range: buildRange(tenant), format: 'csv' }),
  },
  lockCommissionMonth: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: false,
    async prepareInput({ manager, trader }) {
      await createDeal(trader);
      const { checksum } = await callCommand(manager, 'getCommissionOverview', { month });
      return { month, checksum };
    },
  },
  createCommissionPayout: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: preparePayout,
  },
  deleteCommissionPayout: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    async prepareInput(tenant) {
      await callCommand(tenant.manager, 'createCommissionPayout', await preparePayout(tenant));
      return { payoutId: getPayoutId(month, tenant.trader.id) };
    },
  },
  createCommissionPolicy: {
    allowedRoles: ['Admin'],
    takesRecordId: true,
    prepareInput: ({ trader }) => ({ ...TERMS, policyId: randomUUID(), traderId: trader.id }),
  },
  updateCommissionPolicy: {
    allowedRoles: ['Admin'],
    takesRecordId: true,
    prepareInput: preparePolicyEdit,
  },
  deleteCommissionPolicy: {
    allowedRoles: ['Admin'],
    takesRecordId: true,
    prepareInput: preparePolicyEdit,
  },
  updateScoreWeights: {
    allowedRoles: ['Admin'],
    takesRecordId: false,
    prepareInput: () => ({ weights: DEFAULT_WEIGHTS, version: 0 }),
  },
});
