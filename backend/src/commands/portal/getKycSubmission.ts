import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { readKycCase } from '../../services/kyc/kycCases';

export async function getKycSubmission(
  { tenantId }: MemberContext,
  { customerId }: ParsedInput<'getKycSubmission'>,
): Promise<CommandResult<'getKycSubmission'>> {
  const { submission } = await readKycCase(tenantId, customerId);
  if (!submission) throw new AppError('not-found', `Customer ${customerId} has no KYC submission`);
  return submission;
}
