import type { CurrencyCode, Decimal, IsoDate, IsoMonth } from '../values';
import type { RecordBase } from './base';

export interface PolicyTerms {
  ratePercent: Decimal;
  effectiveFrom: IsoDate;
}

export interface CommissionPolicy extends RecordBase, PolicyTerms {
  traderId: string;
}

/** Marks `month` as locked. Every member can read it, so it holds no amounts. The id is `month`. */
export interface CommissionMonth extends RecordBase {
  month: IsoMonth;
}

/** The inputs and the result of one shipment's commission. */
export interface CommissionCalculation {
  contractNumber: string;
  contractDate: IsoDate;
  sequenceNumber: number;
  customerName: string;
  deliveredAt: IsoDate | null;
  currency: CurrencyCode;
  value: Decimal;
  creditNoteTotal: Decimal;
  fxToBase: Decimal;
  /** `null` when no policy was effective on `contractDate`; `commission` is then 0. */
  policy: PolicyTerms | null;
  commission: Decimal;
}

export type AdjustmentCause =
  | 'claim'
  | 'policyChanged'
  | 'valueChanged'
  | 'deliveryBackdated'
  | 'deliveryPostponed'
  | 'deliveryUndone';

interface CommissionAdjustment {
  causes: AdjustmentCause[];
  /** The sum of the shipment's credited lines and adjustments in locked months. */
  lockedAmountBase: Decimal;
}

/**
 * A trader's negative total is cancelled by a positive `ClosingDeficit` line and reappears in the
 * next month as a negative `OpeningDeficit` line.
 */
export type CommissionLineStatus =
  'OpeningDeficit' | 'Credited' | 'Adjustment' | 'ClosingDeficit' | 'CarriedForward';

export interface CommissionLineFields {
  traderId: string;
  month: IsoMonth;
  status: CommissionLineStatus;
  amountBase: Decimal;
  /** `shipmentId` and `calculation` are `null` on a deficit line. */
  shipmentId: string | null;
  calculation: CommissionCalculation | null;
  adjustment: CommissionAdjustment | null;
}

/** Stored when its month is locked. The lines of other months are calculated on request. */
export interface CommissionLine extends RecordBase, CommissionLineFields {}

export interface CommissionPayout extends RecordBase {
  traderId: string;
  month: IsoMonth;
  amountBase: Decimal;
  date: IsoDate;
  reference: string;
}

/** The id of a company's only `ScoreWeights` document. */
export const SCORE_WEIGHTS_ID = 'current';

export interface ScoreWeights extends RecordBase {
  wonValue: number;
  conversion: number;
  tasksOnTime: number;
  collections: number;
}
