import type { Grade } from '../reference/grades';
import type { CountryCode, Instant } from '../values';
import type { RecordBase, Searchable } from './base';
import type { KycState } from './kyc';
import type { EmailLog } from './messaging';
import type { QuotationStatus } from './quotation';

export const OPEN_LEAD_STATUSES = ['New', 'Contacted', 'Qualified', 'Quoted'] as const;
export const LEAD_STATUSES = [...OPEN_LEAD_STATUSES, 'Won', 'Lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const LINKED_TYPES = ['Lead', 'Customer', 'Contract'] as const;
export type LinkedType = (typeof LINKED_TYPES)[number];
export type BuyerType = Exclude<LinkedType, 'Contract'>;

export const LINKED_COLLECTIONS = {
  Lead: 'leads',
  Customer: 'customers',
  Contract: 'contracts',
} as const;

/** Optional text is the empty string when it is not set. */
export interface ContactFields {
  company: string;
  contactName: string;
  email: string;
  phone: string;
  country: CountryCode;
}

export interface Lead extends RecordBase, ContactFields, Searchable {
  ownerId: string;
  grades: string[];
  notes: string;
  status: LeadStatus;
  lostReason: string;
  closedAt: Instant | null;
  /** Server-only: set when the lead is converted. */
  customerId: string | null;
  /** `buildCompanyKey(company)`, which likely duplicates share. */
  searchKey: string;
}

export interface Customer extends RecordBase, ContactFields, KycState, Searchable {
  ownerId: string;
  leadId: string | null;
  address: string;
  searchKey: string;
}

export interface Note extends RecordBase {
  ownerId: string;
  authorId: string;
  linkedType: BuyerType;
  linkedId: string;
  text: string;
}

export type ActivityEvent =
  | { kind: 'status'; status: LeadStatus; lostReason: string }
  | { kind: 'converted' }
  | { kind: 'reassigned'; ownerId: string }
  | { kind: 'email'; status: EmailLog['status']; subject: string }
  | { kind: 'quotation'; status: QuotationStatus; quotationId: string; number: string }
  | { kind: 'task'; title: string };

/** A server-written event on the timeline of a lead or customer. */
export interface Activity extends RecordBase {
  /** The owner of the lead or customer. */
  ownerId: string;
  linkedId: string;
  actorId: string;
  event: ActivityEvent;
}

export interface Task extends RecordBase {
  assigneeId: string;
  linkedType: LinkedType | null;
  linkedId: string | null;
  /** The linked record's company or number. */
  linkedLabel: string;
  title: string;
  dueAt: Instant;
  done: boolean;
  completedAt: Instant | null;
  /** True from the write that sets `dueAt` until the reminder job has handled that due time. */
  isReminderPending: boolean;
}

/** A company's own grade, or its override of the standard grade with the same `code`. */
export interface CompanyGrade extends RecordBase, Grade {
  isArchived: boolean;
}
