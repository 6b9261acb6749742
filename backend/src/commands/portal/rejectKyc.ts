import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { sendEmail } from '../../services/email/sendEmail';
import { assertCanSendEmail } from '../../services/email/sendingLimits';
import { buildKycEmail, issueKycLink } from '../../services/kyc/kycLinks';
import { startKycReview } from '../../services/kyc/kycReviews';
import { findLinkToken, generateLinkToken } from '../../services/linkTokens';
import { runOperation } from '../../services/operations';

export async function rejectKyc(
  context: MemberContext,
  input: ParsedInput<'rejectKyc'>,
): Promise<null> {
  const { customerId, reason: kycRejectionReason } = input;
  const { member, tenant } = context;
  const customer = await context.records.getAccessibleRecord(member, 'customers', customerId);

  const token = generateLinkToken();
  await runOperation(context, async (transaction) => {
    const kycState = await startKycReview(transaction, context, input, 'Rejected');
    if (customer.email) await assertCanSendEmail(context);
    await issueKycLink(
      transaction,
      { customerId, token, isPrefilled: true },
      { ...kycState, kycRejectionReason },
    );
    return null;
  });

  // A replay stores no token, and so sends no second email.
  if (customer.email && (await findLinkToken(token, 'kyc'))) {
    await sendEmail(context, buildKycEmail(tenant, { ...customer, kycRejectionReason }, token));
  }
  return null;
}
