import type { Instant } from '../values';
import type { RecordBase, RecordLink } from './base';

export const EMAIL_STATUSES = ['Sent', 'Failed', 'Queued'] as const;
export type EmailStatus = (typeof EMAIL_STATUSES)[number];

/** A network error, an SMTP 4xx reply, a 5xx reply to the recipient, or any other 5xx reply. */
export type EmailFailure = 'unreachable' | 'deferred' | 'addressRejected' | 'messageRejected';

export interface EmailLog extends RecordBase {
  senderId: string;
  to: string;
  subject: string;
  /** `null` when the body holds a code or link token. */
  body: string | null;
  attachmentNames: string[];
  relatedCollection: RecordLink['collection'] | null;
  relatedId: string | null;
  /** Queued while an attempt is in progress. */
  status: EmailStatus;
  sentAt: Instant | null;
  providerId: string | null;
  failure: EmailFailure | null;
  attemptCount: number;
  /** When Queued, the expiry of the attempt's lease. When Failed, the next automatic retry. */
  nextAttemptAt: Instant | null;
  /** When the stored message is deleted. While it is `null`, the email cannot be retried. */
  retryExpiresAt: Instant | null;
}

export type NotificationLink = RecordLink | { collection: 'emailLogs'; id: string };

export interface UserNotification extends RecordBase {
  recipientId: string;
  title: string;
  body: string;
  link: NotificationLink | null;
  isRead: boolean;
}
