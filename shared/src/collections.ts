import type { AuditEntry } from './records/audit';
import type { CreditNote, Payment, Receivable } from './records/billing';
import type {
  CommissionLine,
  CommissionMonth,
  CommissionPayout,
  CommissionPolicy,
  ScoreWeights,
} from './records/commission';
import type { Contract } from './records/contract';
import type { Activity, CompanyGrade, Customer, Lead, Note, Task } from './records/crm';
import type { EmailLog, UserNotification } from './records/messaging';
import type { MaterialOffer } from './records/offer';
import type { ExchangeRate, PriceEntry, PriceQuote } from './records/price';
import type { Quotation } from './records/quotation';
import type { Shipment } from './records/shipment';
import type { Invitation, Member, Tenant } from './records/team';

/** The collections that clients can read. `firestore.rules` states who reads each. */
export interface RecordTypes {
  tenants: Tenant;
  members: Member;
  invitations: Invitation;
  leads: Lead;
  customers: Customer;
  notes: Note;
  tasks: Task;
  grades: CompanyGrade;
  offers: MaterialOffer;
  priceQuotes: PriceQuote;
  priceEntries: PriceEntry;
  exchangeRates: ExchangeRate;
  quotations: Quotation;
  contracts: Contract;
  shipments: Shipment;
  receivables: Receivable;
  payments: Payment;
  creditNotes: CreditNote;
  commissionPolicies: CommissionPolicy;
  commissionMonths: CommissionMonth;
  commissionLines: CommissionLine;
  commissionPayouts: CommissionPayout;
  scoreWeights: ScoreWeights;
  activities: Activity;
  auditEntries: AuditEntry;
  emailLogs: EmailLog;
  notifications: UserNotification;
}

export type CollectionName = keyof RecordTypes;

/** The field that names the owning member, for collections in which Traders read only their own. */
export const OWNER_FIELDS: { [Name in CollectionName]?: keyof RecordTypes[Name] & string } = {
  leads: 'ownerId',
  customers: 'ownerId',
  notes: 'ownerId',
  activities: 'ownerId',
  offers: 'ownerId',
  tasks: 'assigneeId',
  quotations: 'traderId',
  contracts: 'traderId',
  shipments: 'traderId',
  receivables: 'traderId',
  payments: 'traderId',
  creditNotes: 'traderId',
  commissionPolicies: 'traderId',
  commissionLines: 'traderId',
  commissionPayouts: 'traderId',
  emailLogs: 'senderId',
};

const LOG_COLLECTIONS: readonly CollectionName[] = [
  'activities',
  'auditEntries',
  'emailLogs',
  'notifications',
];

/** Logs are one level deeper than business records, where the audit trigger does not match. */
export function getCollectionPath(tenantId: string, collection: CollectionName): string {
  if (collection === 'tenants') return 'tenants';
  if (LOG_COLLECTIONS.includes(collection)) return `tenants/${tenantId}/system/logs/${collection}`;
  return `tenants/${tenantId}/${collection}`;
}

/** The receipt of a write. Its existence makes a replay of `operationId` a no-op. */
export function getReceiptPath(tenantId: string, userId: string, operationId: string): string {
  return `tenants/${tenantId}/members/${userId}/receipts/${operationId}`;
}
