import { HOUR_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { listEmails, waitForEmail } from '../../../dev/fixtures/inbox';
import { buildKycForm, DEFAULT_KYC_DETAILS, submitKyc } from '../../../dev/fixtures/kyc';
import { requestPage } from '../../../dev/fixtures/pages';
import { createTestTenant, generateEmailAddress } from '../../../dev/fixtures/testTenant';
import { findMedia } from '../../src/services/media/mediaFiles';

const REASON = 'The trade licence has expired.';

const { tenantId, trader, manager, admin, records } = await createTestTenant();

let email: string;
let review: { customerId: string; submittedAt: number };
beforeEach(async () => {
  email = generateEmailAddress('buyer');
  review = await submitKyc(trader, await insertCustomer(trader, { email }));
});

async function rejectSubmission(options = {}) {
  await callCommand(manager, 'rejectKyc', { ...review, reason: REASON }, options);
  const { text } = await waitForEmail(email, 1);
  return { text, url: /http\S+\/kyc\/[\w-]+/.exec(text)[0] };
}

async function getSubmittedDocument() {
  return (await callCommand(manager, 'getKycSubmission', review)).documents[0];
}

describe('approveKyc', () => {
  it('records the reviewer', async () => {
    await callCommand(manager, 'approveKyc', review);

    expect(await records.getRecord('customers', review.customerId)).toMatchObject({
      kycStatus: 'Approved',
      kycReviewerId: manager.id,
    });
  });

  it('fails for a submission that has been rejected', async () => {
    await rejectSubmission();

    await expect(callCommand(admin, 'approveKyc', review)).rejects.toMatchObject({
      code: 'kyc-already-reviewed',
    });
  });

  it('does not apply to a later submission', async () => {
    await requestPage((await rejectSubmission()).url, { form: buildKycForm({ taxId: 'Changed' }) });

    await expect(callCommand(admin, 'approveKyc', review)).rejects.toMatchObject({
      code: 'kyc-already-reviewed',
    });
    expect((await records.getRecord('customers', review.customerId)).kycStatus).toBe('Submitted');
  });
});

describe('rejectKyc', () => {
  it('emails the reason to the customer', async () => {
    expect((await rejectSubmission()).text).toContain(REASON);
  });

  it('issues a link that shows the reason and the earlier submission', async () => {
    const { text } = await requestPage((await rejectSubmission()).url);

    for (const expectedText of [REASON, DEFAULT_KYC_DETAILS.taxId, 'licence.pdf'])
      expect(text).toContain(expectedText);
  });

  it('sends one working link when it is replayed', async () => {
    const { url } = await rejectSubmission({ operationId: 'reject-once' });

    await rejectSubmission({ operationId: 'reject-once' });

    expect(await listEmails(email)).toHaveLength(2);
    expect((await requestPage(url)).status).toBe(200);
  });

  it('keeps the submission from a Trader who resends the link', async () => {
    await rejectSubmission();

    const { url } = await callCommand(trader, 'sendKycLink', review);

    expect((await requestPage(url)).text).not.toContain(DEFAULT_KYC_DETAILS.taxId);
  });

  it('keeps a reviewed document until a new submission replaces it', async () => {
    const document = await getSubmittedDocument();

    await requestPage((await rejectSubmission()).url, {
      form: buildKycForm({ remove: document.id }),
    });

    expect(await findMedia(tenantId, document.url)).toBeDefined();
  });
});

describe('a submitted document', () => {
  it('is served from a signed URL until the signature expires', async () => {
    const documentId = (await getSubmittedDocument()).id;

    const { url } = await callCommand(manager, 'getKycDocument', { ...review, documentId });

    expect((await requestPage(url)).text).toBe('%PDF-1.4 licence.pdf');
    expect((await requestPage(url, { now: Date.now() + HOUR_MS })).status).toBe(404);
  });

  it('is deleted with its customer', async () => {
    const document = await getSubmittedDocument();

    await callCommand(admin, 'deleteCustomer', review);

    await expect(getSubmittedDocument()).rejects.toMatchObject({ code: 'not-found' });
    expect(await findMedia(tenantId, document.url)).toBeUndefined();
  });
});
