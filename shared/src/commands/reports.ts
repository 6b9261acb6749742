import * as z from 'zod';
import type { CommissionReport, CommissionSummary } from '../commission/report';
import {
  commissionRangeSchema,
  payoutDetailsSchema,
  policyTermsSchema,
} from '../commission/schemas';
import { idSchema, monthSchema, versionSchema } from '../fieldSchemas';
import type { EncodedFile } from '../files';
import type { PerformanceReport } from '../performance/scoring';
import { weightsSchema } from '../performance/weights';
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES } from '../roles';
import type { IsoMonth } from '../values';
import { declareResult, defineCommand } from './definition';

export type ReportsErrorCode =
  | 'policy-date-taken'
  | 'month-not-closed'
  | 'month-already-locked'
  | 'month-out-of-order'
  | 'month-before-first-shipment'
  | 'commission-changed'
  | 'month-not-locked'
  | 'nothing-payable'
  | 'payout-already-recorded'
  | 'payout-date-out-of-range'
  | 'weight-total-invalid';

export interface CommissionOverview extends CommissionSummary {
  /** The only month that can be locked now, once it is closed. `null` without any shipment. */
  nextMonthToLock: IsoMonth | null;
  /** Identifies the payable amounts that the caller saw. */
  checksum: string;
}

const policyOtp = { purpose: 'changePolicy' } as const;

/** Every read returns only a Trader's own figures. */
export const reportsCommands = {
  getCommissionOverview: defineCommand({
    access: ALL_ROLES,
    input: z.object({ month: monthSchema }),
    result: declareResult<CommissionOverview>(),
  }),
  /** One report, with its lines, for each month of the range. */
  listCommissionReports: defineCommand({
    access: ALL_ROLES,
    input: commissionRangeSchema,
    result: declareResult<CommissionReport[]>(),
  }),
  exportCommission: defineCommand({
    access: ALL_ROLES,
    input: z.object({ range: commissionRangeSchema, format: z.enum(['csv', 'xlsx']) }),
    result: declareResult<EncodedFile>(),
  }),
  /** Rejected if the payable amounts no longer match the overview's `checksum`. */
  lockCommissionMonth: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ month: monthSchema, checksum: z.string().max(64) }),
    result: declareResult<null>(),
  }),
  /** Records that the trader was paid the month's whole payable amount. */
  createCommissionPayout: defineCommand({
    access: MANAGER_ROLES,
    input: payoutDetailsSchema.extend({ month: monthSchema, traderId: idSchema }),
    result: declareResult<null>(),
  }),
  deleteCommissionPayout: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ payoutId: idSchema }),
    result: declareResult<null>(),
  }),
  createCommissionPolicy: defineCommand({
    access: ADMIN_ROLES,
    input: policyTermsSchema.extend({ policyId: idSchema, traderId: idSchema }),
    result: declareResult<null>(),
    otp: policyOtp,
  }),
  updateCommissionPolicy: defineCommand({
    access: ADMIN_ROLES,
    input: policyTermsSchema.extend({ policyId: idSchema, version: versionSchema }),
    result: declareResult<null>(),
    otp: policyOtp,
  }),
  deleteCommissionPolicy: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ policyId: idSchema, version: versionSchema }),
    result: declareResult<null>(),
    otp: policyOtp,
  }),
  getPerformanceReport: defineCommand({
    access: ALL_ROLES,
    input: z.object({ month: monthSchema }),
    result: declareResult<PerformanceReport>(),
  }),
  /** Returns an XLSX file. */
  exportPerformance: defineCommand({
    access: ALL_ROLES,
    input: z.object({ month: monthSchema }),
    result: declareResult<EncodedFile>(),
  }),
  /** `version` is 0 while the company uses the default weights. */
  updateScoreWeights: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ weights: weightsSchema, version: z.int().nonnegative() }),
    result: declareResult<null>(),
  }),
};
