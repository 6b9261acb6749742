import type { Role } from '../roles';
import type { CurrencyCode, Instant } from '../values';
import type { RecordBase } from './base';
import type { BankDetails, Branding } from './branding';

export interface Tenant extends RecordBase {
  name: string;
  baseCurrency: CurrencyCode;
  /** Set by the first contract. */
  isBaseCurrencyLocked: boolean;
  timeZone: string;
  logoUrl: string | null;
  branding: Branding;
  bankDetails: BankDetails | null;
  /** The public gallery's path segment; `null` until the server assigns it. */
  gallerySlug: string | null;
  /** When the deletion job removes the company. While set, members and public pages are disabled. */
  deletionDueAt: Instant | null;
}

/** A user of one company. The document id is the Firebase Auth uid. */
export interface Member extends RecordBase {
  name: string;
  email: string;
  role: Role;
  active: boolean;
  isEmailVerified: boolean;
  /** Epoch seconds. A token whose `auth_time` is earlier is rejected. */
  sessionsValidAfter: number;
  passwordChangedAt?: Instant;
  /** Set when the user deletes their account, which also clears `active` and `email`. */
  deletedAt?: Instant;
}

export interface Invitation extends RecordBase {
  email: string;
  role: Role;
  /** The Admin who sent the current code. */
  inviterId: string;
  status: 'Pending' | 'Accepted' | 'Revoked';
  expiresAt: Instant;
}
