import {
  COMMANDS,
  getOtpPurpose,
  type CommandInput,
  type CommandName,
} from '@tonnebook/shared/commands/index';
import type { Member } from '@tonnebook/shared/records/team';
import { ALL_ROLES, type Role } from '@tonnebook/shared/roles';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

interface AccessCase<Name extends CommandName> {
  allowedRoles: Role[];
  /** Creates what the command needs, owned by `tenant.trader`, and returns a valid input. */
  prepareInput(tenant: TestTenant): CommandInput<Name> | Promise<CommandInput<Name>>;
  /** False only when the input names no existing record or member. */
  takesRecordId: boolean;
}

/** `no-member` marks a `public` or `authenticated` command, which its feature's tests cover. */
type AccessCases = { [Name in CommandName]?: AccessCase<Name> | 'no-member' };

function getMemberInRole(tenant: TestTenant, role: Role) {
  return { Admin: tenant.admin, Manager: tenant.manager, Trader: tenant.trader }[role];
}

function callWithRequiredOtp(caller: Member, name, input) {
  const needsOtp = getOtpPurpose(name, COMMANDS[name].input.parse(input));
  return (needsOtp ? callCommandWithOtp : callCommand)(caller, name, input);
}

function describeMemberCommand(name, { allowedRoles, prepareInput, takesRecordId }) {
  describe(`access to ${name}`, () => {
    let tenant: TestTenant;
    let input;
    beforeAll(async () => {
      tenant = await createTestTenant();
      input = await prepareInput(tenant);
    });

    it('rejects a signed-out caller', async () => {
      await expect(callCommand(null, name, input)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });

    for (const role of ALL_ROLES.filter((candidate) => !allowedRoles.includes(candidate))) {
      it(`rejects the ${role} role`, async () => {
        await expect(callCommand(getMemberInRole(tenant, role), name, input)).rejects.toMatchObject(
          { code: 'permission-denied' },
        );
      });
    }

    if (takesRecordId) {
      it("returns not-found to another tenant's Admin", async () => {
        const { admin } = await createTestTenant();

        await expect(callWithRequiredOtp(admin, name, input)).rejects.toMatchObject({
          code: 'not-found',
        });
      });
    }

    if (takesRecordId && allowedRoles.includes('Trader')) {
      it('returns not-found to a colleague', async () => {
        await expect(callWithRequiredOtp(tenant.colleague, name, input)).rejects.toMatchObject({
          code: 'not-found',
        });
      });
    }

    it.each(allowedRoles)('accepts the %s role', async (role: Role) => {
      const freshTenant = await createTestTenant();

      const result = callWithRequiredOtp(
        getMemberInRole(freshTenant, role),
        name,
        await prepareInput(freshTenant),
      );

      await expect(result).resolves.toBeDefined();
    });
  });
}

/** Tests each of a feature's `commands` for every role, a colleague and another tenant. */
export function describeCommandAccess(commands: object, cases: AccessCases) {
  it('has an access case for every command', () => {
    expect(Object.keys(cases).sort()).toEqual(Object.keys(commands).sort());
  });

  for (const [name, accessCase] of Object.entries(cases)) {
    if (accessCase !== 'no-member') describeMemberCommand(name, accessCase);
  }
}
