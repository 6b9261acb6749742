import type { CurrencyCode, Decimal, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';
import type { QuoteLine } from './quotation';

export type ContractStatus = 'Open' | 'InShipment' | 'Completed' | 'Cancelled';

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
}

export interface Contract extends RecordBase, Searchable {
  number: string;
  traderId: string;
  customerId: string;
  customerName: string;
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
}
