import type { Grade } from '../reference/grades';
import type { CountryCode, Instant } from '../values';
import type { RecordBase, Searchable } from './base';
import type { KycState } from './kyc';

export const OPEN_LEAD_STATUSES = ['New', 'Contacted', 'Qualified', 'Quoted'] as const;
export const LEAD_STATUSES = [...OPEN_LEAD_STATUSES, 'Won', 'Lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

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
  /** `buildSearchKey(company)` */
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
  linkedType: 'Lead' | 'Customer';
  linkedId: string;
  text: string;
}

/** A server-written event on the timeline of a lead or customer. */
export interface Activity extends RecordBase {
  ownerId: string;
  linkedId: string;
}

export interface Task extends RecordBase {
  assigneeId: string;
  linkedType: 'Lead' | 'Customer' | 'Contract' | null;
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
