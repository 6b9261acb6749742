import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { listEmails } from '../../../dev/fixtures/inbox';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { inviteMember, readEmailedInvitation } from '../../../dev/fixtures/team';
import {
  createTestTenant,
  generateEmailAddress,
  type TestTenant,
} from '../../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { retryEmails } from '../../src/jobs/retryEmails';
import { auth } from '../../src/services/firebase';
import { RecordTransaction } from '../../src/services/recordTransaction';
import { addSecondAdmin, callWithToken, createAuthAccount, getOutcome } from './support';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant();
});

function buildInput(role = 'Trader') {
  return { invitationId: randomUUID(), email: generateEmailAddress('invitee'), role };
}

function redeemCode(token, code: string, now?: number) {
  const input = { code, userName: 'Yusuf Kaya', password: TEST_PASSWORD };
  return getOutcome(callWithToken(token, 'redeemInvitation', input, now));
}

const previewCode = (code: string) => getOutcome(callCommand(null, 'previewInvitation', { code }));

describe('inviteMember', () => {
  it('needs a one-time code for a Manager', async () => {
    const result = callCommand(tenant.admin, 'inviteMember', buildInput('Manager'));

    expect(await getOutcome(result)).toBe('otp-required');
  });

  it("rejects a member's address in any letter case", async () => {
    const result = inviteMember(tenant.admin, { email: tenant.trader.email.toUpperCase() });

    expect(await getOutcome(result)).toBe('already-member');
  });

  it('leaves the email to the retry job when the function stops after the commit', async () => {
    const input = buildInput();
    vi.spyOn(RecordTransaction.prototype, 'runSideEffects').mockResolvedValueOnce();
    await callCommand(tenant.admin, 'inviteMember', input);
    expect(await listEmails(input.email)).toEqual([]);

    await retryEmails(Date.now() + HOUR_MS);

    expect(await previewCode((await readEmailedInvitation(input.email)).code)).toBe('success');
  });

  it('rejects an address with a pending invitation', async () => {
    const { email } = await inviteMember(tenant.admin);

    expect(await getOutcome(inviteMember(tenant.admin, { email }))).toBe('already-invited');
  });

  it('stores nothing when the sender is unverified', async () => {
    await patchRecord(tenant.admin, 'members', tenant.admin.id, { isEmailVerified: false });

    expect(await getOutcome(inviteMember(tenant.admin))).toBe('email-not-verified');
    expect(await tenant.records.listRecords({ collection: 'invitations' })).toEqual([]);
  });

  it('sends one email with a working code when it is replayed', async () => {
    const input = buildInput();
    const options = { operationId: randomUUID() };

    await callCommand(tenant.admin, 'inviteMember', input, options);
    await callCommand(tenant.admin, 'inviteMember', input, options);

    expect(await listEmails(input.email)).toHaveLength(1);
    expect(await previewCode((await readEmailedInvitation(input.email)).code)).toBe('success');
  });
});

describe('redeemInvitation', () => {
  it('adds a verified member with the invited role', async () => {
    const { email, code } = await inviteMember(tenant.admin, { role: 'Manager' });
    const token = await createAuthAccount(email);

    await redeemCode(token, code.toLowerCase());

    expect(await tenant.records.getRecord('members', token.uid)).toMatchObject({
      email,
      role: 'Manager',
      isEmailVerified: true,
    });
    expect((await auth.getUser(token.uid)).customClaims).toEqual({
      tenantId: tenant.tenantId,
      role: 'Manager',
    });
  });

  it('rejects an account with another address', async () => {
    const { code } = await inviteMember(tenant.admin);

    expect(await redeemCode(await createAuthAccount(), code)).toBe('invitation-email-mismatch');
  });

  it('rejects a member of another company', async () => {
    const { id: uid, email } = (await createTestTenant()).trader;
    const { code } = await inviteMember(tenant.admin, { email });

    expect(await redeemCode({ uid, email }, code)).toBe('member-of-other-company');
  });

  it('accepts a repeat by the same account', async () => {
    const { email, code } = await inviteMember(tenant.admin);
    const token = await createAuthAccount(email);
    await redeemCode(token, code);

    expect(await redeemCode(token, code)).toBe('success');
  });

  it('rejects a used code for a second account with the same address', async () => {
    const { email, code } = await inviteMember(tenant.admin);
    await redeemCode(await createAuthAccount(email), code);

    expect(await redeemCode({ uid: randomUUID(), email }, code)).toBe('invitation-invalid');
  });

  it('rejects a code after seven days', async () => {
    const { email, code } = await inviteMember(tenant.admin);

    const outcome = await redeemCode(await createAuthAccount(email), code, Date.now() + 7 * DAY_MS);

    expect(outcome).toBe('invitation-expired');
  });
});

