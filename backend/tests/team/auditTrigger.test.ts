import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp, requestOtpCode } from '../../../dev/fixtures/commands';
import { insertLead, insertRecord, patchRecord } from '../../../dev/fixtures/records';
import { inviteMember, readEmailedUrl } from '../../../dev/fixtures/team';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { deleteDueCompanies } from '../../src/jobs/deleteDueCompanies';
import { getCollection } from '../../src/services/references';
import { handleAuditedWrite } from '../../src/triggers/audit';
import { listAllDocuments } from './support';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant();
});

const listEntries = () => tenant.records.listRecords({ collection: 'auditEntries' });

/** Runs `writeRecord` and returns the event that Firestore would deliver for the record. */
async function captureEvent(collection, recordId: string, writeRecord: () => Promise<unknown>) {
  const { tenantId } = tenant;
  const reference = getCollection(tenantId, collection).doc(recordId);
  const before = await reference.get();
  await writeRecord();
  return { id: randomUUID(), params: { tenantId }, data: { before, after: await reference.get() } };
}

async function captureLeadUpdate() {
  const { id } = await insertLead(tenant.trader);
  return captureEvent('leads', id, () =>
    patchRecord(tenant.manager, 'leads', id, { status: 'Qualified' }),
  );
}

function scheduleDeletion(deletionDueAt: number) {
  return patchRecord(tenant.admin, 'tenants', tenant.tenantId, { deletionDueAt });
}

describe('secrets', () => {
  it('are in no document in readable form, and hashes are only at private paths', async () => {
    const { admin, trader } = tenant;
    const newPassword = 'a-password-to-search-for';
    const { code } = await inviteMember(admin);
    await requestOtpCode(admin, 'deleteAccount', {});
    await callCommandWithOtp(trader, 'updateUserPassword', {
      currentPassword: TEST_PASSWORD,
      newPassword,
    });
    await callCommand(null, 'requestPasswordReset', { email: trader.email });
    const resetToken = (await readEmailedUrl(trader.email)).split('/').at(-1);

    const documents = await listAllDocuments();

    const secretPattern = new RegExp([newPassword, TEST_PASSWORD, code, resetToken].join('|'));
    const hashDocuments = documents.filter((document) => document.includes('$argon2id$'));
    expect(documents.filter((document) => secretPattern.test(document))).toEqual([]);
    expect(hashDocuments).not.toEqual([]);
    expect(hashDocuments.filter((document) => !document.includes('/system/private/'))).toEqual([]);
  });
});

describe('handleAuditedWrite', () => {
  it('records the actor and only the changed fields of an update', async () => {
    await handleAuditedWrite(await captureLeadUpdate());

    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      userId: tenant.manager.id,
      action: 'update',
      entity: 'leads',
      entityLabel: 'Mundra Alloys',
    });
    expect([entry.before, entry.after]).toEqual([{ status: 'New' }, { status: 'Qualified' }]);
  });

  it('records a creation with the fields that identify the record', async () => {
    const id = randomUUID();
    const fields = { traderId: tenant.trader.id, ratePercent: '1.5', effectiveFrom: '2026-03-01' };

    await handleAuditedWrite(
      await captureEvent('commissionPolicies', id, () =>
        insertRecord(tenant.admin, 'commissionPolicies', fields, { id }),
      ),
    );

    expect(await listEntries()).toMatchObject([
      { action: 'create', before: null, after: fields, subject: { traderId: tenant.trader.id } },
    ]);
  });

  it('writes one entry for a repeated event', async () => {
    const event = await captureLeadUpdate();
    await handleAuditedWrite(event);
    const expectedEntries = await listEntries();

    await handleAuditedWrite(event);

    expect(await listEntries()).toEqual(expectedEntries);
  });

  it('adds nothing to the entry that a delete command wrote', async () => {
    const { id } = await insertLead(tenant.trader);

    await handleAuditedWrite(
      await captureEvent('leads', id, () =>
        callCommand(tenant.admin, 'deleteLead', { leadId: id }),
      ),
    );

    expect(await listEntries()).toMatchObject([{ action: 'delete', userId: tenant.admin.id }]);
  });

  it('records an event while a deletion can still be cancelled', async () => {
    const event = await captureLeadUpdate();
    await scheduleDeletion(Date.now() + DAY_MS);

    await handleAuditedWrite(event);

    expect(await listEntries()).toHaveLength(1);
  });

  it('writes nothing while the deletion job can be running', async () => {
    const event = await captureLeadUpdate();
    await scheduleDeletion(Date.now() - 1);

    await handleAuditedWrite(event);

    expect(await listEntries()).toEqual([]);
  });

  it('re-creates nothing after the company is deleted', async () => {
    const event = await captureLeadUpdate();
    await scheduleDeletion(Date.now() - DAY_MS);
    await deleteDueCompanies(Date.now());

    await handleAuditedWrite(event);

    expect(await listEntries()).toEqual([]);
  });
});
