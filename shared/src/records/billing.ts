import type { CurrencyCode, Decimal, IsoDate } from '../values';
import type { RecordBase, Searchable } from './base';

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
  shipmentId: string | null;
  traderId: string;
  customerId: string;
  customerName: string;
  currency: CurrencyCode;
  fxToBase: Decimal;
  issueDate: IsoDate;
  dueDate: IsoDate;
  /** The amount due, after any advance deduction. */
  amount: Decimal;
  /** Payments received plus their bank charges. */
  paid: Decimal;
  /** Credit notes and customer credit applied. */
  credited: Decimal;
  /** `amount` − `paid` − `credited` */
  balance: Decimal;
  balanceCents: number;
  status: ReceivableStatus;
}

export interface Payment extends RecordBase {
  receivableId: string;
  contractId: string;
  traderId: string;
  customerId: string;
  currency: CurrencyCode;
  amount: Decimal;
  bankCharge: Decimal;
  date: IsoDate;
  reference: string;
}

export interface CreditNote extends RecordBase {
  number: string;
  contractId: string;
  traderId: string;
  customerId: string;
  currency: CurrencyCode;
  amount: Decimal;
  date: IsoDate;
}
