import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertTask } from '../../../dev/fixtures/crm';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { sendTaskReminders } from '../../src/jobs/sendTaskReminders';
import { attachDevice, listPushes } from './pushFixtures';

const now = Date.now();
let tenant: TestTenant;
let token: string;
beforeEach(async () => {
  tenant = await createTestTenant();
  token = await attachDevice(tenant.trader);
});

function insertDueTask(dueAt: number) {
  return insertTask(tenant.trader, { title: 'Call Rahul', dueAt });
}

describe('sendTaskReminders', () => {
  it('pushes a due task to the assignee, with a link to it', async () => {
    const task = await insertDueTask(now);

    await sendTaskReminders(now);

    expect(listPushes(token)).toMatchObject([
      {
        title: 'Call Rahul',
        channelId: 'reminders',
        data: { link: { collection: 'tasks', id: task.id } },
      },
    ]);
  });

  it('sends once when runs overlap and repeat', async () => {
    await insertDueTask(now);

    await Promise.all([sendTaskReminders(now), sendTaskReminders(now)]);
    await sendTaskReminders(now + MINUTE_MS);

    expect(listPushes(token)).toHaveLength(1);
  });

  it('sends a reminder that earlier runs missed', async () => {
    await insertDueTask(now - HOUR_MS);

    await sendTaskReminders(now);

    expect(listPushes(token)).toHaveLength(1);
  });

  it('waits for a due time that comes before the next run', async () => {
    await insertDueTask(now + 1_500);
    const startedAt = Date.now();

    await sendTaskReminders(now);

    expect(listPushes(token)).toHaveLength(1);
    expect(listPushes(token)[0].receivedAt - startedAt).toBeGreaterThanOrEqual(1_500);
  });

  it('sends nothing for a completed task', async () => {
    const task = await insertDueTask(now);
    await patchRecord(tenant.trader, 'tasks', task.id, { done: true });

    await sendTaskReminders(now);

    expect(await tenant.records.listRecords({ collection: 'notifications' })).toEqual([]);
  });

  it('sends at the new time when a task is rescheduled while a run waits for it', async () => {
    const task = await insertDueTask(now + 5_000);
    const waitingRun = sendTaskReminders(now);
    await delay(500);

    await patchRecord(tenant.trader, 'tasks', task.id, { dueAt: now + HOUR_MS });
    await waitingRun;
    expect(listPushes(token)).toEqual([]);
    await sendTaskReminders(now + HOUR_MS);

    expect(listPushes(token)).toHaveLength(1);
  });

  it('reminds only the new assignee of a reassigned task', async () => {
    const colleagueToken = await attachDevice(tenant.colleague);
    const task = await insertDueTask(now);
    await patchRecord(tenant.manager, 'tasks', task.id, { assigneeId: tenant.colleague.id });

    await sendTaskReminders(now);

    expect([listPushes(token).length, listPushes(colleagueToken).length]).toEqual([0, 1]);
  });

  it('lists the reminder for a user without a push token', async () => {
    await insertTask(tenant.colleague, { dueAt: now });

    await sendTaskReminders(now);

    expect(await tenant.records.listRecords({ collection: 'notifications' })).toMatchObject([
      { recipientId: tenant.colleague.id, isRead: false },
    ]);
  });

  it('sends more than one page of reminders in a run', async () => {
    await Promise.all(Array.from({ length: 55 }, () => insertDueTask(now)));

    await sendTaskReminders(now);

    expect(listPushes(token)).toHaveLength(55);
  });
});
