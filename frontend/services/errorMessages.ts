import { AppError, type ErrorParameters } from '@tonnebook/shared/errors';
import type { ErrorCode } from '@tonnebook/shared/commands/index';
import { i18n } from './i18n';

/** The user dismissed a prompt. Forms and actions stop without showing a message. */
export class CancellationError extends Error {}

export function translateErrorCode(code: ErrorCode, parameters: ErrorParameters = {}): string {
  return i18n.t(`errors.${code}`, { replace: parameters });
}

/** Returns the user's words for `error`. An unexpected error is logged and shown as `internal`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError) return translateErrorCode(error.code, error.parameters);
  console.error(error);
  return translateErrorCode('internal');
}
