import type { Page } from '@playwright/test';
import { callCommand } from '../../dev/fixtures/commands';
import { createInvoicedDeal, createPayment } from '../../dev/fixtures/deals';
import { insertLead, patchRecord } from '../../dev/fixtures/records';
import {
  chooseMenuAction,
  fillFields,
  getButton,
  getText,
  getTextField,
  openPath,
  pickOption,
  signInAs,
  submitSheet,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { goOffline, goOnline, waitUntilQueueIsEmpty } from './network';

async function queueNewLead(page: Page) {
  await goOffline(page);
  await fillFields(page, { Company: 'Öz Metal' });
  await pickOption(page, 'Country', 'Türkiye');
  await getButton(page, 'Save lead').click();
  await expect(getText(page, /1 change waiting/)).toBeVisible();
}

async function queueLeadEdit(page: Page, editor, lead) {
  await signInAs(page, editor, `/leads/${lead.id}`);
  await chooseMenuAction(page, 'Edit lead');
  await goOffline(page);
  await page.getByRole('textbox', { name: /^Contact/ }).fill('R. Mehta');
  await getButton(page, 'Save lead').click();
  await expect(getText(page, /1 change waiting/)).toBeVisible();
}

async function queuePayment(page: Page, tenant, amount: string) {
  const { invoice } = await createInvoicedDeal(tenant.trader);
  await signInAs(page, tenant.trader, `/receivables/${invoice.id}`);
  await expect(getButton(page, 'Record payment')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Record payment').click();
  await fillFields(page, { 'Amount received': amount });
  await submitSheet(page, 'Record payment');
  return invoice;
}

test.describe('queued writes', { tag: '@offline' }, () => {
  test('sends an offline lead and then its task, after a restart', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader, '/leads/new');
    await queueNewLead(page);
    await getButton(page, 'Add task').first().click();
    await page.getByRole('dialog').getByRole('textbox').first().fill('Call about Zorba');
    await submitSheet(page, 'Save task');

    await page.goto('/leads');
    await expect(getText(page, 'Waiting')).toBeVisible();
    await captureScreen(page, 'offline/pending-lead');
    await goOnline(page);

    await waitUntilQueueIsEmpty(page);
    const leads = await tenant.records.listRecords({ collection: 'leads' });
    const tasks = await tenant.records.listRecords({ collection: 'tasks' });
    expect(leads).toMatchObject([{ company: 'Öz Metal' }]);
    expect(tasks).toMatchObject([{ title: 'Call about Zorba', linkedId: leads[0].id }]);
    expect(tasks[0].createdAt).toBeGreaterThan(leads[0].createdAt);
  });

  test('shows a queued payment as waiting, and as paid only once it is sent', async ({
    page,
    tenant,
  }) => {
    await queuePayment(page, tenant, '10,000');

    await expect(getText(page, 'Waiting').first()).toBeVisible();
    await expect(getText(page, 'Open')).toBeVisible();
    await captureScreen(page, 'offline/pending-payment');
    await goOnline(page);
    await expect(getText(page, 'Settled in full')).toBeVisible();
  });

  test('reopens a rejected payment for editing', async ({ page, tenant }) => {
    const invoice = await queuePayment(page, tenant, '7,000');
    await createPayment(tenant.manager, invoice.id, { amount: '4000' });
    await goOnline(page);
    await getButton(page, 'View').click();
    await expect(getText(page, 'That is more than the balance of USD 6,000.00.')).toBeVisible();
    await captureScreen(page, 'offline/rejected');

    await getButton(page, 'Edit').click();
    await expect(getTextField(page, 'Amount received')).toHaveValue('7,000.00');
    await fillFields(page, { 'Amount received': '6,000' });
    await submitSheet(page, 'Record payment');

    await expect(getText(page, 'Settled in full')).toBeVisible();
    await waitUntilQueueIsEmpty(page);
  });

  const concurrentChanges = {
    reassigned: (tenant, lead) =>
      patchRecord(tenant.manager, 'leads', lead.id, { ownerId: tenant.colleague.id }),
    deleted: (tenant, lead) => callCommand(tenant.admin, 'deleteLead', { leadId: lead.id }),
  };
  for (const [change, applyChange] of Object.entries(concurrentChanges)) {
    test(`keeps an edit, with the reason, when its lead was ${change} meanwhile`, async ({
      page,
      tenant,
    }) => {
      const lead = await insertLead(tenant.trader);
      await queueLeadEdit(page, tenant.trader, lead);
      await applyChange(tenant, lead);

      await goOnline(page);
      await expect(getText(page, '1 change not saved')).toBeVisible();
      await getButton(page, 'View').click();

      await expect(getText(page, /couldn’t be saved.*deleted or reassigned/)).toBeVisible();
      expect((await tenant.records.findRecord('leads', lead.id))?.contactName).not.toBe('R. Mehta');
    });
  }

  test("keeps both people's changes when a lead was edited meanwhile", async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader);
    await queueLeadEdit(page, tenant.manager, lead);
    await patchRecord(tenant.trader, 'leads', lead.id, { phone: '+91 98200 00002' });

    await goOnline(page);
    await expect(getText(page, /^Someone else changed this record/)).toBeVisible();
    await expect(getText(page, /^You’re offline/)).toBeHidden();
    await getButton(page, 'Edit').click();
    await getButton(page, 'Save lead').click();

    await expect
      .poll(() => tenant.records.getRecord('leads', lead.id))
      .toMatchObject({ contactName: 'R. Mehta', phone: '+91 98200 00002' });
  });

  test('asks before signing out with unsent writes', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader, '/leads/new');
    await queueNewLead(page);
    await openPath(page, '/more');

    await getButton(page, 'Sign out').click();

    await expect(
      getText(page, '1 change hasn’t reached the server. Signing out deletes it.'),
    ).toBeVisible();
    await captureScreen(page, 'offline/sign-out');
  });

  test('says that an action with a one-time code needs a connection', async ({ page, tenant }) => {
    await signInAs(page, tenant.admin, `/commission-policies/${tenant.trader.id}`);
    await expect(getText(page, 'No rate yet')).toBeVisible();
    await goOffline(page);
    await getButton(page, 'Add rate').click();
    await fillFields(page, { 'Commission rate': '1.5' });

    await getButton(page, 'Save rate').click();

    await expect(getText(page, /^This needs a connection/)).toBeVisible();
  });
});
