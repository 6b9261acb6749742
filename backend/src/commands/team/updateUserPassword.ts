import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { getCredentialReference } from '../../services/members';
import { verifySecret } from '../../services/secretHashing';
import { replacePassword } from '../../services/team/passwords';

/** Stores no receipt: the change revokes the caller's token, so a replay cannot reach this handler. */
export async function updateUserPassword(
  context: MemberContext,
  { currentPassword, newPassword }: ParsedInput<'updateUserPassword'>,
): Promise<null> {
  const credential = await getCredentialReference(context.tenantId, context.member.id).get();
  if (!(await verifySecret(credential.get('passwordHash'), currentPassword)))
    throw new AppError('password-incorrect', 'currentPassword does not match the stored hash');
  await replacePassword(context, newPassword, context.now);
  return null;
}
