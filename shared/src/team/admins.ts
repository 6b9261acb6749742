import { AppError } from '../errors';
import { isAdmin } from '../permissions';
import type { Member } from '../records/team';

type MemberAccess = Pick<Member, 'id' | 'role' | 'active'>;

/** `members` must include the company's other active Admin, if it has one. */
export function isLastActiveAdmin(member: MemberAccess, members: readonly MemberAccess[]): boolean {
  const isActiveAdmin = (candidate: MemberAccess): boolean =>
    candidate.active && isAdmin(candidate);
  return (
    isActiveAdmin(member) &&
    !members.some((other) => other.id !== member.id && isActiveAdmin(other))
  );
}

export function assertNotLastActiveAdmin(
  member: MemberAccess,
  members: readonly MemberAccess[],
): void {
  if (isLastActiveAdmin(member, members))
    throw new AppError('last-admin', `Member ${member.id} is the only active Admin`);
}
