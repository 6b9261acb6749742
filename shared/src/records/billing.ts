import type { CurrencyCode, Decimal, Instant, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';
import type { ShipmentLine } from './shipment';

export type ReceivableStatus = 'Open' | 'Partial' | 'Paid' | 'Overdue' | 'Void';

/** The statuses of receivables with a balance greater than 0. */
export const UNPAID_RECEIVABLE_STATUSES: readonly ReceivableStatus[] = [
  'Open',
  'Partial',
  'Overdue',
];

export interface Receivable extends RecordBase, Searchable {
  kind: 'Proforma' | 'Invoice' | 'Manual';
  number: string;
  contractId: string;
  contractNumber: string;
  shipmentId: string | null;
  /** The `sequenceNumber` of the invoiced shipment. */
  shipmentNumber: number | null;
  traderId: string;
  customerId: string;
  customerName: string;
  currency: CurrencyCode;
  fxToBase: Decimal;
  issueDate: IsoDate;
  dueDate: IsoDate;
  /** What a Manual receivable is for. */
  description: string;
  /** The shipment's lines when an Invoice was raised. */
  lines: ShipmentLine[];
  /** The contract's advance percentage. */
  advancePercent: Decimal;
  advanceDeduction: Decimal;
  /** The amount due, after any advance deduction. */
  amount: Decimal;
  /** Payments received plus their bank charges. */
  paid: Decimal;
  /** Credit notes and customer credit applied. */
  credited: Decimal;
  /** `amount` − `paid` − `credited`, or 0 when Void. */
  balance: Decimal;
  balanceCents: number;
  /** A job stores Overdue. `getReceivableStatus` gives the exact status on a given day. */
  status: ReceivableStatus;
  voidDate: IsoDate | null;
  /** When the overdue job examines this receivable. `null` after it has, and without a balance. */
  overdueCheckAt: Instant | null;
}

export interface Payment extends RecordBase {
  receivableId: string;
  /** The number of the receivable. */
  number: string;
  contractId: string;
  traderId: string;
  customerId: string;
  currency: CurrencyCode;
  amount: Decimal;
  bankCharge: Decimal;
  date: IsoDate;
  reference: string;
}

/** The part of a credit note that reduces the balance of one receivable. */
export interface CreditAllocation {
  receivableId: string;
  receivableNumber: string;
  amount: Decimal;
}

export interface CreditNote extends RecordBase {
  kind: 'Claim' | 'UnusedAdvance';
  number: string;
  contractId: string;
  /** `null` for an unused advance. */
  shipmentId: string | null;
  /** The invoice or proforma that the note is issued against. */
  receivableId: string;
  receivableNumber: string;
  traderId: string;
  customerId: string;
  currency: CurrencyCode;
  amount: Decimal;
  date: IsoDate;
  reason: string;
  /** At most one entry per receivable. */
  allocations: CreditAllocation[];
  /** `amount` minus the allocations: the customer's credit. */
  unappliedAmount: Decimal;
  hasUnappliedAmount: boolean;
}
