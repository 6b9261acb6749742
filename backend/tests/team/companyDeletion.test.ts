import { assertFails } from '@firebase/rules-unit-testing';
import { DAY_MS, HOUR_MS } from '@tonnebook/shared/dates';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { listEmails } from '../../../dev/fixtures/inbox';
import { requestPage } from '../../../dev/fixtures/pages';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { readEmailedUrl } from '../../../dev/fixtures/team';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { deleteDueCompanies } from '../../src/jobs/deleteDueCompanies';
import { auth, firestore } from '../../src/services/firebase';
import { storeMedia } from '../../src/services/media/mediaFiles';
import { getClientFirestore, setUpRules } from '../support/rules';
import { addSecondAdmin, findDocumentsContaining, getOutcome } from './support';

setUpRules();

let tenant: TestTenant;

const runJobWhenDue = () => deleteDueCompanies(Date.now() + 14 * DAY_MS + HOUR_MS);
const reloadMember = ({ id }) => tenant.records.getRecord('members', id);
const findTenant = () => tenant.records.findRecord('tenants', tenant.tenantId);
const refreshSession = (member) => getOutcome(callCommand(member, 'refreshSession', {}));
const submitCancellation = async (url: string, now?: number) =>
  (await requestPage(url, { form: new URLSearchParams(), now })).status;

async function requestDeletion() {
  await callCommandWithOtp(await reloadMember(tenant.admin), 'requestCompanyDeletion', {});
  return readEmailedUrl(tenant.admin.email);
}

async function countAuthAccounts({ admin, manager, trader, colleague }: TestTenant) {
  const identifiers = [admin, manager, trader, colleague].map(({ id }) => ({ uid: id }));
  return (await auth.getUsers(identifiers)).users.length;
}

beforeEach(async () => {
  tenant = await createTestTenant();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await runJobWhenDue();
});

describe('requestCompanyDeletion', () => {
  it('makes both rules and commands reject even a new sign-in', async () => {
    await requestDeletion();

    const admin = await reloadMember(tenant.admin);
    await assertFails(
      getClientFirestore(admin).collection(`tenants/${admin.tenantId}/leads`).get(),
    );
    expect(await refreshSession(admin)).toBe('company-deleted');
  });

  it('emails no image of the logo, which is no longer served', async () => {
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { logoUrl: 'logo-url' });

    await requestDeletion();

    expect((await listEmails(tenant.admin.email)).at(-1).html).not.toContain('<img');
  });

  it('lets a second Admin cancel, and emails no other role', async () => {
    const secondAdmin = await addSecondAdmin(tenant.admin);

    await requestDeletion();

    expect(await submitCancellation(await readEmailedUrl(secondAdmin.email))).toBe(200);
    expect(await listEmails(tenant.manager.email)).toEqual([]);
  });
});

describe('a cancellation link', () => {
  it('cancels nothing when it is only opened', async () => {
    await requestPage(await requestDeletion());

    expect((await findTenant()).deletionDueAt).not.toBeNull();
  });

  it('keeps the company on day 13, for new sign-ins only', async () => {
    await submitCancellation(await requestDeletion(), Date.now() + 13 * DAY_MS);
    await runJobWhenDue();

    expect(await refreshSession(await reloadMember(tenant.trader))).toBe('success');
    expect(await refreshSession(tenant.trader)).toBe('unauthenticated');
  });

  it('expires after 14 days', async () => {
    const url = await requestDeletion();

    expect(await submitCancellation(url, Date.now() + 14 * DAY_MS)).toBe(410);
  });

  it('of a former Admin cannot cancel a later request', async () => {
    const formerAdmin = await addSecondAdmin(tenant.admin);
    await submitCancellation(await requestDeletion());
    const input = { memberId: formerAdmin.id, role: 'Trader' };
    await callCommandWithOtp(await reloadMember(tenant.admin), 'changeMemberRole', input);

    await requestDeletion();

    expect(await submitCancellation(await readEmailedUrl(formerAdmin.email))).toBe(410);
  });

  it('is sent again when an Admin asks for a password reset', async () => {
    const firstUrl = await requestDeletion();

    await callCommand(null, 'requestPasswordReset', { email: tenant.admin.email });

    expect(await submitCancellation(firstUrl)).toBe(410);
    expect(await submitCancellation(await readEmailedUrl(tenant.admin.email))).toBe(200);
  });

  it('is not sent when a Manager asks for a password reset', async () => {
    await requestDeletion();

    await callCommand(null, 'requestPasswordReset', { email: tenant.manager.email });

    expect(await listEmails(tenant.manager.email)).toEqual([]);
  });
});

describe('deleteDueCompanies', () => {
  it('deletes nothing during the cancellation period', async () => {
    await requestDeletion();

    await deleteDueCompanies(Date.now() + 14 * DAY_MS - HOUR_MS);

    expect(await findTenant()).toBeDefined();
    expect(await countAuthAccounts(tenant)).toBe(4);
  });

  it('leaves no document, media, lookup entry or Auth account, in any collection', async () => {
    const { tenantId, admin, trader } = tenant;
    await insertLead(trader);
    await storeMedia(
      { tenantId, actorId: admin.id, now: Date.now() },
      {
        kind: 'kycDocument',
        recordId: 'customer-1',
        fileName: 'licence.pdf',
        bytes: Buffer.from('%PDF-1.7\n%%EOF'),
      },
    );
    await firestore.doc(`tenants/${tenantId}/inspections/absent/samples/1`).set({ grade: 'Zorba' });
    await firestore.doc('inspectionLookups/1').set({ tenantId });
    await requestDeletion();

    await runJobWhenDue();

    expect(await findDocumentsContaining(tenantId)).toEqual([]);
    expect(await countAuthAccounts(tenant)).toBe(0);
  });

  it('leaves another company untouched', async () => {
    const otherTenant = await createTestTenant();
    const expectedDocuments = await findDocumentsContaining(otherTenant.tenantId);
    await requestDeletion();

    await runJobWhenDue();

    expect(await findDocumentsContaining(otherTenant.tenantId)).toEqual(expectedDocuments);
    expect(await countAuthAccounts(otherTenant)).toBe(4);
  });

  it('finishes a deletion that stopped halfway', async () => {
    await requestDeletion();
    vi.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
    await runJobWhenDue();
    expect(await findTenant()).toBeDefined();

    await runJobWhenDue();

    expect(await findDocumentsContaining(tenant.tenantId)).toEqual([]);
  });

  it('tolerates overlapping runs', async () => {
    await requestDeletion();

    await Promise.all([runJobWhenDue(), runJobWhenDue()]);

    expect(await findTenant()).toBeUndefined();
  });

  it('deletes the next company when an earlier deletion fails', async () => {
    const { admin, tenantId } = await createTestTenant();
    await patchRecord(admin, 'tenants', tenantId, { deletionDueAt: Date.now() });
    await requestDeletion();
    vi.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));

    await runJobWhenDue();

    expect(await findTenant()).toBeUndefined();
  });

  it('deletes a record that is written during the deletion', async () => {
    await requestDeletion();
    vi.spyOn(firestore, 'recursiveDelete').mockImplementationOnce(async (collection) => {
      await insertLead(tenant.trader);
      await firestore.recursiveDelete(collection);
    });

    await runJobWhenDue();

    expect(await findDocumentsContaining(tenant.tenantId)).toEqual([]);
  });
});
