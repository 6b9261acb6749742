import { HOUR_MS } from '@tonnebook/shared/dates';
import type { Member } from '@tonnebook/shared/records/team';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { listEmails } from '../../../dev/fixtures/inbox';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { readEmailedUrl } from '../../../dev/fixtures/team';
import { createTestTenant, generateEmailAddress } from '../../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { auth } from '../../src/services/firebase';
import { getCredentialReference } from '../../src/services/members';
import { verifySecret } from '../../src/services/secretHashing';
import { canSignIn, getOutcome } from './support';

const NEW_PASSWORD = ' çelik & 鉄 = 100% ';
let trader: Member;

beforeEach(async () => {
  ({ trader } = await createTestTenant());
});

const changePassword = (currentPassword = TEST_PASSWORD, newPassword = NEW_PASSWORD) =>
  callCommandWithOtp(trader, 'updateUserPassword', { currentPassword, newPassword });
const requestReset = (email = trader.email, now?: number) =>
  callCommand(null, 'requestPasswordReset', { email }, { now });

async function requestResetUrl() {
  await requestReset();
  return readEmailedUrl(trader.email);
}

async function submitReset(url: string, password = NEW_PASSWORD, confirmation = password) {
  return (await requestPage(url, { form: new URLSearchParams({ password, confirmation }) })).status;
}

describe.each([
  ['a password change', () => changePassword()],
  ['a password reset', async () => submitReset(await requestResetUrl())],
])('%s', (_title, replacePassword) => {
  it('updates both Firebase Auth and the stored hash', async () => {
    await replacePassword();

    const { passwordHash } = (
      await getCredentialReference(trader.tenantId, trader.id).get()
    ).data();
    expect(await verifySecret(passwordHash, NEW_PASSWORD)).toBe(true);
    expect(await canSignIn(trader.email, NEW_PASSWORD)).toBe(true);
    expect(await canSignIn(trader.email, TEST_PASSWORD)).toBe(false);
  });

  it('ends earlier sessions', async () => {
    await replacePassword();

    expect(await getOutcome(callCommand(trader, 'refreshSession', {}))).toBe('unauthenticated');
  });

  it('notifies the member', async () => {
    await replacePassword();

    expect((await listEmails(trader.email)).at(-1).subject).toMatch(/password was changed/);
  });
});

describe('updateUserPassword', () => {
  it('rejects a wrong current password', async () => {
    expect(await getOutcome(changePassword('wrong-password'))).toBe('password-incorrect');
    expect(await canSignIn(trader.email, TEST_PASSWORD)).toBe(true);
  });

  it.each(['123456789', TEST_PASSWORD])('rejects the new password %s', async (newPassword) => {
    expect(await getOutcome(changePassword(TEST_PASSWORD, newPassword))).toBe('invalid-input');
  });

  it('revokes an unused reset link', async () => {
    const url = await requestResetUrl();

    await changePassword();

    expect(await submitReset(url)).toBe(410);
  });
});

describe('requestPasswordReset', () => {
  it('answers an unknown address like a known one, and sends it nothing', async () => {
    const unknownEmail = generateEmailAddress('unknown');

    expect(await requestReset(unknownEmail)).toEqual(await requestReset());
    expect(await listEmails(unknownEmail)).toEqual([]);
  });

  it('sends nothing to a deactivated member', async () => {
    await patchRecord(trader, 'members', trader.id, { active: false });

    await requestReset();

    expect(await listEmails(trader.email)).toEqual([]);
  });

  it('sends three links an hour, and the last stays valid', async () => {
    for (let index = 0; index < 5; index++) await requestReset();

    expect(await listEmails(trader.email)).toHaveLength(3);
    expect(await submitReset(await readEmailedUrl(trader.email))).toBe(200);
  });

  it('sends again after an hour', async () => {
    for (let index = 0; index < 3; index++) await requestReset();

    await requestReset(trader.email, Date.now() + HOUR_MS);

    expect(await listEmails(trader.email)).toHaveLength(4);
  });
});

describe('a reset link', () => {
  it('works once, also when it is submitted twice at the same moment', async () => {
    const url = await requestResetUrl();

    const statuses = await Promise.all([submitReset(url), submitReset(url)]);

    expect(statuses.sort()).toEqual([200, 410]);
  });

  it('expires after an hour', async () => {
    const url = await requestResetUrl();

    expect((await requestPage(url, { now: Date.now() + HOUR_MS })).status).toBe(410);
  });

  it.each([
    ['a short password', '123456789', '123456789'],
    ['a differing confirmation', NEW_PASSWORD, 'another-password'],
  ])('rejects %s and stays usable', async (_title, password, confirmation) => {
    const url = await requestResetUrl();

    expect(await submitReset(url, password, confirmation)).toBe(400);
    expect(await submitReset(url)).toBe(200);
  });

  it('recovers an account whose Auth email was changed', async () => {
    await auth.updateUser(trader.id, { email: generateEmailAddress('changed') });

    await submitReset(await requestResetUrl());

    expect(await canSignIn(trader.email, NEW_PASSWORD)).toBe(true);
  });
});
