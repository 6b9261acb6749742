// The library's default algorithm is Argon2id. These are OWASP's minimum parameters for it.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export async function hashSecret(secret: string): Promise<string> {
  const { hash } = await import('@node-rs/argon2');
  return hash(secret, ARGON2_OPTIONS);
}

export async function verifySecret(secretHash: string, secret: string): Promise<boolean> {
  const { verify } = await import('@node-rs/argon2');
  return verify(secretHash, secret);
}
