import { describe, expect, it } from 'vitest';
import { auth } from '../../src/services/firebase';
import { getCredentialReference } from '../../src/services/members';
import { verifySecret } from '../../src/services/secretHashing';
import { callWithToken, createAuthAccount, findDocumentsContaining } from '../team/support';

const INPUT = {
  userName: 'Leila Mansour',
  companyName: 'Sohar Metals',
  baseCurrency: 'AED',
  timeZone: 'Asia/Dubai',
  password: 'ten-chars!',
};

describe('createTenant', () => {
  it('gives the founder Admin claims for the new company', async () => {
    const token = await createAuthAccount();

    const { tenantId } = await callWithToken(token, 'createTenant', INPUT);

    expect((await auth.getUser(token.uid)).customClaims).toEqual({ tenantId, role: 'Admin' });
  });

  it('rejects a password of 9 characters', async () => {
    const input = { ...INPUT, password: '123456789' };

    const result = callWithToken(await createAuthAccount(), 'createTenant', input);

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('rejects a signed-out caller', async () => {
    await expect(callWithToken(undefined, 'createTenant', INPUT)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('stores the password only as an Argon2id hash', async () => {
    const token = await createAuthAccount();

    const { tenantId } = await callWithToken(token, 'createTenant', INPUT);

    const { passwordHash } = (await getCredentialReference(tenantId, token.uid).get()).data();
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(await verifySecret(passwordHash, INPUT.password)).toBe(true);
    expect(await findDocumentsContaining(INPUT.password)).toEqual([]);
  });

  it('creates one company when the request is repeated', async () => {
    const token = await createAuthAccount();

    const [first, second] = await Promise.all([
      callWithToken(token, 'createTenant', INPUT),
      callWithToken(token, 'createTenant', INPUT),
    ]);

    expect(second).toEqual(first);
  });

  it('keeps the first password hash when a repeat carries another password', async () => {
    const token = await createAuthAccount();
    const { tenantId } = await callWithToken(token, 'createTenant', INPUT);

    await callWithToken(token, 'createTenant', { ...INPUT, password: 'another-password' });

    const { passwordHash } = (await getCredentialReference(tenantId, token.uid).get()).data();
    expect(await verifySecret(passwordHash, INPUT.password)).toBe(true);
  });
});

describe('refreshSession', () => {
  it('returns null for an account without a company', async () => {
    expect(await callWithToken(await createAuthAccount(), 'refreshSession', {})).toBeNull();
  });

  it('restores claims that were never set', async () => {
    const token = await createAuthAccount();
    const { tenantId } = await callWithToken(token, 'createTenant', INPUT);
    await auth.setCustomUserClaims(token.uid, null);

    await callWithToken(token, 'refreshSession', {});

    expect((await auth.getUser(token.uid)).customClaims).toEqual({ tenantId, role: 'Admin' });
  });
});
