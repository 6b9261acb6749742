import type { Lead } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import { deliverPendingPushes } from '../../backend/src/jobs/deliverPendingPushes';
import { callCommand } from '../fixtures/commands';
import { patchRecord } from '../fixtures/records';
import { runWithFailingSmtp } from '../fixtures/smtpFailure';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

const MAILBOX_UNAVAILABLE_CODE = 550;
const UNREAD_DAYS = 3;

const MESSAGES = [
  {
    subject: 'Material available for next month’s loading',
    text: 'We have four containers ready to load at Jebel Ali next month. Tell me your discharge port and I will send a firm quotation today.',
  },
  {
    subject: 'Following up on our call',
    text: 'Thank you for your time. We can work on 20% advance, with the balance against copy documents. Shall we start with one trial container?',
  },
];

function sendToLead(
  trader: Member,
  lead: Lead,
  { subject, text }: (typeof MESSAGES)[number],
  now: Instant,
): Promise<unknown> {
  const body = `Dear ${lead.contactName || 'Sir or Madam'},\n\n${text}\n\nKind regards,\n${trader.name}`;
  return callCommand(
    trader,
    'sendComposedEmail',
    { to: lead.email, subject, body, related: { collection: 'leads', id: lead.id } },
    { now: Math.max(now, lead.createdAt) },
  );
}

async function seedEmails({ traders, records }: DemoCompany): Promise<void> {
  const leads = await records.listRecords({
    collection: 'leads',
    orderBy: [['createdAt', 'desc']],
  });
  for (const [traderIndex, trader] of traders.entries()) {
    const ownLeads = leads.filter((lead) => lead.ownerId === trader.id && lead.email !== '');
    for (const [index, message] of MESSAGES.entries()) {
      const lead = ownLeads[index];
      if (!lead) continue;
      const sendMessage = (): Promise<unknown> =>
        sendToLead(
          trader,
          lead,
          message,
          getInstantDaysAgo(1 + traderIndex + 4 * index, 9 + traderIndex),
        );
      // One email fails, so that the log has something to retry.
      const shouldFail = traderIndex === 0 && index === 0;
      await (shouldFail
        ? runWithFailingSmtp(MAILBOX_UNAVAILABLE_CODE, sendMessage)
        : sendMessage());
    }
  }
}

async function markOldNotificationsRead({ admin, records }: DemoCompany): Promise<void> {
  const notifications = await records.listRecords({
    collection: 'notifications',
    filters: [['createdAt', '<', getInstantDaysAgo(UNREAD_DAYS)]],
  });
  await Promise.all(
    notifications.map(({ id }) => patchRecord(admin, 'notifications', id, { isRead: true })),
  );
}

/** Runs last, because the other seeds create the leads and the notifications. */
export async function seedMessaging(company: DemoCompany): Promise<void> {
  await seedEmails(company);
  await markOldNotificationsRead(company);
  await deliverPendingPushes(Date.now());
}
