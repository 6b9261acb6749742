import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { signMediaUrl } from '../../services/media/mediaUrls';
import { getKycSubmission } from './getKycSubmission';

export async function getKycDocument(
  context: MemberContext,
  { customerId, documentId }: ParsedInput<'getKycDocument'>,
): Promise<CommandResult<'getKycDocument'>> {
  const { documents } = await getKycSubmission(context, { customerId });
  const document = documents.find(({ id }) => id === documentId);
  if (!document) throw new AppError('not-found', `KYC document ${documentId} was not found`);
  return { ...document, url: signMediaUrl(document.url, context.now) };
}
