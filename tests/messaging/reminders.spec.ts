import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import { sendTaskReminders } from '../../backend/src/jobs/sendTaskReminders';
import { createNotification } from '../../backend/src/services/notifications/createNotification';
import { runRecordTransaction } from '../../backend/src/services/recordTransaction';
import type { ReceivedPush } from '../../dev/fakes/pushServer';
import { callCommand } from '../../dev/fixtures/commands';
import { insertLead } from '../../dev/fixtures/records';
import { LOOPBACK_HOST } from '../../dev/stack/addresses';
import { getCurrentPorts } from '../../dev/stack/environment';
import {
  fillDateField,
  getButton,
  getText,
  getTextField,
  openPath,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

/** A browser has no push token, so this attaches one as the member's phone would. */
async function attachPhone(member) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await callCommand(member, 'attachPushToken', { token });
  return token;
}

async function listPushes(token: string) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${getCurrentPorts().push}`);
  return ((await response.json()) as ReceivedPush[]).filter((message) => message.to === token);
}

test.describe('reminders', { tag: '@crm' }, () => {
  test.use({ timezoneId: 'UTC' });

  test('pushes a task that is due in a minute at its due time', async ({ page, tenant }) => {
    test.slow();
    const token = await attachPhone(tenant.trader);
    await signInAs(page, tenant.trader, '/tasks');
    await getButton(page, 'Add task').first().click();
    await getTextField(page, 'What needs doing').fill('Call Rahul about Zorba');
    const dueAt = Math.round(Date.now() / MINUTE_MS + 1) * MINUTE_MS;
    await fillDateField(page, 'Due date', new Date(dueAt).toISOString().slice(0, 10));
    await fillDateField(page, 'Time', new Date(dueAt).toISOString().slice(11, 16));
    await getButton(page, 'Save task').click();
    await expect
      .poll(() => tenant.records.listRecords({ collection: 'tasks' }))
      .toMatchObject([{ dueAt }]);

    // Stands in for the scheduler. The run that has the due time in its lookahead waits for it.
    await expect
      .poll(() => sendTaskReminders(Date.now()).then(() => listPushes(token)), {
        timeout: 3 * MINUTE_MS,
      })
      .toMatchObject([{ title: 'Call Rahul about Zorba' }]);

    const [{ receivedAt }] = await listPushes(token);
    expect(receivedAt).toBeGreaterThanOrEqual(dueAt);
    expect(receivedAt).toBeLessThanOrEqual(dueAt + MINUTE_MS);
    await openPath(page, '/notifications');
    await getButton(page, /Call Rahul about Zorba Task due/).click();
    await expect(page).toHaveURL(/\/tasks\/[\w-]+$/);
  });

  test('pushes a new notification at once and lists it under the bell', async ({
    page,
    tenant,
  }) => {
    const { tenantId, manager, trader } = tenant;
    const token = await attachPhone(trader);
    const lead = await insertLead(trader);
    await signInAs(page, trader);
    await getButton(page, 'Notifications').click();
    await expect(getText(page, 'You’re all caught up')).toBeVisible();
    await captureScreen(page, 'messaging/notifications-empty');
    await getButton(page, 'Back').click();

    await runRecordTransaction(
      { tenantId, actorId: manager.id, now: Date.now() },
      async (transaction) =>
        createNotification(transaction, {
          recipientId: trader.id,
          title: 'Lead assigned to you',
          body: 'International Non-Ferrous Recycling and Trading Company Ltd.',
          link: { collection: 'leads', id: lead.id },
        }),
    );

    await expect
      .poll(() => listPushes(token), { timeout: MINUTE_MS })
      .toMatchObject([{ title: 'Lead assigned to you' }]);
    await getButton(page, 'Notifications, some unread').click();
    await expect(getText(page, 'New')).toBeVisible();
    await captureScreen(page, 'messaging/notifications');
    await getButton(page, 'Mark all as read').click();
    await expect(getText(page, 'New')).toBeHidden();
  });
});
