import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { getBusinessDate } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import type { Member } from '@tonnebook/shared/records/team';
import type { Role } from '@tonnebook/shared/roles';
import type { CallerToken, MemberContext, UserContext } from './context';
import { findMemberProfile } from './members';
import { RecordReader } from './recordReader';

/** Loads the caller's member and tenant, and rejects a session that has been ended. */
export async function loadSessionProfile(
  tenantId: string,
  token: CallerToken,
): Promise<SessionProfile> {
  const profile = await findMemberProfile(new RecordReader(tenantId), token.uid);
  if (!profile)
    throw new AppError(
      'unauthenticated',
      `User ${token.uid} is not a member of tenant ${tenantId}`,
    );
  const { member, tenant } = profile;
  if (tenant.deletionDueAt !== null)
    throw new AppError('company-deleted', `Tenant ${tenantId} is scheduled for deletion`);
  if (!member.active) throw new AppError('account-disabled', `Member ${member.id} is deactivated`);
  if (token.auth_time < member.sessionsValidAfter) {
    throw new AppError(
      'unauthenticated',
      `auth_time ${token.auth_time} is before sessionsValidAfter`,
    );
  }
  return profile;
}

/** Applies the same session checks as `isMember` in `firestore.rules`. */
export async function loadMemberContext(context: UserContext): Promise<MemberContext> {
  const { tenantId, role } = context.token;
  if (!tenantId) throw new AppError('unauthenticated', 'The token has no tenantId claim');
  const { member, tenant } = await loadSessionProfile(tenantId, context.token);
  if (member.role !== role)
    throw new AppError(
      'unauthenticated',
      `The token's role ${role} differs from the member's role`,
    );
  return {
    ...context,
    tenantId,
    actorId: member.id,
    member,
    tenant,
    today: getBusinessDate(context.now, tenant.timeZone),
    records: new RecordReader(tenantId),
  };
}

export function assertRole(member: Member, allowedRoles: readonly Role[]): void {
  if (!allowedRoles.includes(member.role)) {
    throw new AppError(
      'permission-denied',
      `role must be one of ${allowedRoles.join(', ')}, received ${member.role}`,
    );
  }
}
