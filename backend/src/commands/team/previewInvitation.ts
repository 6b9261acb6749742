import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { InvitationPreview } from '@tonnebook/shared/commands/team';
import type { PublicContext } from '../../services/context';
import { loadInvitationPreview } from '../../services/team/invitations';

export async function previewInvitation(
  { now }: PublicContext,
  { code }: ParsedInput<'previewInvitation'>,
): Promise<InvitationPreview> {
  return (await loadInvitationPreview(code, now)).preview;
}
