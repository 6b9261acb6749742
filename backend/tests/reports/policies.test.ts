import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { createPolicy } from '../../../dev/fixtures/commission';
import { createTenantWithPolicy } from './scenarios';

let tenant: Awaited<ReturnType<typeof createTenantWithPolicy>>;
beforeEach(async () => {
  tenant = await createTenantWithPolicy();
});

function buildInput(overrides = {}) {
  const { id: policyId, traderId, version } = tenant.policy;
  return {
    policyId,
    traderId,
    version,
    ratePercent: '2',
    effectiveFrom: '2025-06-01',
    ...overrides,
  };
}

describe('commission policies @reports', () => {
  it.each(['createCommissionPolicy', 'updateCommissionPolicy', 'deleteCommissionPolicy'] as const)(
    'requires a one-time code for %s',
    async (commandName) => {
      await expect(callCommand(tenant.admin, commandName, buildInput())).rejects.toMatchObject({
        code: 'otp-required',
      });
      expect(await tenant.records.listRecords({ collection: 'commissionPolicies' })).toEqual([
        tenant.policy,
      ]);
    },
  );

  it.each(['-1', '100.01', 'one'])('rejects the rate %s', async (ratePercent) => {
    const result = callCommand(tenant.admin, 'createCommissionPolicy', buildInput({ ratePercent }));

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('rejects a second policy on the same date', async () => {
    const input = buildInput({ policyId: randomUUID(), effectiveFrom: '2025-01-01' });

    const result = callCommandWithOtp(tenant.admin, 'createCommissionPolicy', input);

    await expect(result).rejects.toMatchObject({ code: 'policy-date-taken' });
  });

  it("rejects moving a policy onto another policy's date", async () => {
    await createPolicy(tenant.admin, {
      traderId: tenant.trader.id,
      ratePercent: '3',
      effectiveFrom: '2025-06-01',
    });

    const result = callCommandWithOtp(tenant.admin, 'updateCommissionPolicy', buildInput());

    await expect(result).rejects.toMatchObject({ code: 'policy-date-taken' });
  });

  it('rejects an edit of a stale version', async () => {
    await callCommandWithOtp(tenant.admin, 'updateCommissionPolicy', buildInput());

    const result = callCommandWithOtp(
      tenant.admin,
      'updateCommissionPolicy',
      buildInput({ ratePercent: '3' }),
    );

    await expect(result).rejects.toMatchObject({ code: 'stale-version' });
  });
});
