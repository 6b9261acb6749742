import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCallerToken, callCommand } from '../../../dev/fixtures/commands';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { handleCallableRequest } from '../../src/commands/callable';
import { dispatchCommand } from '../../src/commands/dispatch';
import { callWithToken, getOutcome } from '../team/support';

const INPUT = { name: 'Sam Rao' };
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant();
});

function callWithClaims(claims: object) {
  const token = { ...buildCallerToken(tenant.trader), ...claims };
  return getOutcome(callWithToken(token, 'updateUserName', INPUT));
}

describe('the command wrapper', () => {
  it('does not apply a replayed operationId over a later change', async () => {
    const { trader, records } = tenant;
    const operationId = randomUUID();
    await callCommand(trader, 'updateUserName', INPUT, { operationId });
    await callCommand(trader, 'updateUserName', { name: 'Later Name' });

    await callCommand(trader, 'updateUserName', INPUT, { operationId });

    expect((await records.getRecord('members', trader.id)).name).toBe('Later Name');
  });

  it('rejects an operationId that another command used', async () => {
    const options = { operationId: randomUUID() };
    await callCommand(tenant.admin, 'updateUserName', INPUT, options);

    const result = callCommand(tenant.admin, 'revokeInvitation', { invitationId: 'x' }, options);

    expect(await getOutcome(result)).toBe('invalid-input');
  });

  it("rejects a role claim that differs from the member's role", async () => {
    expect(await callWithClaims({ role: 'Admin' })).toBe('unauthenticated');
  });

  it('rejects the tenantId claim of a company that the user is not in', async () => {
    const { tenantId } = await createTestTenant();

    expect(await callWithClaims({ tenantId })).toBe('unauthenticated');
  });

  it.each([
    [999, 'unauthenticated'],
    [1_000, 'success'],
  ])('with sessionsValidAfter 1000, answers auth_time %i with %s', async (authTime, expected) => {
    await patchRecord(tenant.admin, 'members', tenant.trader.id, { sessionsValidAfter: 1_000 });

    expect(await callWithClaims({ auth_time: authTime })).toBe(expected);
  });

  it("rejects a queued write that arrives with another user's token", async () => {
    const request = {
      name: 'updateUserName',
      input: INPUT,
      operationId: randomUUID(),
      expectedUserId: tenant.colleague.id,
    };

    const result = dispatchCommand(request, buildCallerToken(tenant.trader), Date.now());

    expect(await getOutcome(result)).toBe('unauthenticated');
  });

  it('reports an unknown command name with a code that the app can read', async () => {
    const data = { name: 'constructor', input: {}, operationId: randomUUID() };

    await expect(handleCallableRequest({ data })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { code: 'invalid-input' },
    });
  });
});
