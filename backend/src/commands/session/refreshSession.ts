import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { loadSessionProfile } from '../../services/authentication';
import type { UserContext } from '../../services/context';
import { getMembershipReference, updateMemberClaims } from '../../services/members';

export async function refreshSession({ token }: UserContext): Promise<SessionProfile | null> {
  const membership = await getMembershipReference(token.uid).get();
  if (!membership.exists) return null;

  const profile = await loadSessionProfile(membership.get('tenantId'), token);
  const { member } = profile;
  if (token.tenantId !== member.tenantId || token.role !== member.role)
    await updateMemberClaims(member);
  return profile;
}
