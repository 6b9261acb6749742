import { insertCustomer, insertNote } from '../../dev/fixtures/crm';
import { createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, getTextField, openTab, pickOption, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('customers', { tag: '@crm' }, () => {
  test('converts a lead and keeps its quotation and notes', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader, {
      contactName: 'K. Desai',
      email: 'desai@mundra.example',
    });
    const note = await insertNote(tenant.trader, lead);
    const quotation = await createQuotation(tenant.trader, lead);
    await signInAs(page, tenant.trader, `/leads/${lead.id}`);

    await getButton(page, 'Convert').click();
    await getButton(page, 'Convert to customer').click();

    await expect(getText(page, 'desai@mundra.example')).toBeVisible();
    await captureScreen(page, 'crm/customer');
    await openTab(page, 'Deals');
    await expect(getButton(page, new RegExp(quotation.number))).toBeVisible();
    await captureScreen(page, 'crm/customer-deals');
    await openTab(page, 'Activity');
    await expect(getText(page, note.text)).toBeVisible();
  });

  test('adds a customer and lists it', async ({ page, tenant }) => {
    await insertCustomer(tenant.trader, { contactName: 'K. Desai', kycStatus: 'Approved' });
    await insertCustomer(tenant.trader, {
      company: 'Shree Siddhivinayak Non-Ferrous Metals Recycling Private Ltd',
      kycStatus: 'Submitted',
    });
    await signInAs(page, tenant.trader, '/customers');

    await getButton(page, 'Add customer').click();
    await getTextField(page, 'Company').fill('Klang Smelting');
    await pickOption(page, 'Country', 'Malaysia');
    await getTextField(page, 'Address').fill('Lot 7, Jalan Sungai Pinang\nPort Klang');
    await captureScreen(page, 'crm/customer-form');
    await getButton(page, 'Save customer').click();
    await expect(page.getByRole('heading', { name: 'Klang Smelting' })).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getButton(page, /^Klang Smelting.*Not started$/)).toBeVisible();
    await captureScreen(page, 'crm/customers');
  });
});
