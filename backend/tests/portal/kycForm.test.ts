import { MAX_MEDIA_BYTES } from '@tonnebook/shared/media';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { buildKycForm, buildPdfFile, DEFAULT_KYC_DETAILS } from '../../../dev/fixtures/kyc';
import { requestPage } from '../../../dev/fixtures/pages';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import { readKycCase } from '../../src/services/kyc/kycCases';
import { findMedia } from '../../src/services/media/mediaFiles';

const { tenantId, trader, manager, admin, records } = await createTestTenant();

let customerId: string;
let url: string;
beforeEach(async () => {
  customerId = (await insertCustomer(trader)).id;
  url = (await callCommand(trader, 'sendKycLink', { customerId })).url;
});

function postForm(fields: Record<string, string>, ...files: File[]) {
  return requestPage(url, { form: buildKycForm(fields, files) });
}

const uploadFiles = (...files: File[]) => postForm({ upload: '' }, ...files);

async function listDraftDocuments() {
  return (await readKycCase(tenantId, customerId)).draft.documents;
}

function buildPdfWithSize(byteCount: number) {
  return new File([Buffer.alloc(byteCount, '%PDF-')], 'scan.pdf');
}

describe('submitting the KYC form', () => {
  it('gives reviewers the details and the documents of earlier requests', async () => {
    await uploadFiles(buildPdfFile('licence.pdf'));

    await postForm({}, buildPdfFile('شهادة.pdf'));

    expect(await callCommand(manager, 'getKycSubmission', { customerId })).toMatchObject({
      details: DEFAULT_KYC_DETAILS,
      documents: [{ fileName: 'licence.pdf' }, { fileName: 'شهادة.pdf' }],
    });
  });

  it('marks the customer Submitted without copying the details to it', async () => {
    await postForm({}, buildPdfFile('licence.pdf'));

    const customer = await records.getRecord('customers', customerId);
    expect(customer).toMatchObject({ kycStatus: 'Submitted', updatedBy: 'portal' });
    expect(JSON.stringify(customer)).not.toContain(DEFAULT_KYC_DETAILS.taxId);
  });

  it('notifies the owner and the reviewers', async () => {
    await postForm({}, buildPdfFile('licence.pdf'));

    const notifications = await records.listRecords({ collection: 'notifications' });
    const recipientIds = notifications
      .filter(({ link }) => link?.id === customerId)
      .map(({ recipientId }) => recipientId);
    expect(recipientIds.sort()).toEqual([trader.id, manager.id, admin.id].sort());
  });

  it.each([
    [{ taxId: '  ' }, 'This is required.'],
    [{ taxId: '9'.repeat(61) }, 'Use at most 60 characters.'],
  ])('keeps the text and the file after rejecting %o', async (fields, expectedMessage) => {
    const response = await postForm(fields, buildPdfFile('licence.pdf'));

    expect(response.text).toContain(expectedMessage);
    for (const { text } of [response, await requestPage(url)]) {
      expect(text).toContain(DEFAULT_KYC_DETAILS.bankName);
      expect(text).toContain('licence.pdf');
    }
  });

  it('requires a document', async () => {
    expect((await postForm({})).text).toContain('Add at least one document.');
  });

  it('does not submit while a chosen file is rejected', async () => {
    await uploadFiles(buildPdfFile('licence.pdf'));

    await postForm({}, new File(['text'], 'notes.txt'));

    expect((await records.getRecord('customers', customerId)).kycStatus).toBe('Sent');
  });

  it('escapes typed text and file names', async () => {
    const { text } = await postForm(
      { taxId: '', address: '</textarea><u>' },
      buildPdfFile('<u>.pdf'),
    );

    expect(text).toContain('&#60;u&#62;.pdf');
    expect(text).not.toContain('<u>');
  });
});

describe('uploading KYC documents', () => {
  it('accepts a file of exactly 10 MB', async () => {
    await uploadFiles(buildPdfWithSize(MAX_MEDIA_BYTES));

    expect(await listDraftDocuments()).toMatchObject([{ byteCount: MAX_MEDIA_BYTES }]);
  });

  it.each([
    ['scan.pdf is larger than 10 MB', buildPdfWithSize(MAX_MEDIA_BYTES + 1)],
    ['page.pdf has content that does not match', new File(['<html>'], 'page.pdf')],
    ['renamed.png has content that does not match', buildPdfFile('renamed.png')],
    ['empty.pdf has content that does not match', new File([], 'empty.pdf')],
    ['licence.docx is not a PDF, JPEG or PNG', buildPdfFile('licence.docx')],
  ])('says that %s', async (expectedMessage, file) => {
    expect((await uploadFiles(file)).text).toContain(expectedMessage);
    expect(await listDraftDocuments()).toEqual([]);
  });

  it('lists a repeated upload once', async () => {
    await uploadFiles(buildPdfFile('licence.pdf'));
    await uploadFiles(buildPdfFile('licence.pdf'));

    expect(await listDraftDocuments()).toHaveLength(1);
  });

  it('rejects an eleventh document', async () => {
    await uploadFiles(...Array.from({ length: 10 }, (_, index) => buildPdfFile(`${index}.pdf`)));

    const { text } = await uploadFiles(buildPdfFile('extra.pdf'));

    expect(text).toContain('You can send up to 10 documents.');
    expect(await listDraftDocuments()).toHaveLength(10);
  });

  it('deletes the file of a removed document', async () => {
    await uploadFiles(buildPdfFile('wrong.pdf'), buildPdfFile('licence.pdf'));
    const [removed, retained] = await listDraftDocuments();

    await postForm({ remove: removed.id });

    expect(await listDraftDocuments()).toEqual([retained]);
    expect(await findMedia(tenantId, removed.url)).toBeUndefined();
    expect(await findMedia(tenantId, retained.url)).toBeDefined();
  });
});

describe('the file of an uploaded document', () => {
  it.each([
    ['a resend clears the draft', () => callCommand(trader, 'sendKycLink', { customerId })],
    ['an upload request also removes it', ({ id }) => postForm({ upload: '', remove: id })],
  ])('is deleted when %s', async (_description, discardDocument) => {
    await uploadFiles(buildPdfFile('passport.pdf'));
    const [document] = await listDraftDocuments();

    await discardDocument(document);

    expect(await findMedia(tenantId, document.url)).toBeUndefined();
  });
});
