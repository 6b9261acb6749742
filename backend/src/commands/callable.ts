import type { ErrorCode } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import { dispatchCommand } from './dispatch';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  internal: 'internal',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
};

/** After one of these, the app's write queue sends the command again. */
const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
];

function hasGrpcStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.some((code) => code === error.code);
}

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (hasGrpcStatus(error, [GrpcStatus.ALREADY_EXISTS]))
    return new AppError('already-exists', 'A record with the supplied id already exists');
  logger.error('Command failed', error);
  return hasGrpcStatus(error, TRANSIENT_STATUSES)
    ? new AppError('unavailable', 'Firestore is temporarily unavailable')
    : new AppError('internal', 'The command failed unexpectedly');
}

/** Every failure carries `details.code`, which lets the app tell it from a network error. */
export async function handleCallableRequest(request: CallableRequest<unknown>): Promise<unknown> {
  try {
    return await dispatchCommand(request.data, request.auth?.token, Date.now());
  } catch (error) {
    const { code, message, parameters } = convertToAppError(error);
    throw new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
      code,
      parameters,
    });
  }
}
