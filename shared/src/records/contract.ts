import type { CurrencyCode, Decimal, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';
import type { Customer } from './crm';
import type { QuoteLine } from './quotation';

export const CONTRACT_STATUSES = ['Open', 'InShipment', 'Completed', 'Cancelled'] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];

/** The statuses of contracts that count as deals won. */
export const WON_CONTRACT_STATUSES: readonly ContractStatus[] = ['Open', 'InShipment', 'Completed'];

export interface ContractTerms {
  incoterm: string;
  loadingPort: string;
  destinationPort: string;
  shipmentWindowStart: IsoDate | null;
  shipmentWindowEnd: IsoDate | null;
  tolerancePercent: Decimal;
  advancePercent: Decimal;
  paymentDays: number;
  /** Further clauses, printed on the contract. */
  notes: string;
}

export type BuyerContact = Pick<
  Customer,
  'contactName' | 'email' | 'phone' | 'address' | 'country'
>;

export interface Contract extends RecordBase, Searchable {
  number: string;
  traderId: string;
  customerId: string;
  customerName: string;
  /** Copied at creation, for a trader who can no longer read a reassigned customer. */
  buyerContact: BuyerContact;
  quotationId: string | null;
  contractDate: IsoDate;
  currency: CurrencyCode;
  fxToBase: Decimal;
  lines: QuoteLine[];
  total: Decimal;
  baseValue: Decimal;
  baseValueCents: number;
  terms: ContractTerms;
  status: ContractStatus;
  isClosedShort: boolean;
  /** Set by the first receivable or shipment; the commercial fields cannot change afterwards. */
  isFrozen: boolean;
  /** The sum over shipments that are Shipped or Delivered. */
  shippedTonnes: Decimal;
  /** The tonnes of each line in shipments of any status, by line index. */
  allocatedTonnes: Decimal[];
  /** The `sequenceNumber` of the newest shipment, or 0. */
  lastShipmentNumber: number;
  proformaId: string | null;
  /** The amount of the proforma. */
  advanceAmount: Decimal;
  /** The part of `advanceAmount` that no invoice has deducted and no credit note has returned. */
  undeductedAdvance: Decimal;
  /** The sum of `paid` over the contract's receivables. */
  paid: Decimal;
}
