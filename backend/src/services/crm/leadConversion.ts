import type { Customer, Lead } from '@tonnebook/shared/records/crm';
import { buildSearchTokens } from '@tonnebook/shared/search';
import type { RecordTransaction } from '../recordTransaction';

/** Returns the customer of `lead`, creating it on the first call. It has the same id as the lead. */
export async function convertLeadToCustomer(
  transaction: RecordTransaction,
  lead: Lead,
): Promise<Customer> {
  if (lead.customerId) return transaction.getRecord('customers', lead.customerId);

  const { ownerId, company, contactName, email, phone, country, searchKey } = lead;
  transaction.updateRecord('leads', lead.id, { customerId: lead.id });
  return transaction.createRecord(
    'customers',
    {
      ownerId,
      company,
      contactName,
      email,
      phone,
      country,
      searchKey,
      searchTokens: buildSearchTokens([company]),
      leadId: lead.id,
      address: '',
      kycStatus: 'NotStarted',
    },
    lead.id,
  );
}
