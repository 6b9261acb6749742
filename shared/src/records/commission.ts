import type { Decimal, IsoDate, IsoMonth } from '../values';
import type { RecordBase } from './base';

export interface CommissionPolicy extends RecordBase {
  traderId: string;
  ratePercent: Decimal;
  effectiveFrom: IsoDate;
}

/** Marks `month` as locked. Every member can read it, so it holds no amounts. */
export interface CommissionMonth extends RecordBase {
  month: IsoMonth;
}

export interface CommissionLine extends RecordBase {
  traderId: string;
  month: IsoMonth;
  shipmentId: string;
  amountBase: Decimal;
  status: 'Credited' | 'CarriedForward';
}

export interface CommissionPayout extends RecordBase {
  traderId: string;
  month: IsoMonth;
  amountBase: Decimal;
}

export interface ScoreWeights extends RecordBase {
  wonValue: number;
  conversion: number;
  tasksOnTime: number;
  collections: number;
}
