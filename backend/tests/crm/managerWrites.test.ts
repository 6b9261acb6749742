import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer, insertNote, insertTask } from '../../../dev/fixtures/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { buildTaskInput, LEAD_INPUT } from './inputs';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

async function listNotifiedMemberIds(recordId: string) {
  const notifications = await tenant.records.listRecords({ collection: 'notifications' });
  return notifications
    .filter(({ link }) => link.id === recordId)
    .map(({ recipientId }) => recipientId);
}

describe('createLead', () => {
  it('notifies the Trader for whom a Manager adds a lead', async () => {
    const leadId = randomUUID();

    await callCommand(tenant.manager, 'createLead', {
      leadId,
      ownerId: tenant.trader.id,
      lead: LEAD_INPUT,
    });

    expect(await tenant.records.getRecord('leads', leadId)).toMatchObject({
      ownerId: tenant.trader.id,
    });
    expect(await listNotifiedMemberIds(leadId)).toEqual([tenant.trader.id]);
  });

  it('rejects the id of a customer', async () => {
    const { id } = await insertCustomer(tenant.colleague);

    const result = callCommand(tenant.manager, 'createLead', {
      leadId: id,
      ownerId: tenant.trader.id,
      lead: LEAD_INPUT,
    });

    await expect(result).rejects.toMatchObject({ code: 'already-exists' });
  });
});

describe('updateCustomer', () => {
  it('makes a renamed customer searchable by its new name', async () => {
    const { id } = await insertCustomer(tenant.trader);

    await callCommand(tenant.manager, 'updateCustomer', {
      customerId: id,
      version: 1,
      changes: { company: 'İzmir Çelik' },
    });

    expect((await tenant.records.getRecord('customers', id)).searchTokens).toContain('celik');
  });

  it('ignores server-only fields in the changes', async () => {
    const { id } = await insertCustomer(tenant.trader);

    await callCommand(tenant.manager, 'updateCustomer', {
      customerId: id,
      version: 1,
      changes: { kycStatus: 'Approved' },
    });

    expect(await tenant.records.getRecord('customers', id)).toMatchObject({
      kycStatus: 'NotStarted',
    });
  });
});

describe("a Manager's note", () => {
  it("belongs to the lead's Trader and names the Manager as its author", async () => {
    const lead = await insertLead(tenant.trader);
    const noteId = randomUUID();

    await callCommand(tenant.manager, 'createNote', {
      noteId,
      buyerId: lead.id,
      text: 'Offer 30 days',
    });

    expect(await tenant.records.getAccessibleRecord(tenant.trader, 'notes', noteId)).toMatchObject({
      authorId: tenant.manager.id,
      text: 'Offer 30 days',
    });
  });

  it('cannot be deleted by the Trader', async () => {
    const note = await insertNote(tenant.manager, await insertLead(tenant.trader));

    await expect(
      callCommand(tenant.trader, 'deleteNote', { noteId: note.id }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('createTask', () => {
  it('notifies the assignee and schedules the reminder', async () => {
    const taskId = randomUUID();

    await callCommand(tenant.manager, 'createTask', {
      taskId,
      task: buildTaskInput(tenant.trader),
    });

    expect(await tenant.records.getRecord('tasks', taskId)).toMatchObject({
      isReminderPending: true,
    });
    expect(await listNotifiedMemberIds(taskId)).toEqual([tenant.trader.id]);
  });

  it('rejects a link to a missing record', async () => {
    const task = buildTaskInput(tenant.trader, {
      link: { type: 'Lead', id: 'missing', label: 'Öz Metal' },
    });

    await expect(
      callCommand(tenant.manager, 'createTask', { taskId: randomUUID(), task }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('updateTask', () => {
  function updateTask(task, changes, version = task.version) {
    return callCommand(tenant.manager, 'updateTask', { taskId: task.id, version, changes });
  }

  it('notifies a new assignee', async () => {
    const task = await insertTask(tenant.trader);

    await updateTask(task, { assigneeId: tenant.colleague.id });

    expect(await listNotifiedMemberIds(task.id)).toEqual([tenant.colleague.id]);
  });

  it('does not notify an unchanged assignee', async () => {
    const task = await insertTask(tenant.trader);

    await updateTask(task, { assigneeId: tenant.trader.id, title: 'Call again' });

    expect(await listNotifiedMemberIds(task.id)).toEqual([]);
  });

  it('schedules another reminder for a rescheduled task', async () => {
    const task = await insertTask(tenant.trader, { isReminderPending: false });

    await updateTask(task, { dueAt: task.dueAt + 1000 });

    expect(await tenant.records.getRecord('tasks', task.id)).toMatchObject({
      dueAt: task.dueAt + 1000,
      isReminderPending: true,
    });
  });

  it('rejects an edit that started from an earlier version', async () => {
    const task = await insertTask(tenant.trader);
    await updateTask(task, { title: 'First' });

    await expect(updateTask(task, { title: 'Second' })).rejects.toMatchObject({
      code: 'stale-version',
    });
  });
});
