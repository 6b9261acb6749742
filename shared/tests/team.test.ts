import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getOtpPurpose } from '../src/commands';
import { ALL_ROLES } from '../src/roles';
import { isLastActiveAdmin } from '../src/team/admins';
import { invitationCodeSchema } from '../src/team/invitations';

describe('invitationCodeSchema', () => {
  it.each(['ABCD-EFGH-2345', 'abcdefgh2345', ' abcd efgh 2345 '])('normalizes "%s"', (text) => {
    expect(invitationCodeSchema.parse(text)).toBe('ABCD-EFGH-2345');
  });

  it.each(['', 'ABCD-EFGH', 'ABCD-EFGH-23456', 'ABCD/EFGH/23'])('rejects "%s"', (text) => {
    expect(invitationCodeSchema.safeParse(text).success).toBe(false);
  });
});

describe('inviteMember', () => {
  it.each([
    ['Trader', undefined],
    ['Manager', 'inviteManager'],
    ['Admin', 'inviteManager'],
  ])('for the %s role has the one-time code purpose %s', (role, expectedPurpose) => {
    expect(getOtpPurpose('inviteMember', { role })).toBe(expectedPurpose);
  });
});

describe('isLastActiveAdmin', () => {
  it('leaves an active Admin after any sequence of the deactivations that it permits', () => {
    const accessArbitrary = fc.record({
      role: fc.constantFrom(...ALL_ROLES),
      active: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(accessArbitrary), (accesses) => {
        const members = [{ role: 'Admin' as const, active: true }, ...accesses].map(
          (access, index) => ({ ...access, id: String(index) }),
        );

        for (const member of members) member.active = isLastActiveAdmin(member, members);

        expect(members.filter(({ active }) => active).map(({ role }) => role)).toEqual(['Admin']);
      }),
    );
  });
});
