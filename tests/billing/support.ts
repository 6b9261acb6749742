import { insertCustomer } from '../../dev/fixtures/crm';
import { patchRecord } from '../../dev/fixtures/records';
import { generateEmailAddress, type TestTenant } from '../../dev/fixtures/testTenant';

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
