import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertPolicyDateAvailable } from '@tonnebook/shared/commission/calculation';
import { listPolicies, recordPolicyChange } from '../../services/commission/policies';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function createCommissionPolicy(
  context: MemberContext,
  { policyId, ...fields }: ParsedInput<'createCommissionPolicy'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    // A deactivated member's contracts still earn commission, so any member is accepted.
    await transaction.getRecord('members', fields.traderId);
    const traderPolicies = await listPolicies(transaction, fields.traderId);
    assertPolicyDateAvailable(traderPolicies, { id: policyId, ...fields });
    transaction.createRecord('commissionPolicies', fields, policyId);
    recordPolicyChange(transaction, fields);
    return null;
  });
}