describe('releaseInvitedAddress', () => {
  const releaseAddress = (code: string, now?: number) =>
    getOutcome(callCommand(null, 'releaseInvitedAddress', { code }, { now }));

  it('deletes an account without a company', async () => {
    const { email, code } = await inviteMember(tenant.admin);
    const { uid } = await createAuthAccount(email);

    await releaseAddress(code);

    expect(await getOutcome(auth.getUser(uid))).toBe('auth/user-not-found');
  });

  it("keeps the account of another company's member", async () => {
    const { id, email } = (await createTestTenant()).trader;
    const { code } = await inviteMember(tenant.admin, { email });

    expect(await releaseAddress(code)).toBe('member-of-other-company');
    expect(await getOutcome(auth.getUser(id))).toBe('success');
  });

  it('rejects an expired code', async () => {
    const { code } = await inviteMember(tenant.admin);

    expect(await releaseAddress(code, Date.now() + 7 * DAY_MS)).toBe('invitation-expired');
  });
});

describe('an invitation code', () => {
  it('is replaced by a resend, which also renews an expired invitation', async () => {
    const now = Date.now() - 8 * DAY_MS;
    const { invitationId, email, code } = await inviteMember(tenant.admin, { now });

    await callCommand(tenant.admin, 'resendInvitation', { invitationId });

    expect(await previewCode(code)).toBe('invitation-invalid');
    expect(await previewCode((await readEmailedInvitation(email)).code)).toBe('success');
  });

  it('stops working when it is revoked', async () => {
    const { invitationId, code } = await inviteMember(tenant.admin);

    await callCommand(tenant.admin, 'revokeInvitation', { invitationId });

    expect(await previewCode(code)).toBe('invitation-invalid');
  });

  it('stops working when the Admin who sent it is deactivated', async () => {
    const secondAdmin = await addSecondAdmin(tenant.admin);
    const { code } = await inviteMember(secondAdmin);

    await callCommandWithOtp(tenant.admin, 'deactivateMember', { memberId: secondAdmin.id });

    expect(await previewCode(code)).toBe('invitation-invalid');
  });

  it('stops working when the company is to be deleted', async () => {
    const { code } = await inviteMember(tenant.admin);

    await callCommandWithOtp(tenant.admin, 'requestCompanyDeletion', {});

    expect(await previewCode(code)).toBe('invitation-invalid');
  });
});

describe('the invitation page', () => {
  it('links into the phone app with the code', async () => {
    const { url, code } = await inviteMember(tenant.admin);

    expect((await requestPage(url)).text).toContain(`href="tonnebook://join?code=${code}"`);
  });

  it("shows markup in the inviter's name as text", async () => {
    await callCommand(tenant.admin, 'updateUserName', { name: '<b>Asha</b>' });
    const { url } = await inviteMember(tenant.admin);

    expect((await requestPage(url)).text).toContain('&#60;b&#62;Asha');
  });

  it('names no company once the invitation has expired', async () => {
    const { url } = await inviteMember(tenant.admin);

    const { status, text } = await requestPage(url, { now: Date.now() + 7 * DAY_MS });

    expect(status).toBe(410);
    expect(text).not.toContain('Gulf Metals');
  });
});
