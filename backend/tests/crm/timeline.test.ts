import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildLeadLink, insertTask } from '../../../dev/fixtures/crm';
import { insertLead, insertRecord, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { getCollection } from '../../src/services/references';
import { handleTimelineWrite } from '../../src/triggers/timeline';
import { insertQuotationStub } from './inputs';

let tenant: TestTenant;
let lead;
beforeAll(async () => {
  tenant = await createTestTenant();
});
beforeEach(async () => {
  lead = await insertLead(tenant.trader);
});

/** Patches the record as the Trader, and returns the event that Firestore would deliver. */
async function capturePatchEvent(collection, { id }, patch) {
  const reference = getCollection(tenant.tenantId, collection).doc(id);
  const before = await reference.get();
  await patchRecord(tenant.trader, collection, id, patch);
  return {
    id: randomUUID(),
    params: { tenantId: tenant.tenantId },
    data: { before, after: await reference.get() },
  };
}

async function patchAndTrigger(collection, record, patch) {
  await handleTimelineWrite(await capturePatchEvent(collection, record, patch));
}

function listActivities() {
  return tenant.records.listRecords({
    collection: 'activities',
    filters: [['linkedId', '==', lead.id]],
  });
}

describe('handleTimelineWrite', () => {
  it('logs a status change once when its event is delivered twice', async () => {
    const event = await capturePatchEvent('leads', lead, { status: 'Lost', lostReason: 'Price' });

    await handleTimelineWrite(event);
    await handleTimelineWrite(event);

    expect(await listActivities()).toMatchObject([
      { actorId: tenant.trader.id, event: { kind: 'status', status: 'Lost', lostReason: 'Price' } },
    ]);
  });

  it('logs nothing for a contact edit', async () => {
    await patchAndTrigger('leads', lead, { contactName: 'R. Mehta' });

    expect(await listActivities()).toEqual([]);
  });

  it('gives a late event to the current owner', async () => {
    const event = await capturePatchEvent('leads', lead, { status: 'Qualified' });
    await callCommand(tenant.manager, 'reassignBuyers', {
      buyerIds: [lead.id],
      ownerId: tenant.colleague.id,
    });

    await handleTimelineWrite(event);

    expect(await listActivities()).toMatchObject([{ ownerId: tenant.colleague.id }]);
  });

  it('logs nothing for a lead that was deleted meanwhile', async () => {
    const event = await capturePatchEvent('leads', lead, { status: 'Qualified' });
    await callCommand(tenant.trader, 'deleteLead', { leadId: lead.id });

    await handleTimelineWrite(event);

    expect(await listActivities()).toEqual([]);
  });

  it("shows a Manager's email to the lead's Trader", async () => {
    const emailLog = await insertRecord(tenant.manager, 'emailLogs', {
      senderId: tenant.manager.id,
      relatedId: lead.id,
      subject: 'Zorba 95/2',
      status: 'Queued',
    });

    await patchAndTrigger('emailLogs', emailLog, { status: 'Sent' });

    expect(await listActivities()).toMatchObject([
      {
        ownerId: tenant.trader.id,
        actorId: tenant.manager.id,
        event: { kind: 'email', status: 'Sent', subject: 'Zorba 95/2' },
      },
    ]);
  });

  it("shows a quotation's latest status when its events arrive out of order", async () => {
    const quotation = await insertQuotationStub(tenant.trader, {
      leadId: lead.id,
      status: 'Draft',
    });
    const sentEvent = await capturePatchEvent('quotations', quotation, { status: 'Sent' });
    await patchAndTrigger('quotations', quotation, { status: 'Accepted' });

    await handleTimelineWrite(sentEvent);

    expect(await listActivities()).toMatchObject([
      { event: { kind: 'quotation', status: 'Accepted' } },
    ]);
  });

  it('shows a task only while it is completed', async () => {
    const task = await insertTask(tenant.trader, buildLeadLink(lead));

    await patchAndTrigger('tasks', task, { done: true, completedAt: Date.now() });
    expect(await listActivities()).toMatchObject([{ event: { kind: 'task', title: task.title } }]);

    await patchAndTrigger('tasks', task, { done: false, completedAt: null });
    expect(await listActivities()).toEqual([]);
  });

  it("puts a renamed lead's name on its tasks", async () => {
    const task = await insertTask(tenant.trader, buildLeadLink(lead));

    await patchAndTrigger('leads', lead, { company: 'Mundra Metals' });

    expect(await tenant.records.getRecord('tasks', task.id)).toMatchObject({
      linkedLabel: 'Mundra Metals',
    });
  });
});
