import { callCommand } from '../../dev/fixtures/commands';
import { listEmails, waitForEmail } from '../../dev/fixtures/inbox';
import { insertLead, patchRecord } from '../../dev/fixtures/records';
import { runWithFailingSmtp } from '../../dev/fixtures/smtpFailure';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  getTopSheet,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const BODY =
  'Dear Rahul,\n\nWe have 75 t of Zorba ready to load at Jebel Ali.\n\nKind regards,\nOmar';

test.describe('email', { tag: '@team' }, () => {
  test('retries a failed email from the log', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader);
    const email = {
      to: generateEmailAddress('purchasing.department'),
      subject: 'Quotation Q-2027-0042 for 75 t of Zorba, CFR Mundra, March loading',
      body: BODY,
      related: { collection: 'leads', id: lead.id } as const,
      attachment: { fileName: 'Quotation Q-2027-0042.pdf', base64: btoa('%PDF-1.7') },
    };
    await signInAs(page, tenant.trader, '/email-log');
    await expect(getText(page, 'No emails yet')).toBeVisible();
    await captureScreen(page, 'messaging/email-log-empty');
    const sentSubject = 'عرض سعر لخردة النحاس';
    await callCommand(tenant.trader, 'sendComposedEmail', {
      ...email,
      to: generateEmailAddress('ali'),
      subject: sentSubject,
      attachment: undefined,
    });
    await runWithFailingSmtp(550, () => callCommand(tenant.trader, 'sendComposedEmail', email));
    await expect(getButton(page, /Failed Quotation Q-2027-0042/)).toBeVisible();
    await captureScreen(page, 'messaging/email-log');

    await page.getByRole('radio', { name: 'Failed' }).click();
    await expect(getText(page, sentSubject)).toBeHidden();
    await getText(page, email.subject).click();
    await expect(getText(page, /The mail server refused this address/)).toBeVisible();
    await captureScreen(page, 'messaging/email-failed');
    expect(await listEmails(email.to)).toEqual([]);
    await getButton(page, 'Retry').click();

    await expect(getText(page, 'Email sent')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeHidden();
    expect((await waitForEmail(email.to)).attachments).toMatchObject([
      { filename: email.attachment.fileName },
    ]);
    await captureScreen(page, 'messaging/email-sent');
    await getText(page, 'Open lead').click();
    await expect(page).toHaveURL(`/leads/${lead.id}`);
  });

  test('verifies the sender before their first email to a buyer', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.admin, { email: generateEmailAddress('rahul') });
    await patchRecord(tenant.admin, 'members', tenant.admin.id, { isEmailVerified: false });
    await signInAs(page, tenant.admin, `/leads/${lead.id}`);
    await getButton(page, 'Email').click();
    await getTextField(page, 'Subject').fill('Zorba for March');
    await getTextField(page, 'Message').fill(BODY);
    await captureScreen(page, 'messaging/composer');

    await confirmWithOtp(page, tenant.admin, async () => {
      await getButton(getTopSheet(page), 'Send email').click();
      await expect(page.getByLabel('One-time code')).toBeAttached();
      await captureScreen(page, 'messaging/verify-sender');
    });

    const buyerEmail = await waitForEmail(lead.email);
    expect(buyerEmail.text).toContain(BODY);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goto('about:blank');
    await page.setContent(buyerEmail.html);
    await captureScreen(page, 'messaging/buyer-email');
    await page.setContent((await waitForEmail(tenant.admin.email)).html);
    await captureScreen(page, 'messaging/code-email');
  });
});
