import {
  COMMANDS,
  getOtpPurpose,
  type CommandInput,
  type CommandName,
  type CommandResult,
} from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { CommandOptions } from '../../services/firebase/commands';
import { promptForOtp } from '../../services/otpPrompt';
import { invalidateFetchedQueries } from '../../services/session/workspace';

interface ExecuteOptions extends Pick<CommandOptions, 'operationId' | 'timeoutMs'> {
  /** Names the exact action in the code dialog, such as "Omar Haddad: 1.5% from 1 Mar 2027". */
  otpDescription?: string;
}

type ExecuteCommand = <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  options?: ExecuteOptions,
) => Promise<CommandResult<Name>>;

/**
 * Runs a command that needs the server now, without the write queue. If the command requires a
 * one-time code, it opens the code dialog first; dismissing that throws `CancellationError`.
 */
export function useExecuteCommand(): ExecuteCommand {
  const { commands } = useServices();
  const { workspace } = useSession();

  return useCallback<ExecuteCommand>(
    async (name, input, { otpDescription, operationId = randomUUID(), timeoutMs } = {}) => {
      if (!workspace.connectionStore.getState().isOnline)
        throw new AppError('offline', `Command ${name} needs a connection`);
      const sendCommand = (otpCode?: string): Promise<CommandResult<typeof name>> =>
        commands.executeCommand(name, input, { operationId, timeoutMs, otpCode });
      const parsedInput = COMMANDS[name].input.safeParse(input);
      const purpose = parsedInput.success && getOtpPurpose(name, parsedInput.data);
      const result = await (purpose
        ? promptForOtp({
            purpose,
            description: otpDescription,
            requestCode: () => commands.executeCommand('requestOtp', { commandName: name, input }),
            submitCode: sendCommand,
          })
        : sendCommand());
      invalidateFetchedQueries(workspace.queryClient);
      return result;
    },
    [commands, workspace],
  );
}
