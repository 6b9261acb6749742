import type { Instant } from '@tonnebook/shared/values';
import { readPushReceipts, type PushTicket } from '../services/notifications/expoPush';
import { decodeSnapshot } from '../services/references';
import { buildDueQuery } from './dueDocuments';

/** The most that the Expo SDK puts in one request. The next run takes the rest. */
const MAX_TICKETS_PER_RUN = 300;

/** Drops the tokens that Apple or Google report as no longer registered. */
export async function checkPushReceipts(now: Instant): Promise<void> {
  const { docs } = await buildDueQuery('pushTickets', 'checkAt', now)
    .limit(MAX_TICKETS_PER_RUN)
    .get();
  if (docs.length > 0) await readPushReceipts(docs.map(decodeSnapshot<PushTicket>), now);
}
