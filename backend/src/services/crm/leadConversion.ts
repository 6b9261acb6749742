import { buildNewCustomer } from '@tonnebook/shared/crm/customers';
import type { Customer, Lead } from '@tonnebook/shared/records/crm';
import type { RecordTransaction } from '../recordTransaction';

/**
 * Returns the customer of `lead`, creating it on the first call. It has the same id as the lead,
 * so the two share their notes, tasks and timeline, and it takes over the lead's quotations.
 */
export async function convertLeadToCustomer(
  transaction: RecordTransaction,
  lead: Lead,
): Promise<Customer> {
  if (lead.customerId) return transaction.getRecord('customers', lead.customerId);

  const { id, ownerId, company, contactName, email, phone, country } = lead;
  const quotations = await transaction.listRecords({
    collection: 'quotations',
    filters: [['leadId', '==', id]],
  });
  for (const quotation of quotations) {
    transaction.updateRecord('quotations', quotation.id, { customerId: id });
  }
  transaction.updateRecord('leads', id, { customerId: id });
  const input = { company, contactName, email, phone, country, address: '' };
  return transaction.createRecord(
    'customers',
    { ...buildNewCustomer(input, ownerId), leadId: id },
    id,
  );
}
