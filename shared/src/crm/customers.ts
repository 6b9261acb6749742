import * as z from 'zod';
import { pickChangedFields } from '../changedFields';
import { buildOptionalTextSchema } from '../fieldSchemas';
import type { RecordFields } from '../records/base';
import type { Customer } from '../records/crm';
import { buildSearchTokens } from '../search';
import { CONTACT_FIELD_SCHEMAS } from './buyers';
import { buildCompanyKey } from './duplicates';

export const customerInputSchema = z.object({
  ...CONTACT_FIELD_SCHEMAS,
  address: buildOptionalTextSchema(500),
});

export type CustomerInput = z.infer<typeof customerInputSchema>;

function buildSearchFields(company: string): Pick<Customer, 'searchKey' | 'searchTokens'> {
  return { searchKey: buildCompanyKey(company), searchTokens: buildSearchTokens([company]) };
}

export function buildNewCustomer(input: CustomerInput, ownerId: string): RecordFields<Customer> {
  return {
    ...input,
    ...buildSearchFields(input.company),
    ownerId,
    leadId: null,
    kycStatus: 'NotStarted',
  };
}

/** Returns the fields that `changes` alters in `customer`, including the derived ones. */
export function buildCustomerPatch(
  customer: Customer,
  changes: Partial<CustomerInput>,
): Partial<RecordFields<Customer>> {
  const patch = pickChangedFields(customer, changes);
  return patch.company ? { ...patch, ...buildSearchFields(patch.company) } : patch;
}
