import { buildLeadPatch } from '@tonnebook/shared/crm/leads';
import { DAY_MS, HOUR_MS } from '@tonnebook/shared/dates';
import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { ActivityEvent, Lead, LeadStatus } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import { buildSearchKey } from '@tonnebook/shared/search';
import type { Instant } from '@tonnebook/shared/values';
import { saveActivity, type NewActivity } from '../../backend/src/services/crm/activities';
import {
  buildEmailActivity,
  buildQuotationActivity,
  buildTaskActivity,
} from '../../backend/src/services/crm/activityEvents';
import { runRecordTransaction } from '../../backend/src/services/recordTransaction';
import { callCommand } from '../fixtures/commands';
import { buildLeadLink, insertNote, insertTask } from '../fixtures/crm';
import { insertLead, insertRecord, patchRecord } from '../fixtures/records';
import { DEMO_BUYERS, DIALLING_CODES, type DemoBuyer } from './crmBuyers';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

const STATUS_PATHS: Record<LeadStatus, LeadStatus[]> = {
  New: [],
  Contacted: ['Contacted'],
  Qualified: ['Contacted', 'Qualified'],
  Quoted: ['Contacted', 'Qualified', 'Quoted'],
  Won: ['Contacted', 'Qualified', 'Quoted', 'Won'],
  Lost: ['Contacted', 'Qualified', 'Lost'],
};
const LOST_REASONS = ['Price too high', 'Bought elsewhere', 'Wanted 90 days’ credit', 'No reply'];
const TASK_TITLES = [
  'Call about next month’s volumes',
  'Send yard photos',
  'Confirm the discharge port',
  'Ask for their import licence',
  'Follow up on our price',
];
const DUE_DAY_OFFSETS = [1, 0, -1, 3, 0, 7, 2];

function pickCyclically<Value>(values: Value[], index: number): Value {
  return values[index % values.length] as Value;
}

async function insertActivity(
  owner: Member,
  lead: Lead,
  event: ActivityEvent,
  now: Instant,
): Promise<void> {
  await insertRecord(
    owner,
    'activities',
    { ownerId: owner.id, actorId: owner.id, linkedId: lead.id, event },
    { now },
  );
}

/** Creates the lead and advances it one status a day. */
async function seedLead(owner: Member, buyer: DemoBuyer, index: number): Promise<Lead> {
  const [company, contactName, country, grades, finalStatus, ageDays] = buyer;
  const domain = buildSearchKey(company).replace(/[^a-z]/g, '') || 'buyer';
  const email = `${buildSearchKey(contactName).replaceAll(' ', '.')}@${domain}.example`;
  const phone = `+${DIALLING_CODES[country]} 555 0${100 + index}`;
  const lead = await insertLead(
    owner,
    { company, contactName, country, grades, email, phone },
    getInstantDaysAgo(ageDays, 9),
  );

  for (const [stepIndex, status] of STATUS_PATHS[finalStatus].entries()) {
    const now = getInstantDaysAgo(ageDays - stepIndex - 1, 10 + (index % 7));
    const lostReason = status === 'Lost' ? pickCyclically(LOST_REASONS, index) : '';
    await patchRecord(
      owner,
      'leads',
      lead.id,
      buildLeadPatch(lead, { status, lostReason }, now),
      now,
    );
    await insertActivity(owner, lead, { kind: 'status', status, lostReason }, now);
    if (status === 'Qualified') {
      await insertNote(
        owner,
        lead,
        `Wants ${25 * (2 + (index % 5))} t of ${grades[0]} a month`,
        now - HOUR_MS,
      );
    }
    if (status === 'Won') {
      await callCommand(owner, 'convertLead', { leadId: lead.id }, { now });
      await patchRecord(
        owner,
        'customers',
        lead.id,
        { address: `Plot ${11 + index * 7}, Industrial Estate` },
        now,
      );
      await insertActivity(owner, lead, { kind: 'converted' }, now + 1);
    }
  }
  return lead;
}

/** A first call that is done, late for every fifth lead, and a follow-up for most open leads. */
async function seedTasks(
  owner: Member,
  lead: Lead,
  buyer: DemoBuyer,
  index: number,
): Promise<void> {
  const [, , , , status] = buyer;
  const link = buildLeadLink(lead);
  if (status !== 'New') {
    const dueAt = lead.createdAt + DAY_MS;
    const completedAt = dueAt + (index % 5 === 0 ? 1 : -1) * HOUR_MS;
    await insertTask(
      owner,
      { ...link, title: 'Introductory call', dueAt, done: true, completedAt },
      lead.createdAt,
    );
  }
  if (status === 'Won' || status === 'Lost' || index % 9 === 4) return;
  const dueAt =
    getInstantDaysAgo(1, 10 + (index % 8)) + (1 + pickCyclically(DUE_DAY_OFFSETS, index)) * DAY_MS;
  await insertTask(owner, {
    ...link,
    title: pickCyclically(TASK_TITLES, index),
    dueAt,
    isReminderPending: dueAt > Date.now(),
  });
}

export async function seedCrm({ admin, manager, traders }: DemoCompany): Promise<void> {
  await Promise.all(
    DEMO_BUYERS.map(async (buyer, index) => {
      const owner = pickCyclically(traders, index);
      const lead = await seedLead(owner, buyer, index);
      await seedTasks(owner, lead, buyer, index);
      if (index % 16 === 0)
        await insertNote(
          manager,
          lead,
          'Ask for a 20% advance on the first two containers.',
          lead.createdAt + HOUR_MS,
        );
    }),
  );
  const dueAt = getInstantDaysAgo(1, 9) + 2 * DAY_MS;
  await insertTask(manager, { title: 'Review the pipeline with the desk', dueAt });
  await insertTask(admin, { title: 'Check last month’s commission', dueAt });
}

/** Seeding runs without triggers, so this writes the activities that they would. It runs last. */
export async function seedTimelines({ records }: DemoCompany): Promise<void> {
  const context = { tenantId: records.tenantId, actorId: SYSTEM_ACTOR_ID, now: Date.now() };
  const activities = new Map<string, NewActivity | undefined>();
  for (const task of await records.listRecords({ collection: 'tasks' }))
    activities.set(`tasks-${task.id}`, buildTaskActivity(task));
  for (const quotation of await records.listRecords({ collection: 'quotations' }))
    activities.set(`quotations-${quotation.id}`, buildQuotationActivity(quotation));
  for (const emailLog of await records.listRecords({ collection: 'emailLogs' }))
    activities.set(`emailLogs-${emailLog.id}`, buildEmailActivity(emailLog));

  await runRecordTransaction(context, (transaction) =>
    Promise.all(
      [...activities].map(
        ([activityId, activity]) => activity && saveActivity(transaction, activityId, activity),
      ),
    ),
  );
}
