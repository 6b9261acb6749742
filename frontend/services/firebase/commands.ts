import type { CommandInput, CommandName, CommandResult } from '@tonnebook/shared/commands/index';
import { randomUUID } from 'expo-crypto';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './client';
import { throwAppError } from './errors';

const DEFAULT_TIMEOUT_MS = 45_000;

export interface CommandOptions {
  /** Pass the same id to repeat a request safely. Defaults to a new id. */
  operationId?: string;
  otpCode?: string;
  /** The backend rejects the request if its token belongs to another user. */
  expectedUserId?: string;
  timeoutMs?: number;
}

export interface CommandClient {
  executeCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    options?: CommandOptions,
  ): Promise<CommandResult<Name>>;
}

export function createCommandClient({ auth, functions }: FirebaseClient): CommandClient {
  return {
    async executeCommand<Name extends CommandName>(
      name: Name,
      input: CommandInput<Name>,
      {
        timeoutMs = DEFAULT_TIMEOUT_MS,
        operationId = randomUUID(),
        ...options
      }: CommandOptions = {},
    ) {
      // If a token refresh fails, the SDK calls without a token and the backend reports
      // `unauthenticated`. Fetching the token first reports the network error instead.
      await auth.authStateReady();
      await auth.currentUser?.getIdToken().catch(throwAppError);
      const callFunction = httpsCallable<unknown, CommandResult<Name>>(
        functions,
        'executeCommand',
        { timeout: timeoutMs },
      );
      // The SDK encodes `undefined` as `null`; JSON omits it, which optional fields expect.
      const request: unknown = JSON.parse(JSON.stringify({ name, input, operationId, ...options }));
      return (await callFunction(request).catch(throwAppError)).data;
    },
  };
}
