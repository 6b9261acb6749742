import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { PublicContext } from '../../services/context';
import { auth } from '../../services/firebase';
import { getMembershipReference } from '../../services/members';
import { loadInvitationPreview } from '../../services/team/invitations';

/** `code` was sent only to the invited address, so presenting it proves ownership of that address. */
export async function releaseInvitedAddress(
  { now }: PublicContext,
  { code }: ParsedInput<'releaseInvitedAddress'>,
): Promise<null> {
  const { email } = (await loadInvitationPreview(code, now)).preview;
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return null;
  if ((await getMembershipReference(user.uid).get()).exists)
    throw new AppError('member-of-other-company', 'The invited address already has a tenant');
  await auth.deleteUser(user.uid);
  return null;
}
