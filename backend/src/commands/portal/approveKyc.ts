import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { startKycReview } from '../../services/kyc/kycReviews';
import { runOperation } from '../../services/operations';

export function approveKyc(
  context: MemberContext,
  input: ParsedInput<'approveKyc'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { kycState } = await startKycReview(transaction, context, input, 'Approved');
    transaction.updateRecord('customers', input.customerId, kycState);
    return null;
  });
}
