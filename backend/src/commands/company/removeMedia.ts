import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { canChangeMedia } from '../../services/media/mediaAccess';
import { deleteMedia, findMedia } from '../../services/media/mediaFiles';

export async function removeMedia(
  context: MemberContext,
  { url }: ParsedInput<'removeMedia'>,
): Promise<null> {
  const media = await findMedia(context.tenantId, url);
  if (!media || !(await canChangeMedia(context, media)))
    throw new AppError('not-found', `File ${url} was not found`);
  await deleteMedia(media);
  return null;
}
