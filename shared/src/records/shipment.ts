import type { CurrencyCode, Decimal, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';

export const SHIPMENT_STATUSES = ['Planned', 'Loaded', 'Shipped', 'Delivered'] as const;
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

export interface ShipmentLine {
  /** The index into the contract's `lines`. */
  lineIndex: number;
  grade: string;
  tonnes: Decimal;
  unitPrice: Decimal;
}

export interface ContainerRow {
  /** An ISO 6346 number, such as `CSQU3054383`. */
  number: string;
  /** Text, so that leading zeros are kept. */
  seal: string;
  /** The index of the contract line whose grade the container holds. */
  lineIndex: number;
  grossKg: Decimal;
  tareKg: Decimal;
}

/** Repeats the frozen fields of its contract, so that lists and reports need no join. */
export interface Shipment extends RecordBase, Searchable {
  contractId: string;
  contractNumber: string;
  contractDate: IsoDate;
  traderId: string;
  customerId: string;
  customerName: string;
  currency: CurrencyCode;
  fxToBase: Decimal;
  /** 1 for the contract's first shipment. */
  sequenceNumber: number;
  /** Only the contract lines of which the shipment carries more than 0 t. */
  lines: ShipmentLine[];
  tonnes: Decimal;
  /** Σ tonnes × unit price, in `currency`. */
  value: Decimal;
  /** The sum of the credit notes against this shipment, in `currency`. */
  creditNoteTotal: Decimal;
  containers: number;
  containerRows: ContainerRow[];
  vessel: string;
  blNumber: string;
  etd: IsoDate | null;
  eta: IsoDate | null;
  /** Orders expected arrivals by `eta`, undated ones last. `null` once no arrival is expected. */
  arrivalSortKey: IsoDate | null;
  status: ShipmentStatus;
  loadedAt: IsoDate | null;
  shippedAt: IsoDate | null;
  deliveredAt: IsoDate | null;
  /** True once the contract is cancelled or closed short. */
  isContractClosed: boolean;
  /** The invoice raised at Shipped. */
  receivableId: string | null;
  /** Stays true after a step back, because a void invoice or a locked month can refer to it. */
  hasBeenInvoiced: boolean;
}
