import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { canChangeMedia } from '../../services/media/mediaAccess';
import { storeMedia } from '../../services/media/mediaFiles';

export async function putMedia(
  context: MemberContext,
  { kind, recordId, base64 }: ParsedInput<'putMedia'>,
): Promise<CommandResult<'putMedia'>> {
  if (!(await canChangeMedia(context, { kind, recordId, uploaderId: context.actorId })))
    throw new AppError('not-found', `The caller cannot add a ${kind} to record ${recordId}`);
  const bytes = Buffer.from(base64, 'base64');
  const { url } = await storeMedia(context, { kind, recordId, fileName: kind, bytes });
  return { url };
}
