import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { handleCallableRequest } from './commands/callable';
import { MAINTENANCE_JOBS, PUSH_JOBS, runJobs } from './jobs';
import { handlePageRequest } from './pages';
import { SECRETS } from './services/settings';
import { handleAuditedWrite } from './triggers/audit';
import { handleOfferWrite } from './triggers/offerSlugs';
import { handlePushQueued } from './triggers/push';
import { handleTimelineWrite } from './triggers/timeline';

// Argon2id takes 19 MiB a call, so memory and concurrency are set together.
export const executeCommand = onCall(
  { memory: '1GiB', concurrency: 20, timeoutSeconds: 300, secrets: SECRETS },
  handleCallableRequest,
);

export const pages = onRequest(
  {
    memory: '1GiB',
    concurrency: 10,
    maxInstances: 20,
    timeoutSeconds: 120,
    invoker: 'public',
    secrets: SECRETS,
  },
  handlePageRequest,
);

export const logRecordWrite = onDocumentWritten(
  { document: 'tenants/{tenantId}/{collection}/{recordId}', retry: true },
  (event) => Promise.all([handleAuditedWrite(event), handleTimelineWrite(event)]),
);

export const logTenantWrite = onDocumentWritten(
  { document: 'tenants/{tenantId}', retry: true },
  handleAuditedWrite,
);

export const logEmailActivity = onDocumentWritten(
  { document: 'tenants/{tenantId}/system/logs/emailLogs/{recordId}', retry: true },
  handleTimelineWrite,
);

export const deliverQueuedPush = onDocumentCreated(
  'tenants/{tenantId}/system/private/pushOutbox/{notificationId}',
  handlePushQueued,
);

export const assignOfferSlugs = onDocumentWritten(
  { document: 'tenants/{tenantId}/offers/{offerId}', retry: true },
  handleOfferWrite,
);

// Cloud Scheduler starts a run only after the previous one has ended, so reminders have their own
// schedule, where no slow job delays them.
const JOB_OPTIONS = { schedule: '* * * * *', memory: '512MiB' } as const;

export const runPushJobs = onSchedule({ ...JOB_OPTIONS, timeoutSeconds: 120 }, () =>
  runJobs(Date.now(), PUSH_JOBS),
);

export const runMaintenanceJobs = onSchedule(
  { ...JOB_OPTIONS, timeoutSeconds: 540, secrets: SECRETS },
  () => runJobs(Date.now(), MAINTENANCE_JOBS),
);
