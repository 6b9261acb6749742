import { DAY_MS } from '@tonnebook/shared/dates';
import { sendTaskReminders } from '../../backend/src/jobs/sendTaskReminders';
import { buildLeadLink, insertTask } from '../../dev/fixtures/crm';
import { insertLead, patchRecord } from '../../dev/fixtures/records';
import {
  chooseMenuAction,
  confirmWithOtp,
  getButton,
  getText,
  getTopSheet,
  openTab,
  pickOption,
  signInAs,
  submitSheet,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('reassignment', { tag: '@crm' }, () => {
  test('gives the old owner "Not found" and the new owner the reminder', async ({
    page,
    secondPage,
    tenant,
  }) => {
    const lead = await insertLead(tenant.trader);
    const task = await insertTask(tenant.trader, buildLeadLink(lead));
    await signInAs(secondPage, tenant.trader, `/leads/${lead.id}`);
    await expect(secondPage.getByRole('heading', { name: lead.company })).toBeVisible();
    await signInAs(page, tenant.manager, `/leads/${lead.id}`);

    await chooseMenuAction(page, 'Reassign');
    await pickOption(page, 'New owner', tenant.colleague.name);
    await captureScreen(page, 'crm/reassign');
    await submitSheet(page, 'Reassign');
    await expect(getText(page, /owner Wei Lim/)).toBeVisible();
    await patchRecord(tenant.manager, 'tasks', task.id, { dueAt: Date.now() });
    await sendTaskReminders(Date.now());

    await expect(getText(secondPage, 'Not found')).toBeVisible();
    const listReminders = async () =>
      (await tenant.records.listRecords({ collection: 'notifications' })).filter(
        ({ link }) => link.id === task.id,
      );
    await expect.poll(listReminders).toMatchObject([{ recipientId: tenant.colleague.id }]);
  });

  test('reassigns the selected leads and no others', async ({ page, tenant }) => {
    const { trader, colleague } = tenant;
    const phone = '+91 555 0101';
    await insertLead(trader, { company: 'مصنع الدمام للمعادن', country: 'SA', status: 'Won' });
    await insertLead(trader, {
      company: 'Shree Siddhivinayak Non-Ferrous Metals Recycling Private Ltd',
      phone,
      grades: ['Shredded (210/211)', 'Taint/Tabor', 'Zurik'],
    });
    const quotedLead = await insertLead(trader, {
      company: 'Öz Metal',
      contactName: 'E. Kaya',
      country: 'TR',
      phone,
      grades: ['Elmo'],
      status: 'Quoted',
    });
    const overdueLead = await insertLead(trader, {
      company: 'Jamnagar Brass',
      contactName: 'R. Mehta',
      phone,
      grades: ['Honey', 'Zorba'],
      status: 'Qualified',
    });
    await insertTask(trader, { ...buildLeadLink(quotedLead), dueAt: Date.now() + DAY_MS });
    await insertTask(trader, {
      ...buildLeadLink(overdueLead),
      dueAt: Date.now() - DAY_MS,
      isReminderPending: false,
    });
    await signInAs(page, tenant.manager);
    await openTab(page, 'Leads');
    await expect(getButton(page, /^Jamnagar Brass.*Overdue$/)).toBeVisible();
    await captureScreen(page, 'crm/leads');

    await getButton(page, 'Select leads').click();
    await page.getByRole('checkbox', { name: 'Öz Metal' }).click();
    await page.getByRole('checkbox', { name: 'Jamnagar Brass' }).click();
    await captureScreen(page, 'crm/leads-selection');
    await getButton(page, 'Reassign').click();
    await pickOption(page, 'New owner', colleague.name);
    await getButton(page.getByRole('dialog', { name: 'Reassign 2 leads' }), 'Reassign').click();

    await expect(getText(page, / · Wei Lim$/)).toHaveCount(2);
    await expect(getText(page, / · Omar Haddad$/)).toHaveCount(2);
  });

  test("offers to reassign a deactivated user's open work", async ({ page, tenant }) => {
    const { admin, trader, colleague, records } = tenant;
    const lead = await insertLead(trader);
    await signInAs(page, admin, `/users/${trader.id}`);

    await getButton(page, /^Deactivate/).click();
    await confirmWithOtp(page, admin, () => getButton(getTopSheet(page), /^Deactivate/).click());
    await pickOption(page, 'New owner', colleague.name);
    await captureScreen(page, 'crm/reassign-work');
    await submitSheet(page, 'Reassign');

    expect(await records.getRecord('leads', lead.id)).toMatchObject({ ownerId: colleague.id });
  });
});
