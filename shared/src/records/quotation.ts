import type { Metal } from '../reference/metals';
import type { CurrencyCode, Decimal, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';
import type { DatedRate } from './price';

/** The formula of an LME-linked line, with the price and rate that it was calculated from. */
export interface LmePricing {
  metal: Metal;
  percent: Decimal;
  /** USD per tonne; negative for a discount. */
  premiumUsd: Decimal;
  lmePrice: Decimal;
  priceDate: IsoDate;
  /** `null` when the document's currency is USD. */
  exchangeRate: DatedRate | null;
}

export interface QuoteLine {
  grade: string;
  tonnes: Decimal;
  unitPrice: Decimal;
  total: Decimal;
  lme: LmePricing | null;
}

export type QuotationStatus = 'Draft' | 'Sent' | 'Accepted' | 'Expired';

export interface Quotation extends RecordBase, Searchable {
  number: string;
  traderId: string;
  leadId: string | null;
  customerId: string | null;
  buyerName: string;
  currency: CurrencyCode;
  lines: QuoteLine[];
  total: Decimal;
  incoterm: string;
  port: string;
  validUntil: IsoDate;
  status: QuotationStatus;
  contractId: string | null;
}
