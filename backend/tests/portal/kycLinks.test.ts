import { DAY_MS } from '@tonnebook/shared/dates';
import { describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { waitForEmail } from '../../../dev/fixtures/inbox';
import { buildKycForm, buildPdfFile } from '../../../dev/fixtures/kyc';
import { requestPage } from '../../../dev/fixtures/pages';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, generateEmailAddress } from '../../../dev/fixtures/testTenant';
import { firestore } from '../../src/services/firebase';

const { trader, manager, records } = await createTestTenant();

async function sendLink(customerFields = {}, options = {}, sender = trader) {
  const { id: customerId } = await insertCustomer(sender, customerFields);
  return { customerId, ...(await callCommand(sender, 'sendKycLink', { customerId }, options)) };
}

function submitForm(url: string, now?: number) {
  return requestPage(url, { form: buildKycForm({}, [buildPdfFile('licence.pdf')]), now });
}

describe('sendKycLink', () => {
  it('emails the link that it returns', async () => {
    const email = generateEmailAddress('buyer');

    const { url, emailStatus } = await sendLink({ email });

    expect(emailStatus).toBe('Sent');
    expect((await waitForEmail(email)).text).toContain(url);
  });

  it('returns a link to share for a customer without an email address', async () => {
    const { url, emailStatus } = await sendLink();

    expect(emailStatus).toBeNull();
    expect((await requestPage(url)).status).toBe(200);
  });

  it('stores the token in no readable form', async () => {
    const { url } = await sendLink({ email: generateEmailAddress('buyer') });

    for (const collection of ['linkTokens', 'customers', 'kycCases', 'receipts', 'emailLogs']) {
      const { docs } = await firestore.collectionGroup(collection).get();
      expect(docs).not.toHaveLength(0);
      expect(JSON.stringify(docs.map((document) => [document.id, document.data()]))).not.toContain(
        url.split('/').at(-1),
      );
    }
  });

  it('keeps the first link working when its operation is replayed', async () => {
    const options = { operationId: 'send-once' };
    const { customerId, url } = await sendLink({}, options);

    const replay = callCommand(trader, 'sendKycLink', { customerId }, options);

    await expect(replay).rejects.toMatchObject({ code: 'already-exists' });
    expect((await requestPage(url)).status).toBe(200);
  });

  it.each(['Submitted', 'Approved'])('stops a Trader from undoing the %s status', (kycStatus) =>
    expect(sendLink({ kycStatus })).rejects.toMatchObject({ code: 'kyc-link-not-allowed' }),
  );

  it('keeps the Rejected status when a Trader resends the link', async () => {
    const { customerId } = await sendLink({ kycStatus: 'Rejected' });

    expect((await records.getRecord('customers', customerId)).kycStatus).toBe('Rejected');
  });

  it('lets a Manager verify an approved customer again', async () => {
    const { customerId } = await sendLink({ kycStatus: 'Approved' }, {}, manager);

    expect((await records.getRecord('customers', customerId)).kycStatus).toBe('Sent');
  });

  it('changes nothing when the sender is unverified', async () => {
    const { admin, records: tenantRecords } = await createTestTenant();
    await patchRecord(admin, 'members', admin.id, { isEmailVerified: false });

    const result = sendLink({ email: generateEmailAddress('buyer') }, {}, admin);

    await expect(result).rejects.toMatchObject({ code: 'email-not-verified' });
    expect(await tenantRecords.listRecords({ collection: 'customers' })).toMatchObject([
      { kycStatus: 'NotStarted' },
    ]);
  });
});

describe('a KYC link', () => {
  it('stays valid after a link preview opens it', async () => {
    const { url } = await sendLink();
    await requestPage(url);

    expect((await submitForm(url)).headers.Location).toBe(`${url}/submitted`);
  });

  it('expires after exactly 14 days', async () => {
    const now = Date.now();
    const { url } = await sendLink({}, { now });

    expect((await requestPage(url, { now: now + 14 * DAY_MS - 1 })).status).toBe(200);
    expect((await submitForm(url, now + 14 * DAY_MS)).text).toContain('This link has expired');
  });

  it('is invalidated by a resend', async () => {
    const { customerId, url } = await sendLink();

    await callCommand(trader, 'sendKycLink', { customerId });

    expect((await requestPage(url)).text).toContain('This link is not valid');
  });

  it('accepts one of two simultaneous submissions', async () => {
    const { url } = await sendLink();

    const responses = await Promise.all([submitForm(url), submitForm(url)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 410]);
  });

  it('shows the submitted page only after a submission', async () => {
    const { url } = await sendLink();

    expect((await requestPage(`${url}/submitted`)).headers.Location).toBe(url);
  });

  it('is not available once the company is due for deletion', async () => {
    const { admin, tenantId } = await createTestTenant();
    const { url } = await sendLink({}, {}, admin);

    await patchRecord(admin, 'tenants', tenantId, { deletionDueAt: Date.now() + DAY_MS });

    expect((await requestPage(url)).text).toContain('This page is not available');
    expect((await submitForm(url)).status).toBe(404);
  });
});
