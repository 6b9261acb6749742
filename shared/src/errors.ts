import type { ErrorCode } from './commands/index';

export type ErrorParameters = Record<string, string | number>;

/**
 * An expected failure. `message` is for developers; the app shows the locale text for `code`,
 * interpolated with `parameters`.
 */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
