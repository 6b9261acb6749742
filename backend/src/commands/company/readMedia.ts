import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { findReadableMedia } from '../../services/media/mediaAccess';
import { readMediaBytes } from '../../services/media/mediaFiles';

export async function readMedia(
  context: MemberContext,
  { url }: ParsedInput<'readMedia'>,
): Promise<CommandResult<'readMedia'>> {
  const media = await findReadableMedia(context, url);
  if (!media) throw new AppError('not-found', `File ${url} was not found`);
  return { mimeType: media.mimeType, base64: (await readMediaBytes(media)).toString('base64') };
}
