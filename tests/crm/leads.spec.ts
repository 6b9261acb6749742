import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, getTextField, openTab, pickOption, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('leads', { tag: ['@crm', '@deal-flow'] }, () => {
  test("hides a colleague's lead from a Trader", async ({ page, tenant }) => {
    await insertLead(tenant.trader, {
      company: 'Jamnagar Brass',
      contactName: 'R. Mehta',
      grades: ['Honey', 'Zorba'],
    });
    await insertLead(tenant.colleague, { company: 'Penang Aluminium' });
    await signInAs(page, tenant.trader);

    await openTab(page, 'Leads');

    await expect(getText(page, 'Jamnagar Brass')).toBeVisible();
    await expect(getText(page, 'Penang Aluminium')).toBeHidden();
    await captureScreen(page, 'crm/leads');
  });

  test('adds a lead and moves it to Qualified', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader, '/leads/new');
    await getTextField(page, 'Company').fill('Öz Metal');
    await pickOption(page, 'Country', 'Türkiye');
    await pickOption(page, 'Grades of interest', 'Zorba');
    await captureScreen(page, 'crm/lead-form');
    await getButton(page, 'Save lead').click();

    await page.getByRole('radio', { name: 'Qualified' }).click();

    await expect
      .poll(() => tenant.records.listRecords({ collection: 'leads' }))
      .toMatchObject([
        { company: 'Öz Metal', country: 'TR', grades: ['Zorba'], status: 'Qualified' },
      ]);
    await captureScreen(page, 'crm/lead');
  });
});
