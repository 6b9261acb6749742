import { randomUUID } from 'node:crypto';
import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { DEFAULT_BRANDING } from '@tonnebook/shared/records/branding';
import type { UserContext } from '../../services/context';
import { createMember, getMembershipReference, updateMemberClaims } from '../../services/members';
import { RecordReader } from '../../services/recordReader';
import { runRecordTransaction } from '../../services/recordTransaction';
import { hashSecret } from '../../services/secretHashing';

export async function createTenant(
  { token, now }: UserContext,
  input: ParsedInput<'createTenant'>,
): Promise<CommandResult<'createTenant'>> {
  const { uid, email } = token;
  if (!email) throw new AppError('unauthenticated', 'The token has no email claim');
  const passwordHash = await hashSecret(input.password);

  const tenantId = await runRecordTransaction<string>(
    { tenantId: randomUUID(), actorId: uid, now },
    async (transaction) => {
      const membership = await transaction.firestoreTransaction.get(getMembershipReference(uid));
      if (membership.exists) return membership.get('tenantId');

      transaction.createRecord(
        'tenants',
        {
          name: input.companyName,
          baseCurrency: input.baseCurrency,
          isBaseCurrencyLocked: false,
          timeZone: input.timeZone,
          logoUrl: null,
          branding: DEFAULT_BRANDING,
          bankDetails: null,
          gallerySlug: null,
          deletionDueAt: null,
        },
        transaction.tenantId,
      );
      createMember(
        transaction,
        { id: uid, name: input.userName, email, role: 'Admin', isEmailVerified: false },
        passwordHash,
      );
      return transaction.tenantId;
    },
  );

  await updateMemberClaims(await new RecordReader(tenantId).getRecord('members', uid));
  return { tenantId };
}
