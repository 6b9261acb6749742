import { randomUUID } from 'node:crypto';
import { addCompanyMember } from '../../../dev/fixtures/accounts';
import { generateEmailAddress } from '../../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { dispatchCommand } from '../../src/commands/dispatch';
import { auth, firestore } from '../../src/services/firebase';

/** Returns the token of a new Auth account that has no company. */
export async function createAuthAccount(email = generateEmailAddress('user')) {
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  return { uid, email, auth_time: 0 };
}

export function callWithToken(token, name: string, input: object, now = Date.now()) {
  return dispatchCommand({ name, input, operationId: randomUUID() }, token, now);
}

export function addSecondAdmin(admin) {
  const email = generateEmailAddress('second-admin');
  return addCompanyMember(admin, { name: 'Lina Farouk', email, role: 'Admin' });
}

/** Resolves with `success`, or with the code of the rejection. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'success',
    (error) => error.code,
  );
}

export async function canSignIn(email: string, password: string) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword`,
    {
      method: 'POST',
      // The emulator's documented admin header, which lets a request select its project.
      headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
      body: JSON.stringify({ email, password, targetProjectId: process.env.GCLOUD_PROJECT }),
    },
  );
  return response.ok;
}

/** Returns `path json` for every document of the test file's project. */
export async function listAllDocuments(parent = firestore): Promise<string[]> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const documents = await Promise.all(
    references.flat().map(async (reference) => {
      const snapshot = await reference.get();
      const descendants = await listAllDocuments(reference);
      return snapshot.exists
        ? [`${reference.path} ${JSON.stringify(snapshot.data())}`, ...descendants]
        : descendants;
    }),
  );
  return documents.flat();
}

export async function findDocumentsContaining(text: string) {
  return (await listAllDocuments()).filter((document) => document.includes(text));
}
