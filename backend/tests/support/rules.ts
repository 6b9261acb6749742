import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Member } from '@tonnebook/shared/records/team';
import { increment, serverTimestamp, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

let environment: RulesTestEnvironment;

/** Loads `firestore.rules` into the test file's project. Call it once, at the top of the file. */
export function setUpRules() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { rules: readFileSync('backend/firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());
}

/** Returns a client whose token was issued for `member` as given; `null` is signed out. */
export function getClientFirestore(member: Member | null) {
  if (!member) return environment.unauthenticatedContext().firestore();
  const { id, tenantId, role, sessionsValidAfter } = member;
  return environment
    .authenticatedContext(id, { tenantId, role, auth_time: sessionsValidAfter })
    .firestore();
}

export function buildUpdateMetadata(author: Member) {
  return { updatedAt: serverTimestamp(), updatedBy: author.id, version: increment(1) };
}

export function buildCreateMetadata(author: Member) {
  return {
    ...buildUpdateMetadata(author),
    tenantId: author.tenantId,
    createdAt: serverTimestamp(),
    version: 1,
  };
}
