import type { SessionProfile } from '@tonnebook/shared/commands/session';
import type { Instant } from '@tonnebook/shared/values';
import { findLinkToken, markLinkTokenUsed, type LinkPurpose, type LinkToken } from '../linkTokens';
import { findMemberProfile } from '../members';
import { RecordReader } from '../recordReader';
import { runRecordTransaction, type RecordTransaction } from '../recordTransaction';

/** An emailed link whose subject is a member. */
export interface MemberLink extends SessionProfile {
  token: string;
  link: LinkToken;
}

/** Returns `undefined` for an unknown, used or expired link, and for a deactivated member's. */
export async function findUsableMemberLink(
  token: string,
  purpose: LinkPurpose,
  now: Instant,
): Promise<MemberLink | undefined> {
  const link = await findLinkToken(token, purpose);
  if (link?.usedAt !== null || link.expiresAt <= now) return undefined;
  const profile = await findMemberProfile(new RecordReader(link.tenantId), link.subjectId);
  return profile?.member.active ? { ...profile, token, link } : undefined;
}

/** Marks the link as used, together with `applyWrites`. False if a concurrent request used it first. */
export function consumeMemberLink(
  { token, link, member }: MemberLink,
  now: Instant,
  applyWrites?: (transaction: RecordTransaction) => void,
): Promise<boolean> {
  const context = { tenantId: member.tenantId, actorId: member.id, now };
  return runRecordTransaction(context, async (transaction) => {
    const currentLink = await findLinkToken(token, link.purpose, transaction);
    if (currentLink?.usedAt !== null) return false;
    markLinkTokenUsed(transaction, currentLink);
    applyWrites?.(transaction);
    return true;
  });
}
