import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { recordIndexUsage } from '../../../dev/indexes/indexUsage';
import { buildBackendEnvironment } from '../../../dev/stack/environment';
import { retryExpiredTransactions } from './transactionRetries';

// Each test file has its own project, so jobs see only that file's data and no trigger fires.
const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
Object.assign(process.env, buildBackendEnvironment(projectId));
retryExpiredTransactions();

afterAll(async () => {
  await recordIndexUsage(projectId);
  const emulatorUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  await fetch(`${emulatorUrl}/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
});
