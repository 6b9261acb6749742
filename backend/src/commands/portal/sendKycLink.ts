import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { isManager } from '@tonnebook/shared/permissions';
import { canSendKycLink } from '@tonnebook/shared/portal/kyc';
import type { MemberContext } from '../../services/context';
import { getEmailOutcome } from '../../services/email/sendEmail';
import { buildKycUrl, issueKycLink } from '../../services/kyc/kycLinks';
import { findLinkToken, generateLinkToken } from '../../services/linkTokens';
import { runOperation } from '../../services/operations';

export async function sendKycLink(
  context: MemberContext,
  { customerId }: ParsedInput<'sendKycLink'>,
): Promise<CommandResult<'sendKycLink'>> {
  const { member, operationId } = context;
  const token = generateLinkToken();
  const isEmailed = await runOperation(context, async (transaction) => {
    const customer = await transaction.getAccessibleRecord(member, 'customers', customerId);
    const { kycStatus } = customer;
    if (!canSendKycLink(member, kycStatus)) {
      throw new AppError(
        'kyc-link-not-allowed',
        `A ${member.role} cannot send a link while kycStatus is ${kycStatus}`,
      );
    }
    const isRejected = kycStatus === 'Rejected';
    await issueKycLink(
      transaction,
      context,
      { customer, token, isPrefilled: isRejected && isManager(member) },
      { kycStatus: isRejected ? 'Rejected' : 'Sent' },
    );
    return customer.email !== '';
  });
  // A receipt holds no secret, so a replay cannot return the first request's link.
  if (!(await findLinkToken(token, 'kyc'))) {
    throw new AppError('already-exists', `Operation ${operationId} has already issued its link`);
  }

  const emailStatus = isEmailed ? (await getEmailOutcome(context)).status : null;
  return { url: buildKycUrl(token), emailStatus };
}
