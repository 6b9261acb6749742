import { DAY_MS } from '@tonnebook/shared/dates';
import { buildLeadLink, insertNote, insertTask } from '../../dev/fixtures/crm';
import { waitForEmail } from '../../dev/fixtures/inbox';
import { createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import {
  getButton,
  getText,
  getTextField,
  getTopSheet,
  openTab,
  pickOption,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const JAMNAGAR_BRASS = {
  company: 'Jamnagar Brass',
  contactName: 'R. Mehta',
  phone: '+91 555 0101',
  grades: ['Honey', 'Zorba'],
  status: 'Qualified',
};

test.describe('lead pipeline', { tag: ['@crm', '@deal-flow'] }, () => {
  test("hides a colleague's lead from a Trader", async ({ page, tenant }) => {
    await insertLead(tenant.trader, JAMNAGAR_BRASS);
    await insertLead(tenant.colleague, { company: 'Penang Aluminium' });
    await signInAs(page, tenant.trader);

    await openTab(page, 'Leads');

    await expect(getText(page, 'Jamnagar Brass')).toBeVisible();
    await expect(getText(page, '1 open')).toBeVisible();
    await expect(getText(page, 'Penang Aluminium')).toBeHidden();
  });

  test('adds a lead, loses it, reopens it and wins it', async ({ page, tenant }) => {
    const listLeads = () => tenant.records.listRecords({ collection: 'leads' });
    await signInAs(page, tenant.trader);
    await openTab(page, 'Leads');
    await expect(getText(page, 'No leads yet')).toBeVisible();
    await captureScreen(page, 'crm/leads-empty');
    await getButton(page, 'Add lead').first().click();
    await getTextField(page, 'Company').fill('Öz Metal');
    await pickOption(page, 'Country', 'Türkiye');
    await pickOption(page, 'Grades of interest', 'Zorba');
    await captureScreen(page, 'crm/lead-form');
    await getButton(page, 'Save lead').click();

    await getButton(page, 'More actions').click();
    await captureScreen(page, 'crm/lead-menu');
    await getButton(page, 'Mark as lost').click();
    await getButton(page, 'Price too high').click();
    await captureScreen(page, 'crm/lost-reason');
    await getButton(getTopSheet(page), 'Mark as lost').click();
    await expect
      .poll(listLeads)
      .toMatchObject([
        { status: 'Lost', lostReason: 'Price too high', closedAt: expect.any(Number) },
      ]);
    await captureScreen(page, 'crm/lead-lost');

    await getButton(page, 'Reopen').click();
    await expect.poll(listLeads).toMatchObject([{ status: 'Contacted', closedAt: null }]);
    for (const status of ['Qualified', 'Quoted', 'Won']) {
      await page.getByRole('radio', { name: status, exact: true }).click();
      await expect.poll(listLeads).toMatchObject([{ status }]);
    }

    expect(await listLeads()).toMatchObject([
      { company: 'Öz Metal', country: 'TR', grades: ['Zorba'], closedAt: expect.any(Number) },
    ]);
  });
});

test.describe('leads', { tag: '@crm' }, () => {
  test('combines search and filters over leads beyond the loaded page', async ({
    page,
    tenant,
  }) => {
    const { trader, colleague } = tenant;
    const lastWeek = Date.now() - 7 * DAY_MS;
    const match = { country: 'TR', grades: ['Zorba'], status: 'Contacted' };
    await Promise.all([
      insertLead(trader, { ...match, company: 'İzmir Çelik' }, lastWeek),
      insertLead(colleague, { ...match, company: 'Ege İzmir Hurda' }, lastWeek),
      insertLead(trader, { ...match, company: 'Izmir Bakır', grades: ['Honey'] }, lastWeek),
      insertLead(trader, { ...match, company: 'IZMIR Döküm', status: 'New' }, lastWeek),
      ...Array.from({ length: 20 }, (_, index) =>
        insertLead(trader, { company: `Yard ${index}` }, lastWeek + DAY_MS),
      ),
    ]);
    await signInAs(page, tenant.manager);
    await openTab(page, 'Leads');
    const matches = getText(page, /(İ|I)zmir|IZMIR/);

    await page.getByRole('searchbox', { name: 'Search company' }).fill('izmir');
    await expect(matches).toHaveCount(4);
    await page.getByRole('radio', { name: 'Contacted' }).click();
    await getButton(page, 'Filters').click();
    await pickOption(page, 'Owner', trader.name);
    await pickOption(page, 'Grade', 'Zorba');
    await captureScreen(page, 'crm/lead-filters');
    await getButton(page, 'Show leads').click();

    await expect(matches).toHaveText(['İzmir Çelik']);
    await captureScreen(page, 'crm/leads-filtered');
  });

  test("warns of a colleague's duplicate without showing it", async ({ page, tenant }) => {
    await insertLead(tenant.colleague, { company: 'Mundra Alloys Pvt Ltd' });
    await signInAs(page, tenant.trader, '/leads/new');

    await getTextField(page, 'Company').fill('mundra alloys');
    await expect(getText(page, /^A colleague may already work/)).toBeVisible();
    await pickOption(page, 'Country', 'Pakistan');
    await getButton(page, 'Save lead').click();

    await expect(page.getByRole('dialog', { name: 'This may be a duplicate' })).toBeVisible();
    await expect(page.getByText(/Pvt Ltd|Wei Lim/)).toHaveCount(0);
    await captureScreen(page, 'crm/duplicate');
    await getButton(page, 'Save anyway').click();
    await expect(page.getByRole('heading', { name: 'mundra alloys' })).toBeVisible();
  });

  test("shows a Manager's note and email on the Trader's timeline", async ({
    page,
    secondPage,
    tenant,
  }) => {
    const email = generateEmailAddress('buyer');
    const lead = await insertLead(tenant.trader, {
      ...JAMNAGAR_BRASS,
      email,
      notes: 'Met at the Dubai recycling conference.',
    });
    await insertNote(tenant.trader, lead);
    await insertTask(tenant.trader, {
      ...buildLeadLink(lead),
      dueAt: Date.now() - DAY_MS,
      isReminderPending: false,
    });
    const quotation = await createQuotation(tenant.trader, lead, { status: 'Sent' });
    await signInAs(secondPage, tenant.manager, `/leads/${lead.id}`);

    await getButton(secondPage, 'Add a note').click();
    await getTextField(secondPage, 'Note').fill('Offer 30 days’ credit');
    await captureScreen(secondPage, 'crm/note-form');
    await getButton(secondPage, 'Save note').click();
    await getButton(secondPage, 'Email').click();
    await getTextField(secondPage, 'Subject').fill('Zorba 95/2, CFR Mundra');
    await getTextField(secondPage, 'Message').fill('Three containers are ready.');
    await getButton(secondPage, /^Send/).click();
    await waitForEmail(email);
    await signInAs(page, tenant.trader, `/leads/${lead.id}`);

    await expect(getButton(page, /^Offer 30 days’ credit Note · Daniel Okoro/)).toBeVisible();
    await expect(getText(page, /^Email sent · Daniel Okoro/)).toBeVisible();
    await expect(getText(page, 'Moved to Quoted')).toBeVisible();
    await expect(getText(page, quotation.number)).toBeVisible();
    await captureScreen(page, 'crm/lead');
    for (const tab of ['Details', 'Quotations']) {
      await openTab(page, tab);
      await captureScreen(page, `crm/lead-${tab.toLowerCase()}`);
    }
  });
});
