import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { isManager } from '@tonnebook/shared/permissions';
import { canSendKycLink } from '@tonnebook/shared/portal/kyc';
import type { MemberContext } from '../../services/context';
import { sendEmail } from '../../services/email/sendEmail';
import { assertCanSendEmail } from '../../services/email/sendingLimits';
import { buildKycEmail, buildKycUrl, issueKycLink } from '../../services/kyc/kycLinks';
import { findLinkToken, generateLinkToken } from '../../services/linkTokens';
import { runOperation } from '../../services/operations';

export async function sendKycLink(
  context: MemberContext,
  { customerId }: ParsedInput<'sendKycLink'>,
): Promise<CommandResult<'sendKycLink'>> {
  const { member, tenant, operationId } = context;
  const customer = await context.records.getAccessibleRecord(member, 'customers', customerId);
  if (customer.email) await assertCanSendEmail(context);

  const token = generateLinkToken();
  await runOperation(context, async (transaction) => {
    const { kycStatus } = await transaction.getRecord('customers', customerId);
    if (!canSendKycLink(member, kycStatus)) {
      throw new AppError(
        'kyc-link-not-allowed',
        `A ${member.role} cannot send a link while kycStatus is ${kycStatus}`,
      );
    }
    const isRejected = kycStatus === 'Rejected';
    await issueKycLink(
      transaction,
      { customerId, token, isPrefilled: isRejected && isManager(member) },
      { kycStatus: isRejected ? 'Rejected' : 'Sent' },
    );
    return null;
  });
  // A receipt holds no secret, so a replay cannot return the first request's link.
  if (!(await findLinkToken(token, 'kyc'))) {
    throw new AppError('already-exists', `Operation ${operationId} has already issued its link`);
  }

  const url = buildKycUrl(token);
  if (!customer.email) return { url, emailStatus: null };
  const { status } = await sendEmail(context, buildKycEmail(tenant, customer, token));
  return { url, emailStatus: status };
}
