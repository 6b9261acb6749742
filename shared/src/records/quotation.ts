import type { Metal } from '../reference/metals';
import type { CurrencyCode, Decimal, Instant, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';
import type { Customer } from './crm';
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

export const QUOTATION_STATUSES = ['Draft', 'Sent', 'Accepted', 'Expired'] as const;
export type QuotationStatus = (typeof QUOTATION_STATUSES)[number];

export interface Quotation extends RecordBase, Searchable {
  number: string;
  traderId: string;
  leadId: string | null;
  customerId: string | null;
  buyerName: string;
  /** A copy that is refreshed only while the quotation is a Draft. */
  buyerContact: Pick<Customer, 'contactName' | 'email' | 'phone' | 'country' | 'address'>;
  currency: CurrencyCode;
  lines: QuoteLine[];
  total: Decimal;
  incoterm: string;
  port: string;
  advancePercent: Decimal;
  /** Days to pay from the invoice date. */
  paymentDays: number;
  notes: string;
  /** The date on which the lines were last priced. */
  issueDate: IsoDate;
  validUntil: IsoDate;
  status: QuotationStatus;
  sentAt: Instant | null;
  acceptedAt: Instant | null;
  /** The end of `validUntil` in company time; `null` once Accepted or Expired. */
  expiresAt: Instant | null;
  /** When the trader is to be told of the expiry; `null` when no notification is pending. */
  expiryNoticeAt: Instant | null;
  contractId: string | null;
}
