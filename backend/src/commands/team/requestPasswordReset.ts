import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { isAdmin } from '@tonnebook/shared/permissions';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import type { PublicContext } from '../../services/context';
import { generateLinkToken, storeLinkToken, type LinkToken } from '../../services/linkTokens';
import { findMemberProfile, getCredentialReference, memberships } from '../../services/members';
import { RecordReader } from '../../services/recordReader';
import { runRecordTransaction } from '../../services/recordTransaction';
import {
  buildDeletionEmail,
  buildPasswordResetEmail,
  sendAccountEmail,
} from '../../services/team/accountEmails';

const RESET_LIFETIME_MINUTES = 60;
const MAX_LINKS_PER_HOUR = 3;
/** An address has several memberships only if a user changed their Auth email and freed it. */
const MAX_MEMBERSHIPS_PER_ADDRESS = 3;

/** Returns the token of the new link, or `undefined` if the member has reached the rate limit. */
function issueRecoveryLink(
  { id, tenantId }: Member,
  link: Pick<LinkToken, 'purpose' | 'expiresAt'>,
  now: Instant,
): Promise<string | undefined> {
  return runRecordTransaction({ tenantId, actorId: id, now }, async (transaction) => {
    const reference = getCredentialReference(tenantId, id);
    const credential = await transaction.firestoreTransaction.get(reference);
    const requestTimes: Instant[] = credential.get('recoveryRequestTimes') ?? [];
    const recentTimes = requestTimes.filter((requestTime) => requestTime > now - HOUR_MS);
    if (recentTimes.length >= MAX_LINKS_PER_HOUR) return undefined;

    const token = generateLinkToken();
    await storeLinkToken(transaction, token, { ...link, subjectId: id });
    transaction.deferWrite((firestoreTransaction) =>
      firestoreTransaction.update(reference, { recoveryRequestTimes: [...recentTimes, now] }),
    );
    return token;
  });
}

/** While a company awaits deletion no password gives access, so an Admin gets a cancellation link. */
async function sendRecoveryLink(profile: SessionProfile, now: Instant): Promise<void> {
  const { member, tenant } = profile;
  if (tenant.deletionDueAt === null) {
    const expiresAt = now + RESET_LIFETIME_MINUTES * MINUTE_MS;
    const token = await issueRecoveryLink(member, { purpose: 'passwordReset', expiresAt }, now);
    if (token)
      await sendAccountEmail(profile, buildPasswordResetEmail(token, RESET_LIFETIME_MINUTES), now);
  } else if (isAdmin(member) && tenant.deletionDueAt > now) {
    const expiresAt = tenant.deletionDueAt;
    const token = await issueRecoveryLink(member, { purpose: 'cancelDeletion', expiresAt }, now);
    if (token) await sendAccountEmail(profile, buildDeletionEmail(tenant, expiresAt, token), now);
  }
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
