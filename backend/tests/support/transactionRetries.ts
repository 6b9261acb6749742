import { Firestore, getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { onTestFinished, vi } from 'vitest';

/**
 * The SDK retries a transaction that has expired, which it recognizes by production's message.
 * The emulator has another message for that error, so this replaces it with production's.
 */
export function retryExpiredTransactions() {
  const { runTransaction } = Firestore.prototype;
  const throwProductionError = (error) => {
    if (error.details === 'Transaction is invalid or closed.')
      error.message = 'The referenced transaction has expired or is no longer valid.';
    throw error;
  };
  Firestore.prototype.runTransaction = function (callback, options) {
    const runAttempt = (transaction) => callback(transaction).catch(throwProductionError);
    return runTransaction.call(this, runAttempt, options);
  };
}

/**
 * For the current test, lets every first attempt run concurrently and retries the aborted ones
 * one at a time. The emulator gives no transaction priority over a lock, so dozens of concurrent
 * retries abort each other for over a minute before the first one commits.
 */
export function serializeTransactionRetries() {
  const firestore = getFirestore();
  const runTransaction = firestore.runTransaction.bind(firestore);
  let previousRetry: Promise<unknown> = Promise.resolve();
  const spy = vi.spyOn(firestore, 'runTransaction').mockImplementation((callback, options) =>
    runTransaction(callback, { ...options, maxAttempts: 1 }).catch((error) => {
      if (error.code !== GrpcStatus.ABORTED) throw error;
      const retry = previousRetry.then(() => runTransaction(callback, options));
      previousRetry = Promise.allSettled([retry]);
      return retry;
    }),
  );
  onTestFinished(() => spy.mockRestore());
}
