import { randomUUID } from 'node:crypto';
import type { CommandInput } from '@tonnebook/shared/commands/index';
import type { Lead } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import { deliverPendingPushes } from '../../backend/src/jobs/deliverPendingPushes';
import { storeOutboxEmail } from '../../backend/src/services/email/outbox';
import { buildLogFields } from '../../backend/src/services/email/sendEmail';
import { renderEmail } from '../../backend/src/services/email/template';
import { runRecordTransaction } from '../../backend/src/services/recordTransaction';
import { callCommand } from '../fixtures/commands';
import { patchRecord } from '../fixtures/records';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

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

type DemoEmail = Omit<CommandInput<'sendComposedEmail'>, 'attachment'>;

function buildEmail(
  trader: Member,
  lead: Lead,
  { subject, text }: (typeof MESSAGES)[number],
): DemoEmail {
  const body = `Dear ${lead.contactName},\n\n${text}\n\nKind regards,\n${trader.name}`;
  return { to: lead.email, subject, body, related: { collection: 'leads', id: lead.id } };
}

/** Stores the email as Failed without sending it, so that the log has something to retry. */
function insertFailedEmail(member: Member, email: DemoEmail, now: Instant): Promise<void> {
  const { id: actorId, tenantId } = member;
  return runRecordTransaction({ tenantId, actorId, now }, async (transaction) => {
    const tenant = await transaction.getRecord('tenants', tenantId);
    const context = { ...transaction.context, tenant, member, operationId: randomUUID() };
    const message = { ...email, paragraphs: email.body.split('\n\n') };
    const { id } = transaction.createRecord('emailLogs', {
      ...buildLogFields(context, message),
      status: 'Failed',
      failure: 'addressRejected',
      nextAttemptAt: null,
    });
    storeOutboxEmail(transaction, id, renderEmail(context, message));
  });
}

async function seedEmails({ traders, records }: DemoCompany): Promise<void> {
  const leads = await records.listRecords({
    collection: 'leads',
    orderBy: [['createdAt', 'desc']],
  });
  for (const [traderIndex, trader] of traders.entries()) {
    const ownLeads = leads.filter((lead) => lead.ownerId === trader.id);
    for (const [index, message] of MESSAGES.entries()) {
      const lead = ownLeads[index];
      if (!lead) continue;
      const email = buildEmail(trader, lead, message);
      const plannedAt = getInstantDaysAgo(1 + traderIndex + 4 * index, 9 + traderIndex);
      const now = Math.max(plannedAt, lead.createdAt);
      if (traderIndex === 0 && index === 0) await insertFailedEmail(trader, email, now);
      else await callCommand(trader, 'sendComposedEmail', email, { now });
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
