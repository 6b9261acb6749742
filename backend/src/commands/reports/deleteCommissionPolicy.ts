import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { recordPolicyChange } from '../../services/commission/policies';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function deleteCommissionPolicy(
  context: MemberContext,
  { policyId, version }: ParsedInput<'deleteCommissionPolicy'>,
): Promise<null> {
  const { member } = context;
  return runOperation(context, async (transaction) => {
    const policy = await transaction.getAccessibleRecord(member, 'commissionPolicies', policyId);
    assertCurrentVersion(policy, version);
    transaction.deleteRecord('commissionPolicies', policy);
    recordPolicyChange(transaction, policy);
    return null;
  });
}
