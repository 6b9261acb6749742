import type { CommandDefinition } from '@tonnebook/shared/commands/definition';
import { COMMANDS, type CommandName } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import * as z from 'zod';

function isCommandName(name: string): name is CommandName {
  return Object.hasOwn(COMMANDS, name);
}

export function getCommand(name: string): { name: CommandName; definition: CommandDefinition } {
  if (!isCommandName(name)) throw new AppError('invalid-input', `Unknown command name ${name}`);
  return { name, definition: COMMANDS[name] };
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new AppError('invalid-input', z.prettifyError(result.error));
  return result.data;
}
