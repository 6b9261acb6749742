import { expect, type Page } from '@playwright/test';
import { insertCustomer } from '../../dev/fixtures/crm';
import { patchRecord } from '../../dev/fixtures/records';
import { generateEmailAddress, type TestTenant } from '../../dev/fixtures/testTenant';
import { getButton, getTextField, getTopSheet } from '../support/app';

export const ACCOUNT_NUMBER = 'AE070331234567890123456';

export function saveBankDetails({ admin, tenantId }: TestTenant) {
  const bankDetails = {
    bankName: 'Creek Bank',
    accountName: 'Gulf Metals FZE',
    accountNumber: ACCOUNT_NUMBER,
    swiftCode: 'CREKAEAD',
  };
  return patchRecord(admin, 'tenants', tenantId, { bankDetails });
}

/** Creates a customer of the Trader, and the `source` of a contract with it. */
export async function createBuyer({ trader }: TestTenant, company = 'Mundra Alloys') {
  const customer = await insertCustomer(trader, {
    company,
    contactName: 'Kiran Desai',
    email: generateEmailAddress('buyer'),
    address: 'Plot 18, Industrial Estate',
  });
  return { customer, source: { collection: 'customers', id: customer.id } as const };
}

export async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(getTopSheet(page), label).click();
}

/** Fills the last field with each label of `values`. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    await getTextField(page, label).last().fill(text);
}

/** Presses a button of the top sheet and waits until every sheet has closed. */
export async function submitSheet(page: Page, buttonName: string) {
  await getButton(getTopSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
