import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@tonnebook/shared/commands/messaging';
import { DAY_MS, getBusinessDate } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp, requestOtpCode } from '../../../dev/fixtures/commands';
import { getInboxApiUrl, listEmails, waitForEmail } from '../../../dev/fixtures/inbox';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import {
  getEmailUsageReference,
  MEMBER_DAILY_QUOTA,
  TENANT_DAILY_QUOTA,
} from '../../src/services/email/sendingLimits';
import { buildPdf, putImage } from '../company/mediaFixtures';
import { prepareComposedEmail } from './emailFixtures';

let tenant: TestTenant;
let email;
beforeEach(async () => {
  tenant = await createTestTenant();
  email = await prepareComposedEmail(tenant.trader);
});

function sendAsTrader(overrides = {}, options = {}) {
  return callCommand(tenant.trader, 'sendComposedEmail', { ...email, ...overrides }, options);
}

function listLogs() {
  return tenant.records.listRecords({ collection: 'emailLogs' });
}

describe('sendComposedEmail', () => {
  it("sends under the company's name, with replies going to the sender", async () => {
    await sendAsTrader();

    const received = await waitForEmail(email.to);
    expect(received.from).toEqual([{ name: 'Gulf Metals FZE', address: 'mail@tonnebook.example' }]);
    expect(received).toMatchObject({
      replyTo: [{ name: 'Omar Haddad', address: tenant.trader.email }],
    });
  });

  it('brands the HTML and text parts', async () => {
    const logoUrl = await putImage(tenant.admin, 'logo', tenant.tenantId);
    const changes = { logoUrl, accentColor: '#9A3412', legalName: 'Gulf Metals Trading FZE' };
    await callCommand(tenant.admin, 'updateCompanySettings', { changes, previousValues: [] });

    await sendAsTrader();

    const { html, text } = await waitForEmail(email.to);
    for (const value of Object.values(changes)) expect(html).toContain(value);
    expect(text).toContain(`${email.body}\n\n-- \nGulf Metals Trading FZE`);
  });

  it('logs the email with its sender and record', async () => {
    await sendAsTrader();

    expect(await listLogs()).toMatchObject([
      {
        senderId: tenant.trader.id,
        to: email.to,
        body: email.body,
        relatedId: email.related.id,
        status: 'Sent',
        sentAt: expect.any(Number),
        providerId: expect.any(String),
      },
    ]);
  });

  it('sends one email for a replayed command', async () => {
    const options = { operationId: randomUUID() };

    await Promise.all([sendAsTrader({}, options), sendAsTrader({}, options)]);
    await sendAsTrader({}, options);

    await waitForEmail(email.to);
    expect(await listEmails(email.to)).toHaveLength(1);
    expect(await listLogs()).toHaveLength(1);
  });

  it('keeps markup in the body as text', async () => {
    await sendAsTrader({ body: 'Cu <b>99%</b>' });

    expect((await waitForEmail(email.to)).html).not.toContain('<b>');
  });

  it('keeps a line break in the subject out of the headers', async () => {
    await sendAsTrader({ subject: 'Offer\r\nX-Extra: yes' });

    expect((await waitForEmail(email.to)).subject).toBe('Offer X-Extra: yes');
  });
});

describe('attachments', () => {
  it('delivers a PDF of the maximum size intact', async () => {
    const bytes = buildPdf(MAX_ATTACHMENT_BYTES);

    await sendAsTrader({
      attachment: { fileName: 'Teklif Ö-1.pdf', base64: bytes.toString('base64') },
    });

    const { id, attachments } = await waitForEmail(email.to);
    expect(attachments).toMatchObject([
      { filename: 'Teklif Ö-1.pdf', contentType: 'application/pdf' },
    ]);
    const response = await fetch(
      `${getInboxApiUrl()}/email/${id}/attachment/${attachments[0].generatedFileName}`,
    );
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it.each([
    ['an oversized PDF', 'offer.pdf', buildPdf(MAX_ATTACHMENT_BYTES + 3), 'attachment-too-large'],
    ['HTML named as a PDF', 'offer.pdf', Buffer.from('<html>'), 'attachment-unsupported'],
    ['a PDF named as HTML', 'offer.html', buildPdf(), 'attachment-unsupported'],
  ])('rejects %s', async (_description, fileName, bytes, code) => {
    const attachment = { fileName, base64: bytes.toString('base64') };

    await expect(sendAsTrader({ attachment })).rejects.toMatchObject({ code });
  });
});

describe('sender verification', () => {
  beforeEach(() =>
    patchRecord(tenant.admin, 'members', tenant.trader.id, { isEmailVerified: false }),
  );

  it('rejects an unverified sender and logs nothing', async () => {
    await expect(sendAsTrader()).rejects.toMatchObject({ code: 'email-not-verified' });

    expect(await listLogs()).toEqual([]);
  });

  it('rejects composed text to the unverified address itself', async () => {
    await expect(sendAsTrader({ to: tenant.trader.email })).rejects.toMatchObject({
      code: 'email-not-verified',
    });
  });

  it('admits the sender after the emailed code is entered', async () => {
    await callCommandWithOtp(tenant.trader, 'verifyEmail', {});

    expect(await sendAsTrader()).toMatchObject({ status: 'Sent' });
  });
});

describe('daily quotas', () => {
  const now = Date.now();

  function setUsage(countsByMember) {
    return getEmailUsageReference(tenant.tenantId).set({
      date: getBusinessDate(now, 'Asia/Dubai'),
      countsByMember,
    });
  }

  it("rejects the email after a member's last one", async () => {
    await setUsage({ [tenant.trader.id]: MEMBER_DAILY_QUOTA - 1 });
    await sendAsTrader({}, { now });

    await expect(sendAsTrader({}, { now })).rejects.toMatchObject({ code: 'email-quota-exceeded' });
  });

  it("rejects everyone once the company's quota is used", async () => {
    await setUsage({ [tenant.colleague.id]: TENANT_DAILY_QUOTA });

    await expect(sendAsTrader({}, { now })).rejects.toMatchObject({ code: 'email-quota-exceeded' });
  });

  it('resets on the next day', async () => {
    await setUsage({ [tenant.trader.id]: TENANT_DAILY_QUOTA });

    expect(await sendAsTrader({}, { now: now + DAY_MS })).toMatchObject({ status: 'Sent' });
  });

  it("does not apply to a user's own code", async () => {
    await setUsage({ [tenant.trader.id]: TENANT_DAILY_QUOTA });

    expect(await requestOtpCode(tenant.trader, 'verifyEmail', {}, now)).toMatch(/^\d{6}$/);
  });
});
