import type { Instant } from '@tonnebook/shared/values';
import * as logger from 'firebase-functions/logger';
import { checkPushReceipts } from './checkPushReceipts';
import { deleteDueCompanies } from './deleteDueCompanies';
import { deliverPendingPushes } from './deliverPendingPushes';
import { expireQuotations } from './expireQuotations';
import { markOverdueReceivables } from './markOverdueReceivables';
import { removeUnusedMedia } from './removeUnusedMedia';
import { retryEmails } from './retryEmails';
import { sendTaskReminders } from './sendTaskReminders';

/**
 * A job finds its due work with collection-group queries, so an idle run costs the same for any
 * number of companies. Runs can overlap or stop halfway, so every job is idempotent.
 */
type Job = (now: Instant) => Promise<void>;

export const PUSH_JOBS = { deliverPendingPushes, sendTaskReminders };

/** A run of these can take minutes, as when it deletes a company or the SMTP server is down. */
export const MAINTENANCE_JOBS = {
  checkPushReceipts,
  deleteDueCompanies,
  expireQuotations,
  markOverdueReceivables,
  removeUnusedMedia,
  retryEmails,
};

/** A failing job is logged and does not stop the others. */
export async function runJobs(
  now: Instant,
  jobs: Record<string, Job> = { ...PUSH_JOBS, ...MAINTENANCE_JOBS },
): Promise<void> {
  await Promise.all(
    Object.entries(jobs).map(([jobName, runJob]) =>
      runJob(now).catch((error: unknown) => logger.error(`Job ${jobName} failed`, error)),
    ),
  );
}
