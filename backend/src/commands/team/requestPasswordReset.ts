import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { isAdmin } from '@tonnebook/shared/permissions';
import type { Instant } from '@tonnebook/shared/values';
import type { PublicContext } from '../../services/context';
import { generateLinkToken, storeLinkToken, type LinkToken } from '../../services/linkTokens';
import { findMemberProfile, getCredentialReference, memberships } from '../../services/members';
import { RecordReader } from '../../services/recordReader';
import { runRecordTransaction, type RecordTransaction } from '../../services/recordTransaction';
import {
  buildDeletionEmail,
  buildPasswordResetEmail,
  queueAccountEmail,
  type AccountEmail,
} from '../../services/team/accountEmails';

const RESET_LIFETIME_MINUTES = 60;
const MAX_LINKS_PER_HOUR = 3;
/** An address has several memberships only if a user changed their Auth email and freed it. */
const MAX_MEMBERSHIPS_PER_ADDRESS = 3;

/** Counts a request of the transaction's actor. Returns false if they have reached the limit. */
async function consumeRecoveryQuota(transaction: RecordTransaction): Promise<boolean> {
  const { tenantId, actorId, now } = transaction.context;
  const reference = getCredentialReference(tenantId, actorId);
  const credential = await transaction.firestoreTransaction.get(reference);
  const requestTimes: Instant[] = credential.get('recoveryRequestTimes') ?? [];
  const recentTimes = requestTimes.filter((requestTime) => requestTime > now - HOUR_MS);
  if (recentTimes.length >= MAX_LINKS_PER_HOUR) return false;
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.update(reference, { recoveryRequestTimes: [...recentTimes, now] }),
  );
  return true;
}

/** While a company awaits deletion no password gives access, so an Admin gets a cancellation link. */
function buildRecoveryLink(
  { member, tenant }: SessionProfile,
  token: string,
  now: Instant,
): { link: Pick<LinkToken, 'purpose' | 'expiresAt'>; message: AccountEmail } | undefined {
  const { deletionDueAt } = tenant;
  if (deletionDueAt === null) {
    return {
      link: { purpose: 'passwordReset', expiresAt: now + RESET_LIFETIME_MINUTES * MINUTE_MS },
      message: buildPasswordResetEmail(token, RESET_LIFETIME_MINUTES),
    };
  }
  if (!isAdmin(member) || deletionDueAt <= now) return undefined;
  return {
    link: { purpose: 'cancelDeletion', expiresAt: deletionDueAt },
    message: buildDeletionEmail(tenant, deletionDueAt, token),
  };
}

async function sendRecoveryLink(profile: SessionProfile, now: Instant): Promise<void> {
  const { id, tenantId } = profile.member;
  const token = generateLinkToken();
  const recovery = buildRecoveryLink(profile, token, now);
  if (!recovery) return;
  await runRecordTransaction({ tenantId, actorId: id, now }, async (transaction) => {
    if (!(await consumeRecoveryQuota(transaction))) return;
    await storeLinkToken(transaction, token, { ...recovery.link, subjectId: id });
    await queueAccountEmail(transaction, profile, recovery.message);
  });
}

export async function requestPasswordReset(
  { now }: PublicContext,
  { email }: ParsedInput<'requestPasswordReset'>,
): Promise<null> {
  const { docs } = await memberships
    .where('email', '==', email)
    .limit(MAX_MEMBERSHIPS_PER_ADDRESS)
    .get();
  for (const membership of docs) {
    const records = new RecordReader(membership.get('tenantId'));
    const profile = await findMemberProfile(records, membership.id);
    if (profile?.member.active) await sendRecoveryLink(profile, now);
  }
  return null;
}
