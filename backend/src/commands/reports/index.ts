import { listCommissionReports } from '../../services/commission/reports';
import { getPerformanceReport } from '../../services/performance/report';
import { createCommissionPayout } from './createCommissionPayout';
import { createCommissionPolicy } from './createCommissionPolicy';
import { deleteCommissionPayout } from './deleteCommissionPayout';
import { deleteCommissionPolicy } from './deleteCommissionPolicy';
import { exportCommission } from './exportCommission';
import { exportPerformance } from './exportPerformance';
import { getCommissionOverview } from './getCommissionOverview';
import { lockCommissionMonth } from './lockCommissionMonth';
import { updateCommissionPolicy } from './updateCommissionPolicy';
import { updateScoreWeights } from './updateScoreWeights';

export const reportsHandlers = {
  createCommissionPayout,
  createCommissionPolicy,
  deleteCommissionPayout,
  deleteCommissionPolicy,
  exportCommission,
  exportPerformance,
  getCommissionOverview,
  getPerformanceReport,
  listCommissionReports,
  lockCommissionMonth,
  updateCommissionPolicy,
  updateScoreWeights,
};
