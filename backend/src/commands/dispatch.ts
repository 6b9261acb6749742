import { getOtpPurpose } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { idSchema } from '@tonnebook/shared/fieldSchemas';
import type { Instant } from '@tonnebook/shared/values';
import * as z from 'zod';
import { assertRole, loadMemberContext } from '../services/authentication';
import type { CallerToken, MemberContext, PublicContext, UserContext } from '../services/context';
import { findCommittedOperation } from '../services/operations';
import { consumeOtpCode } from '../services/otp/challenges';
import { HANDLERS } from './handlers';
import { getCommand, parseInput } from './parsing';

type Handler = (
  context: PublicContext | UserContext | MemberContext,
  input: unknown,
) => Promise<unknown>;

const requestSchema = z.object({
  name: z.string().max(64),
  input: z.unknown(),
  operationId: idSchema,
  otpCode: z.string().max(6).optional(),
  /** The author of a queued write. The token can change between dequeuing and sending it. */
  expectedUserId: z.string().optional(),
});

/** Authenticates the caller, parses the input, verifies any one-time code and runs the handler. */
export async function dispatchCommand(
  requestBody: unknown,
  token: CallerToken | undefined,
  now: Instant,
): Promise<unknown> {
  const request = parseInput(requestSchema, requestBody);
  const { name, definition } = getCommand(request.name);
  // The type of HANDLERS pairs each name with its context and input; a union of names cannot.
  const handler = HANDLERS[name] as Handler;
  const publicContext = { commandName: name, operationId: request.operationId, now };
  if (definition.access === 'public')
    return handler(publicContext, parseInput(definition.input, request.input));

  if (!token) throw new AppError('unauthenticated', `Command ${name} requires an ID token`);
  if (request.expectedUserId && request.expectedUserId !== token.uid) {
    throw new AppError(
      'unauthenticated',
      `expectedUserId differs from the token's uid ${token.uid}`,
    );
  }
  const userContext = { ...publicContext, token };
  if (definition.access === 'authenticated')
    return handler(userContext, parseInput(definition.input, request.input));

  const context = await loadMemberContext(userContext);
  assertRole(context.member, definition.access);
  const input = parseInput(definition.input, request.input);
  const purpose = getOtpPurpose(name, input);
  if (purpose) {
    // The first request consumed the code, so a replay is answered before verification.
    const committedOperation = await findCommittedOperation(context);
    if (committedOperation) return committedOperation.result;
    if (!request.otpCode) throw new AppError('otp-required', `Command ${name} requires otpCode`);
    await consumeOtpCode(context, { purpose, commandName: name, input }, request.otpCode);
  }
  return handler(context, input);
}
