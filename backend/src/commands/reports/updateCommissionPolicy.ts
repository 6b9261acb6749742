import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertPolicyDateAvailable, recordPolicyChange } from '../../services/commission/policies';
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
    if (terms.effectiveFrom !== policy.effectiveFrom) {
      const redatedPolicy = { ...policy, ...terms };
      await assertPolicyDateAvailable(transaction, redatedPolicy);
      recordPolicyChange(transaction, redatedPolicy);
    }
    transaction.updateRecord('commissionPolicies', policyId, terms);
    recordPolicyChange(transaction, policy);
    return null;
  });
}
