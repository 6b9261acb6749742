import type { Instant } from '../values';
import type { RecordBase, RecordLink } from './base';

export interface EmailLog extends RecordBase {
  senderId: string;
  to: string;
  subject: string;
  relatedCollection: RecordLink['collection'] | null;
  relatedId: string | null;
  status: 'Queued' | 'Sent' | 'Failed';
  sentAt: Instant | null;
  providerId: string | null;
}

export interface UserNotification extends RecordBase {
  recipientId: string;
  title: string;
  body: string;
  link: RecordLink | null;
  isRead: boolean;
}
