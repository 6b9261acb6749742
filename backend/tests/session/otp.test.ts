import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { callCommand, requestOtpCode } from '../../../dev/fixtures/commands';
import { listEmails, waitForOtpCode } from '../../../dev/fixtures/inbox';
import {
  createTestTenant,
  generateEmailAddress,
  type TestTenant,
} from '../../../dev/fixtures/testTenant';
import { auth } from '../../src/services/firebase';
import { getPrivateCollection } from '../../src/services/references';
import { verifySecret } from '../../src/services/secretHashing';
import { addSecondAdmin, getOutcome } from '../team/support';

vi.mock('../../src/services/secretHashing', { spy: true });

let tenant: TestTenant;
let input;

beforeEach(async () => {
  tenant = await createTestTenant();
  input = { memberId: tenant.trader.id, role: 'Manager' };
  vi.mocked(verifySecret).mockClear();
});

const requestCode = (now?: number) => requestOtpCode(tenant.admin, 'changeMemberRole', input, now);
const submitCode = (otpCode?: string, options = {}) =>
  callCommand(tenant.admin, 'changeMemberRole', input, { ...options, otpCode });
const buildWrongCode = (code: string, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, '0');

async function submitWrongCodes(code: string, attemptCount: number) {
  const outcomes = [];
  for (let index = 0; index < attemptCount; index++)
    outcomes.push(await getOutcome(submitCode(buildWrongCode(code))));
  return outcomes;
}

describe('a one-time code', () => {
  it('is required', async () => {
    expect(await getOutcome(submitCode())).toBe('otp-required');
  });

  it('in the latest email works after its request was repeated', async () => {
    const request = { commandName: 'changeMemberRole', input };
    await callCommand(tenant.admin, 'requestOtp', request, { operationId: 'request-1' });
    await callCommand(tenant.admin, 'requestOtp', request, { operationId: 'request-1' });

    const result = submitCode(await waitForOtpCode(tenant.admin.email));

    expect(await getOutcome(result)).toBe('success');
  });

  it('is stored only as an Argon2id hash', async () => {
    await requestCode();

    const reference = getPrivateCollection(tenant.tenantId, 'otpChallenges').doc(tenant.admin.id);
    const { codeHash, ...otherFields } = (await reference.get()).data();
    expect(codeHash).toMatch(/^\$argon2id\$/);
    expect(Object.values(otherFields).filter((value) => typeof value === 'string')).toEqual([
      'changeRole',
    ]);
  });

  it("goes to the member's address after the Auth email was changed", async () => {
    const authEmail = generateEmailAddress('changed');
    await auth.updateUser(tenant.admin.id, { email: authEmail });

    await requestCode();

    expect(await listEmails(authEmail)).toEqual([]);
  });

  it('works once', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all([submitCode(code), submitCode(code)].map(getOutcome));

    expect(outcomes.sort()).toEqual(['otp-expired', 'success']);
  });

  it('is not needed again for a replay of the same operation', async () => {
    const code = await requestCode();
    const options = { operationId: randomUUID() };
    await submitCode(code, options);

    expect(await getOutcome(submitCode(code, options))).toBe('success');
  });

  it.each([
    [10 * MINUTE_MS - 1, 'success'],
    [10 * MINUTE_MS, 'otp-expired'],
  ])('after %i ms gives %s', async (elapsedMs, expected) => {
    const issuedAt = Date.now();
    const code = await requestCode(issuedAt);

    expect(await getOutcome(submitCode(code, { now: issuedAt + elapsedMs }))).toBe(expected);
  });

  it('does not authorize other input', async () => {
    const code = await requestCode();
    input = { ...input, role: 'Admin' };

    expect(await getOutcome(submitCode(code))).toBe('otp-incorrect');
  });

  it('does not authorize another command with the same input', async () => {
    const otpCode = await requestOtpCode(tenant.admin, 'deleteAccount', {});

    const result = callCommand(tenant.admin, 'requestCompanyDeletion', {}, { otpCode });

    expect(await getOutcome(result)).toBe('otp-incorrect');
  });

  it('does not work for another Admin', async () => {
    const otpCode = await requestCode();
    const secondAdmin = await addSecondAdmin(tenant.admin);

    const result = callCommand(secondAdmin, 'changeMemberRole', input, { otpCode });

    expect(await getOutcome(result)).toBe('otp-expired');
  });

  it("is not issued for a command outside the caller's role", async () => {
    const result = requestOtpCode(tenant.manager, 'changeMemberRole', input);

    expect(await getOutcome(result)).toBe('permission-denied');
  });
});

describe('a challenge', () => {
  it('accepts the correct code as the fifth attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    expect(await getOutcome(submitCode(code))).toBe('success');
  });

  it('rejects the correct code after five wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    expect(await getOutcome(submitCode(code))).toBe('otp-locked');
    expect((await tenant.records.getRecord('members', tenant.trader.id)).role).toBe('Trader');
  });

  it('keeps its attempt count when a new code is issued', async () => {
    await submitWrongCodes(await requestCode(), 3);

    expect(await submitWrongCodes(await requestCode(), 2)).toEqual(['otp-incorrect', 'otp-locked']);
  });

  it('issues no code while it is locked', async () => {
    await submitWrongCodes(await requestCode(), 5);

    await expect(requestCode()).rejects.toMatchObject({
      code: 'otp-locked',
      parameters: { minutes: 15 },
    });
  });

  it('unlocks after 15 minutes', async () => {
    await submitWrongCodes(await requestCode(), 5);
    const now = Date.now() + 15 * MINUTE_MS;

    expect(await getOutcome(submitCode(await requestCode(now), { now }))).toBe('success');
  });

  it('issues at most five unused codes', async () => {
    for (let index = 0; index < 5; index++) await requestCode();

    expect(await getOutcome(requestCode())).toBe('otp-rate-limited');
  });

  it('compares only 5 of 20 simultaneous guesses', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        getOutcome(submitCode(buildWrongCode(code, index + 1))),
      ),
    );

    expect(verifySecret).toHaveBeenCalledTimes(5);
    expect(outcomes.sort()).toEqual([
      ...Array(4).fill('otp-incorrect'),
      ...Array(16).fill('otp-locked'),
    ]);
  });
});
