import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import type { RecordTransaction } from '../../services/recordTransaction';
import { issueInvitation } from '../../services/team/invitations';

async function assertNewAddress(transaction: RecordTransaction, email: string): Promise<void> {
  const [[member], [invitation]] = await Promise.all([
    transaction.listRecords({ collection: 'members', filters: [['email', '==', email]] }, 1),
    transaction.listRecords(
      {
        collection: 'invitations',
        filters: [
          ['email', '==', email],
          ['status', '==', 'Pending'],
        ],
      },
      1,
    ),
  ]);
  if (member) throw new AppError('already-member', `email belongs to member ${member.id}`);
  if (invitation)
    throw new AppError('already-invited', `email has the pending invitation ${invitation.id}`);
}

export function inviteMember(
  context: MemberContext,
  { invitationId, email, role }: ParsedInput<'inviteMember'>,
): Promise<null> {
  return issueInvitation(context, async (transaction, issuance) => {
    await assertNewAddress(transaction, email);
    return transaction.createRecord(
      'invitations',
      { ...issuance, email, role, status: 'Pending' },
      invitationId,
    );
  });
}
