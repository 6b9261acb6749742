import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { findReadableMedia } from '../../services/media/mediaAccess';
import { signMediaUrl } from '../../services/media/mediaUrls';

export function signMediaUrls(
  context: MemberContext,
  { urls }: ParsedInput<'signMediaUrls'>,
): Promise<CommandResult<'signMediaUrls'>> {
  return Promise.all(
    urls.map(async (url) =>
      (await findReadableMedia(context, url)) ? signMediaUrl(url, context.now) : null,
    ),
  );
}
