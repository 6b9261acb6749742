import { randomInt } from 'node:crypto';
import type { OtpPurpose } from '@tonnebook/shared/commands/definition';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import { decodeDocument, encodeDocument } from '@tonnebook/shared/documentCodec';
import { AppError } from '@tonnebook/shared/errors';
import type { Instant } from '@tonnebook/shared/values';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { WriteContext } from '../context';
import { firestore } from '../firebase';
import { getPrivateCollection } from '../references';
import { hashSecret, verifySecret } from '../secretHashing';

export const OTP_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const MAX_UNUSED_CODES = 5;
const COUNTER_LIFETIME_MS = 15 * MINUTE_MS;

/** What a code authorizes. */
interface OtpAction {
  purpose: OtpPurpose;
  commandName: string;
  input: unknown;
}

/** A user has one challenge. A new code replaces the hash and keeps the counters. */
interface OtpChallenge {
  codeHash: string;
  purpose: OtpPurpose;
  expiresAt: Instant;
  attempts: number;
  issuedCount: number;
  countersResetAt: Instant;
}

function getChallengeReference({ tenantId, actorId }: WriteContext): DocumentReference {
  return getPrivateCollection(tenantId, 'otpChallenges').doc(actorId);
}

/** Hashing this text binds `code` to the user, the purpose and the command's input. */
function buildBoundSecret(context: WriteContext, action: OtpAction, code: string): string {
  return JSON.stringify([code, context.actorId, action.purpose, action.commandName, action.input]);
}

function getWaitMinutes(countersResetAt: Instant, now: Instant): number {
  return Math.ceil((countersResetAt - now) / MINUTE_MS);
}

function assertUnlocked(challenge: OtpChallenge, now: Instant): void {
  if (challenge.attempts < MAX_ATTEMPTS) return;
  throw new AppError('otp-locked', `The challenge reached ${MAX_ATTEMPTS} attempts`, {
    minutes: getWaitMinutes(challenge.countersResetAt, now),
  });
}

async function findUnlockedChallenge(
  transaction: Transaction,
  context: WriteContext,
): Promise<OtpChallenge | undefined> {
  const fields = (await transaction.get(getChallengeReference(context))).data();
  const challenge = fields && decodeDocument<OtpChallenge>(fields);
  if (!challenge || challenge.countersResetAt <= context.now) return undefined;
  assertUnlocked(challenge, context.now);
  return challenge;
}

export async function issueOtpCode(
  context: WriteContext,
  action: OtpAction,
): Promise<{ code: string; attemptsLeft: number }> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashSecret(buildBoundSecret(context, action, code));
  return firestore.runTransaction(async (transaction) => {
    const previous = await findUnlockedChallenge(transaction, context);
    if (previous && previous.issuedCount >= MAX_UNUSED_CODES) {
      throw new AppError('otp-rate-limited', `${MAX_UNUSED_CODES} codes were issued and not used`, {
        minutes: getWaitMinutes(previous.countersResetAt, context.now),
      });
    }
    const challenge: OtpChallenge = {
      codeHash,
      purpose: action.purpose,
      expiresAt: context.now + OTP_LIFETIME_MINUTES * MINUTE_MS,
      attempts: previous?.attempts ?? 0,
      issuedCount: (previous?.issuedCount ?? 0) + 1,
      countersResetAt: context.now + COUNTER_LIFETIME_MS,
    };
    transaction.set(getChallengeReference(context), encodeDocument(challenge));
    return { code, attemptsLeft: MAX_ATTEMPTS - challenge.attempts };
  });
}

/** Commits the attempt before the code is compared, so that concurrent guesses all count. */
function reserveAttempt(context: WriteContext): Promise<OtpChallenge> {
  return firestore.runTransaction(async (transaction) => {
    const challenge = await findUnlockedChallenge(transaction, context);
    if (!challenge || challenge.expiresAt <= context.now) {
      throw new AppError('otp-expired', `User ${context.actorId} has no unexpired challenge`);
    }
    const updated = {
      ...challenge,
      attempts: challenge.attempts + 1,
      countersResetAt: context.now + COUNTER_LIFETIME_MS,
    };
    transaction.set(getChallengeReference(context), encodeDocument(updated));
    return updated;
  });
}

/** Verifies `code` for `action` and deletes the challenge, so that a code works once. */
export async function consumeOtpCode(
  context: WriteContext,
  action: OtpAction,
  code: string,
): Promise<void> {
  const challenge = await reserveAttempt(context);
  if (!(await verifySecret(challenge.codeHash, buildBoundSecret(context, action, code)))) {
    assertUnlocked(challenge, context.now);
    throw new AppError('otp-incorrect', 'otpCode does not match the challenge', {
      attemptsLeft: MAX_ATTEMPTS - challenge.attempts,
    });
  }
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getChallengeReference(context));
    if (snapshot.get('codeHash') !== challenge.codeHash)
      throw new AppError('otp-expired', 'otpCode was already used or replaced');
    transaction.delete(snapshot.ref);
  });
}
