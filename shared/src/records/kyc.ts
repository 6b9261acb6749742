import type { Instant } from '../values';

export type KycStatus = 'NotStarted' | 'Sent' | 'Submitted' | 'Approved' | 'Rejected';

/** The server-only fields of a customer. Submitted data is in a private document. */
export interface KycState {
  kycStatus: KycStatus;
  kycLinkExpiresAt?: Instant | null;
  kycRejectionReason?: string;
  /** The time of the latest submission. A review names it, so it cannot decide a later one. */
  kycSubmittedAt?: Instant;
  kycReviewedAt?: Instant;
  kycReviewerId?: string;
}

export interface KycDetails {
  registrationNumber: string;
  taxId: string;
  address: string;
  bankName: string;
}

export interface KycDocument {
  id: string;
  url: string;
  fileName: string;
  mimeType: string;
  byteCount: number;
}

/** What a customer enters on the portal. */
export interface KycSubmission {
  details: KycDetails;
  documents: KycDocument[];
}
