import type { Page } from '@playwright/test';
import { DAY_MS } from '@tonnebook/shared/dates';
import { MAX_MEDIA_BYTES } from '@tonnebook/shared/media';
import { callCommand } from '../../dev/fixtures/commands';
import { insertCustomer } from '../../dev/fixtures/crm';
import { waitForEmail } from '../../dev/fixtures/inbox';
import { DEFAULT_KYC_DETAILS, drawCertificate, submitKyc } from '../../dev/fixtures/kyc';
import {
  createTestTenant,
  generateEmailAddress,
  type TestTenant,
} from '../../dev/fixtures/testTenant';
import { getButton, getText, getTextField, getTopSheet, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

function buildUpload(name: string, content: string | Buffer = `%PDF-1.4 ${name}`) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

async function sendLink({ trader }: TestTenant, now?: number) {
  const { id: customerId } = await insertCustomer(trader);
  return { customerId, ...(await callCommand(trader, 'sendKycLink', { customerId }, { now })) };
}

async function openEmailedLink(page: Page, recipientEmail: string, previousCount = 0) {
  const { text } = await waitForEmail(recipientEmail, previousCount);
  await page.goto(/http\S+\/kyc\/[\w-]+/.exec(text)[0]);
}

async function fillDetails(page: Page) {
  await page.getByLabel('Registration number').fill(DEFAULT_KYC_DETAILS.registrationNumber);
  await page.getByLabel('Tax ID').fill(DEFAULT_KYC_DETAILS.taxId);
  await page.getByLabel('Registered address').fill(DEFAULT_KYC_DETAILS.address);
  await page.getByLabel('Bank name').fill(DEFAULT_KYC_DETAILS.bankName);
}

async function submitForm(page: Page) {
  await getButton(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
}

test.describe('KYC', { tag: '@portal' }, () => {
  test('takes a customer from the emailed link to an audited approval', async ({
    page,
    secondPage: buyerPage,
    tenant,
  }) => {
    const email = generateEmailAddress('buyer');
    const customer = await insertCustomer(tenant.trader, { email });
    const certificate = await drawCertificate('Trade licence', customer.company);
    await signInAs(page, tenant.manager, `/customers/${customer.id}`);
    await getButton(page, 'Send KYC link').click();
    await expect(getText(page, /^Emailed to/)).toBeVisible();
    await captureScreen(page, 'portal/kyc-link-sheet');
    await getButton(getTopSheet(page), 'Close').click();

    await openEmailedLink(buyerPage, email);
    await captureScreen(buyerPage, 'portal/public-kyc-form');
    await fillDetails(buyerPage);
    await buyerPage
      .getByLabel('Add documents')
      .setInputFiles([
        buildUpload(certificate.name, Buffer.from(await certificate.arrayBuffer())),
        buildUpload('GST certificate.pdf'),
      ]);
    await getButton(buyerPage, 'Remove GST certificate.pdf').scrollIntoViewIfNeeded();
    await captureScreen(buyerPage, 'portal/public-kyc-documents');
    await submitForm(buyerPage);
    await captureScreen(buyerPage, 'portal/public-kyc-submitted');

    await expect(getText(page, 'Submitted for review')).toBeVisible();
    await captureScreen(page, 'portal/kyc-section-submitted');
    await getButton(page, 'Review submission').click();
    await expect(getText(page, DEFAULT_KYC_DETAILS.taxId)).toBeVisible();
    await captureScreen(page, 'portal/kyc-review');
    await getButton(page, /Trade licence\.png/).click();
    await expect(page.getByRole('img', { name: certificate.name })).toHaveJSProperty(
      'naturalWidth',
      800,
    );
    await captureScreen(page, 'portal/kyc-document');
    await getButton(page, 'Back').click();
    await getButton(page, 'Approve').click();

    await expect(getText(page, /^By Daniel Okoro on/)).toBeVisible();
    await captureScreen(page, 'portal/kyc-section-approved');
    await expect
      .poll(() => tenant.records.listRecords({ collection: 'auditEntries' }))
      .toContainEqual(
        expect.objectContaining({
          userId: tenant.manager.id,
          after: expect.objectContaining({ kycStatus: 'Approved' }),
        }),
      );
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
      DEFAULT_KYC_DETAILS.taxId,
    );
  });

  test('gives a rejected customer the reason and a new link', async ({
    page,
    secondPage: buyerPage,
    tenant,
  }) => {
    const email = generateEmailAddress('buyer');
    const customer = await insertCustomer(tenant.trader, {
      email,
      company: 'شركة الخليج العربي لتجارة المعادن والخردة',
    });
    await submitKyc(tenant.trader, customer);
    await signInAs(page, tenant.admin, `/customers/${customer.id}`);
    await getButton(page, 'Review submission').click();

    await getButton(page, 'Reject').click();
    await getTextField(page, 'Reason').fill('The trade licence has expired.');
    await captureScreen(page, 'portal/kyc-reject-sheet');
    await getButton(page, 'Reject KYC').click();

    await expect(getButton(page, 'Resend KYC link')).toBeVisible();
    await captureScreen(page, 'portal/kyc-section-rejected');
    await openEmailedLink(buyerPage, email, 1);
    await expect(buyerPage.getByText('The trade licence has expired.')).toBeVisible();
    await captureScreen(buyerPage, 'portal/public-kyc-rejected');
    await submitForm(buyerPage);
  });

  test('explains an expired link, which an Admin resends', async ({
    page,
    secondPage: buyerPage,
    tenant,
  }) => {
    const { customerId, url } = await sendLink(tenant, Date.now() - 15 * DAY_MS);
    await buyerPage.goto(url);
    await expect(buyerPage.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
    await captureScreen(buyerPage, 'portal/public-kyc-expired');
    await signInAs(page, tenant.admin, `/customers/${customerId}`);
    await expect(getText(page, 'The link has expired')).toBeVisible();

    await getButton(page, 'Resend KYC link').click();
    await getButton(page, 'Send new link').click();

    const message = await getText(page, /^Please verify/).textContent();
    await buyerPage.reload();
    await expect(buyerPage.getByRole('heading', { name: 'This link is not valid' })).toBeVisible();
    await captureScreen(buyerPage, 'portal/public-kyc-unknown');
    await buyerPage.goto(message.split('\n').at(-1));
    await expect(buyerPage.getByRole('heading', { name: 'Verify your company' })).toBeVisible();
  });

  test('rejects an oversized and a mislabelled file, and keeps the rest', async ({
    page,
    tenant,
  }) => {
    await page.goto((await sendLink(tenant)).url);
    await fillDetails(page);

    await page
      .getByLabel('Add documents')
      .setInputFiles([
        buildUpload('scan.pdf', Buffer.alloc(MAX_MEDIA_BYTES + 1, '%PDF-')),
        buildUpload('page.pdf', '<html></html>'),
        buildUpload('licence.pdf', Buffer.alloc(MAX_MEDIA_BYTES, '%PDF-')),
      ]);

    await expect(page.getByRole('progressbar', { name: 'Uploading licence.pdf' })).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('scan.pdf is larger than 10 MB');
    await expect(page.getByRole('alert')).toContainText('page.pdf has content that does not match');
    await expect(page.getByRole('listitem')).toHaveText([/licence\.pdf\s+PDF · 10\.0 MB/]);
    await expect(page.getByLabel('Tax ID')).toHaveValue(DEFAULT_KYC_DETAILS.taxId);
    await getButton(page, 'Submit for review').scrollIntoViewIfNeeded();
    await captureScreen(page, 'portal/public-kyc-file-errors');
  });

  test('serves a document to neither another company nor an anonymous request', async ({
    request,
    tenant,
  }) => {
    const { customerId } = await submitKyc(tenant.trader, await insertCustomer(tenant.trader));
    const { documents } = await callCommand(tenant.manager, 'getKycSubmission', { customerId });
    const [{ id: documentId, url }] = documents;
    const { admin: otherAdmin } = await createTestTenant();

    await expect(
      callCommand(otherAdmin, 'getKycDocument', { customerId, documentId }),
    ).rejects.toMatchObject({ code: 'not-found' });
    expect(await callCommand(otherAdmin, 'signMediaUrls', { urls: [url] })).toEqual([null]);
    expect((await request.get(url)).status()).toBe(404);
  });
});

test.describe('KYC without JavaScript', { tag: '@portal' }, () => {
  test.use({ javaScriptEnabled: false });

  test('keeps the input through a validation error, and cannot be reused', async ({
    page,
    tenant,
  }) => {
    const { url } = await sendLink(tenant);
    await page.goto(url);
    await page.getByLabel('Bank name').fill('Harbour Bank');
    await page.getByLabel('Add documents').setInputFiles(buildUpload('wrong.pdf'));
    await getButton(page, 'Upload this file').click();
    await captureScreen(page, 'portal/public-kyc-no-script');
    await page.getByLabel('Add documents').setInputFiles(buildUpload('licence.pdf'));

    await getButton(page, 'Submit for review').click();

    await expect(page.getByLabel('Tax ID')).toHaveAccessibleDescription('This is required.');
    await captureScreen(page, 'portal/public-kyc-errors');
    await getButton(page, 'Remove wrong.pdf').click();
    await expect(page.getByLabel('Bank name')).toHaveValue('Harbour Bank');
    await expect(page.getByRole('listitem')).toHaveText([/licence\.pdf/]);
    await fillDetails(page);
    await submitForm(page);
    await page.goto(url);
    await expect(page.getByRole('heading', { name: 'already been used' })).toBeVisible();
    await captureScreen(page, 'portal/public-kyc-used');
  });
});
