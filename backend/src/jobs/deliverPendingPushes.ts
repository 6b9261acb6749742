import type { Instant } from '@tonnebook/shared/values';
import { deliverPush, type PushOutboxEntry } from '../services/notifications/pushOutbox';
import { buildDueQuery, processDocuments } from './dueDocuments';

const PAGE_SIZE = 50;

export function deliverPendingPushes(now: Instant): Promise<void> {
  return processDocuments<PushOutboxEntry>(
    buildDueQuery('pushOutbox', 'nextAttemptAt', now),
    PAGE_SIZE,
    (entry) => deliverPush(entry, now),
  );
}
