import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildLeadLink, insertCustomer, insertNote, insertTask } from '../../../dev/fixtures/crm';
import { insertLead, insertRecord, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { insertQuotationStub } from './inputs';

let tenant: TestTenant;
let lead;
beforeEach(async () => {
  tenant = await createTestTenant();
  lead = await insertLead(tenant.trader);
});

function reassignToColleague(buyerIds = [lead.id]) {
  return callCommand(tenant.manager, 'reassignBuyers', { buyerIds, ownerId: tenant.colleague.id });
}

function reassignTraderWork(options = {}) {
  return callCommand(
    tenant.admin,
    'reassignMemberWork',
    { memberId: tenant.trader.id, ownerId: tenant.colleague.id },
    options,
  );
}

async function getOwnerName(collection, { id }) {
  const { ownerId, assigneeId, traderId } = await tenant.records.getRecord(collection, id);
  return ['trader', 'colleague', 'manager'].find(
    (name) => tenant[name].id === (ownerId ?? assigneeId ?? traderId),
  );
}

function insertLeads(leadCount: number) {
  return Promise.all(Array.from({ length: leadCount }, () => insertLead(tenant.trader)));
}

describe('reassignBuyers', () => {
  it('gives the previous owner not-found', async () => {
    await reassignToColleague();

    await expect(
      callCommand(tenant.trader, 'convertLead', { leadId: lead.id }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  it('moves the notes and activities and keeps their authors', async () => {
    const note = await insertNote(tenant.trader, lead);
    const activity = await insertRecord(tenant.trader, 'activities', {
      ownerId: lead.ownerId,
      linkedId: lead.id,
    });

    await reassignToColleague();

    expect(await tenant.records.getRecord('notes', note.id)).toMatchObject({
      ownerId: tenant.colleague.id,
      authorId: tenant.trader.id,
    });
    expect(await getOwnerName('activities', activity)).toBe('colleague');
  });

  it('moves open tasks with their reminders and leaves completed ones', async () => {
    const openTask = await insertTask(tenant.trader, buildLeadLink(lead));
    const doneTask = await insertTask(tenant.trader, { ...buildLeadLink(lead), done: true });

    await reassignToColleague();

    expect(await tenant.records.getRecord('tasks', openTask.id)).toMatchObject({
      assigneeId: tenant.colleague.id,
      isReminderPending: true,
    });
    expect(await getOwnerName('tasks', doneTask)).toBe('trader');
  });

  it.each([
    [{ status: 'Draft' }, 'colleague'],
    [{ status: 'Accepted' }, 'colleague'],
    [{ status: 'Accepted', contractId: 'contract-1' }, 'trader'],
    [{ status: 'Expired' }, 'trader'],
  ])('leaves a quotation with %o to the %s', async (state, expected) => {
    const quotation = await insertQuotationStub(tenant.trader, { leadId: lead.id, ...state });

    await reassignToColleague();

    expect(await getOwnerName('quotations', quotation)).toBe(expected);
  });

  it('moves a converted lead with its customer and leaves the contracts', async () => {
    await callCommand(tenant.trader, 'convertLead', { leadId: lead.id });
    const contract = await insertRecord(tenant.trader, 'contracts', {
      customerId: lead.id,
      traderId: tenant.trader.id,
    });

    await reassignToColleague();

    expect(await getOwnerName('leads', lead)).toBe('colleague');
    expect(await getOwnerName('customers', lead)).toBe('colleague');
    expect(await getOwnerName('contracts', contract)).toBe('trader');
  });

  it('notifies the new owner with a link to the lead', async () => {
    await reassignToColleague();

    expect(await tenant.records.listRecords({ collection: 'notifications' })).toMatchObject([
      {
        recipientId: tenant.colleague.id,
        title: 'Lead assigned to you',
        link: { collection: 'leads', id: lead.id },
      },
    ]);
  });

  it('moves more leads than one `in` filter holds, with one notification', async () => {
    const leads = await insertLeads(35);
    const lastTask = await insertTask(tenant.trader, buildLeadLink(leads.at(-1)));

    await reassignToColleague(leads.map(({ id }) => id));

    expect(await getOwnerName('tasks', lastTask)).toBe('colleague');
    expect(await tenant.records.listRecords({ collection: 'notifications' })).toMatchObject([
      { title: '35 leads assigned to you' },
    ]);
  });

  it('moves nothing when one id is unknown', async () => {
    await expect(reassignToColleague([lead.id, 'missing'])).rejects.toMatchObject({
      code: 'not-found',
    });

    expect(await getOwnerName('leads', lead)).toBe('trader');
  });

  it('rejects a deactivated new owner', async () => {
    await patchRecord(tenant.admin, 'members', tenant.colleague.id, { active: false });

    await expect(reassignToColleague()).rejects.toMatchObject({ code: 'assignee-inactive' });
  });

  it('rejects more than 100 ids', async () => {
    await expect(reassignToColleague(Array(101).fill(lead.id))).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('reassignMemberWork', () => {
  it("moves a deactivated member's open leads, customers, tasks and quotations", async () => {
    const work = {
      leads: lead,
      customers: await insertCustomer(tenant.trader),
      tasks: await insertTask(tenant.trader),
      quotations: await insertQuotationStub(tenant.trader, {
        leadId: (await insertLead(tenant.manager)).id,
      }),
    };
    await patchRecord(tenant.admin, 'members', tenant.trader.id, { active: false });

    await reassignTraderWork();

    for (const [collection, record] of Object.entries(work)) {
      expect(await getOwnerName(collection, record), collection).toBe('colleague');
    }
  });

  it('leaves Lost leads and completed tasks, which count in past scores', async () => {
    const lostLead = await insertLead(tenant.trader, { status: 'Lost', lostReason: 'Price' });
    const doneTask = await insertTask(tenant.trader, { done: true });

    await reassignTraderWork();

    expect(await getOwnerName('leads', lostLead)).toBe('trader');
    expect(await getOwnerName('tasks', doneTask)).toBe('trader');
  });

  it('moves more leads than one transaction takes', async () => {
    await insertLeads(64);

    await reassignTraderWork();

    expect(
      await tenant.records.listRecords({
        collection: 'leads',
        filters: [['ownerId', '==', tenant.colleague.id]],
      }),
    ).toHaveLength(65);
  });

  it('does not move later work when it is replayed', async () => {
    await reassignTraderWork({ operationId: 'replayed' });
    const laterLead = await insertLead(tenant.trader);

    await reassignTraderWork({ operationId: 'replayed' });

    expect(await getOwnerName('leads', laterLead)).toBe('trader');
  });

  it('rejects the member as their own successor', async () => {
    const input = { memberId: tenant.trader.id, ownerId: tenant.trader.id };

    await expect(callCommand(tenant.admin, 'reassignMemberWork', input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});
