/** Stands in for Cloud Scheduler, which the emulators lack. */
import { runJobs } from '../../backend/src/jobs';

const JOB_INTERVAL_MS = 15_000;

setInterval(() => void runJobs(Date.now()), JOB_INTERVAL_MS);
