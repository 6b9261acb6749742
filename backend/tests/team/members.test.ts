import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp, requestOtpCode } from '../../../dev/fixtures/commands';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { inviteMember } from '../../../dev/fixtures/team';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { auth } from '../../src/services/firebase';
import { getCredentialReference, getMembershipReference } from '../../src/services/members';
import { getClientFirestore, setUpRules } from '../support/rules';
import { addSecondAdmin, getOutcome } from './support';

setUpRules();

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant();
});

const renameMember = (member) => getOutcome(callCommand(member, 'updateUserName', { name: 'Sam' }));
const readLead = (member, lead) =>
  getClientFirestore(member).doc(`tenants/${lead.tenantId}/leads/${lead.id}`).get();
const callOnTrader = (name) =>
  callCommandWithOtp(tenant.admin, name, { memberId: tenant.trader.id });

describe('the last active Admin', () => {
  it.each([
    ['changeMemberRole', ({ id }) => ({ memberId: id, role: 'Manager' })],
    ['deactivateMember', ({ id }) => ({ memberId: id })],
    ['deleteAccount', () => ({})],
  ])('is protected from %s, even beside a deactivated Admin', async (name, buildInput) => {
    const { admin, manager } = tenant;
    await patchRecord(admin, 'members', manager.id, { role: 'Admin', active: false });

    expect(await getOutcome(callCommandWithOtp(admin, name, buildInput(admin)))).toBe('last-admin');
  });

  it('remains when two Admins step down at the same moment', async () => {
    const admins = [tenant.admin, await addSecondAdmin(tenant.admin)];
    const requests = await Promise.all(
      admins.map(async (admin) => {
        const input = { memberId: admin.id, role: 'Trader' };
        const otpCode = await requestOtpCode(admin, 'changeMemberRole', input);
        return () => getOutcome(callCommand(admin, 'changeMemberRole', input, { otpCode }));
      }),
    );

    const outcomes = await Promise.all(requests.map((sendRequest) => sendRequest()));

    expect(outcomes.sort()).toEqual(['last-admin', 'success']);
  });
});

describe('changeMemberRole', () => {
  const demoteManager = () =>
    callCommandWithOtp(tenant.admin, 'changeMemberRole', {
      memberId: tenant.manager.id,
      role: 'Trader',
    });

  it('updates the claims', async () => {
    await demoteManager();

    expect((await auth.getUser(tenant.manager.id)).customClaims).toMatchObject({ role: 'Trader' });
  });

  it('makes both rules and commands reject a token with the previous role', async () => {
    const lead = await insertLead(tenant.trader);
    await assertSucceeds(readLead(tenant.manager, lead));

    await demoteManager();

    await assertFails(readLead(tenant.manager, lead));
    expect(await renameMember(tenant.manager)).toBe('unauthenticated');
  });
});

describe('deactivateMember', () => {
  it('makes both rules and commands reject a still-valid token', async () => {
    const lead = await insertLead(tenant.trader);
    await assertSucceeds(readLead(tenant.trader, lead));

    await callOnTrader('deactivateMember');

    await assertFails(readLead(tenant.trader, lead));
    expect(await renameMember(tenant.trader)).toBe('account-disabled');
  });
});

describe('reactivateMember', () => {
  it('admits a new sign-in and not a token from before the deactivation', async () => {
    await callOnTrader('deactivateMember');

    await callOnTrader('reactivateMember');

    expect(await renameMember(tenant.trader)).toBe('unauthenticated');
    expect(await renameMember(await tenant.records.getRecord('members', tenant.trader.id))).toBe(
      'success',
    );
  });

  it('rejects a member who deleted their account', async () => {
    await callCommandWithOtp(tenant.trader, 'deleteAccount', {});

    expect(await getOutcome(callOnTrader('reactivateMember'))).toBe('account-deleted');
  });
});

describe('deleteAccount', () => {
  it('removes the Auth account, the password hash and the lookup entry', async () => {
    const { id, tenantId } = tenant.trader;

    await callCommandWithOtp(tenant.trader, 'deleteAccount', {});

    expect(await getOutcome(auth.getUser(id))).toBe('auth/user-not-found');
    expect((await getCredentialReference(tenantId, id).get()).exists).toBe(false);
    expect((await getMembershipReference(id).get()).exists).toBe(false);
  });

  it("keeps the user's records and name in the company's books", async () => {
    const lead = await insertLead(tenant.trader);

    await callCommandWithOtp(tenant.trader, 'deleteAccount', {});

    const { ownerId } = await tenant.records.getRecord('leads', lead.id);
    expect(await tenant.records.getRecord('members', ownerId)).toMatchObject({
      name: 'Omar Haddad',
      email: '',
      active: false,
    });
  });

  it('frees the address for a new invitation', async () => {
    await callCommandWithOtp(tenant.trader, 'deleteAccount', {});

    const result = inviteMember(tenant.admin, { email: tenant.trader.email });

    expect(await getOutcome(result)).toBe('success');
  });
});
