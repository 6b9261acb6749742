import { DAY_MS } from '@tonnebook/shared/dates';
import { buildLeadLink, insertTask } from '../../dev/fixtures/crm';
import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, getTextField, openTab, pickOption, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('tasks', { tag: '@crm' }, () => {
  test('completes an overdue task, undoes that and snoozes it', async ({ page, tenant }) => {
    const link = buildLeadLink(await insertLead(tenant.trader));
    const task = await insertTask(tenant.trader, {
      ...link,
      dueAt: Date.now() - DAY_MS,
      isReminderPending: false,
    });
    await insertTask(tenant.trader, { title: 'Send yard photos' });
    await insertTask(tenant.trader, {
      ...link,
      title: 'Ask for their import licence and the pre-shipment certificate',
      dueAt: Date.now() + 3 * DAY_MS,
    });
    const getStoredTask = () => tenant.records.getRecord('tasks', task.id);
    await signInAs(page, tenant.trader);
    await expect(page.getByRole('tab', { name: /^More, 1 overdue/ })).toBeVisible();
    await openTab(page, 'More');
    await getButton(page, /^Tasks/).click();
    await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
    await captureScreen(page, 'crm/tasks');

    await page.getByRole('checkbox', { name: task.title }).click();
    await expect.poll(getStoredTask).toMatchObject({ done: true, completedAt: expect.any(Number) });
    await getButton(page, 'Undo').click();
    await expect.poll(getStoredTask).toMatchObject({ done: false, completedAt: null });
    await getButton(page, new RegExp(`^${task.title}`)).click();
    await expect(getButton(page, 'Mark as done')).toBeVisible();
    await captureScreen(page, 'crm/task');
    await getButton(page, 'Snooze').click();
    await captureScreen(page, 'crm/snooze');
    await getButton(page, /^3 days/).click();

    await expect.poll(getStoredTask).toMatchObject({ isReminderPending: true });
    expect((await getStoredTask()).dueAt).toBeGreaterThan(Date.now() + 2 * DAY_MS);
  });

  test('lets a Manager assign a linked task to a Trader', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader, { company: 'Öz Metal' });
    await signInAs(page, tenant.manager, '/tasks');
    await expect(getText(page, 'Nothing to do')).toBeVisible();
    await captureScreen(page, 'crm/tasks-empty');

    await getButton(page, 'Add task').first().click();
    await getTextField(page, 'What needs doing').fill('Confirm the discharge port');
    await page.getByRole('radio', { name: 'In 1 hour' }).click();
    await pickOption(page, 'Linked to', lead.company);
    await pickOption(page, 'Assigned to', tenant.trader.name);
    await captureScreen(page, 'crm/task-form');
    await getButton(page, 'Save task').click();
    await pickOption(page, 'Show tasks of', 'Everyone');

    await expect(getText(page, 'Öz Metal · Omar Haddad')).toBeVisible();
    expect(await tenant.records.listRecords({ collection: 'notifications' })).toMatchObject([
      { recipientId: tenant.trader.id, title: 'Task assigned to you' },
    ]);
  });
});
