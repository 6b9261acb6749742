import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertPolicyDateAvailable } from '@tonnebook/shared/commission/calculation';
import { listPolicies, recordPolicyChange } from '../../services/commission/policies';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateCommissionPolicy(
  context: MemberContext,
  { policyId, version, ...terms }: ParsedInput<'updateCommissionPolicy'>,
): Promise<null> {
  const { member } = context;
  return runOperation(context, async (transaction) => {
    const policy = await transaction.getAccessibleRecord(member, 'commissionPolicies', policyId);
    assertCurrentVersion(policy, version);
    const editedPolicy = { ...policy, ...terms };
    assertPolicyDateAvailable(await listPolicies(transaction, policy.traderId), editedPolicy);
    transaction.updateRecord('commissionPolicies', policyId, terms);
    recordPolicyChange(transaction, policy);
    recordPolicyChange(transaction, editedPolicy);
    return null;
  });
}
