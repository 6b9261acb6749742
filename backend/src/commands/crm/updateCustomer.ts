import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildCustomerPatch } from '@tonnebook/shared/crm/customers';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateCustomer(
  context: MemberContext,
  { customerId, version, changes }: ParsedInput<'updateCustomer'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const customer = await transaction.getAccessibleRecord(context.member, 'customers', customerId);
    assertCurrentVersion(customer, version);
    transaction.updateRecord('customers', customerId, buildCustomerPatch(customer, changes));
    return null;
  });
}
