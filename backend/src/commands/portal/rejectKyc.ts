import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { issueKycLink } from '../../services/kyc/kycLinks';
import { startKycReview } from '../../services/kyc/kycReviews';
import { generateLinkToken } from '../../services/linkTokens';
import { runOperation } from '../../services/operations';

export function rejectKyc(context: MemberContext, input: ParsedInput<'rejectKyc'>): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { customer, kycState } = await startKycReview(transaction, context, input, 'Rejected');
    await issueKycLink(
      transaction,
      context,
      { customer, token: generateLinkToken(), isPrefilled: true },
      { ...kycState, kycRejectionReason: input.reason },
    );
    return null;
  });
}
