import type { Instant } from '../values';

export type KycStatus = 'NotStarted' | 'Sent' | 'Submitted' | 'Approved' | 'Rejected';

/** The server-only fields of a customer. Submitted data is in a private document. */
export interface KycState {
  kycStatus: KycStatus;
  kycLinkExpiresAt?: Instant | null;
  kycRejectionReason?: string;
}
