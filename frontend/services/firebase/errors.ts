import type { ErrorCode } from '@tonnebook/shared/commands/index';
import { AppError, type ErrorParameters } from '@tonnebook/shared/errors';
import { FirebaseError } from 'firebase/app';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/invalid-email': 'invalid-credentials',
  'auth/password-does-not-meet-requirements': 'invalid-input',
  'auth/email-already-in-use': 'email-in-use',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/too-many-requests': 'rate-limited',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'invalid-argument': 'invalid-input',
  'failed-precondition': 'internal',
};

interface CommandErrorDetails {
  code: ErrorCode;
  parameters: ErrorParameters;
}

/** An SDK error with no known code and no details from the backend is a network failure. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const details =
    'details' in error ? (error.details as CommandErrorDetails | undefined) : undefined;
  return new AppError(
    details?.code ?? ERROR_CODES[error.code] ?? 'unavailable',
    error.message,
    details?.parameters,
  );
}

export function throwAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
