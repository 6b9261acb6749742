import type { CollectionName } from '@tonnebook/shared/collections';
import type { CommandInput, CommandName, CommandResult } from '@tonnebook/shared/commands/index';
import { useServices } from '../../contexts/ServicesContext';
import type { QueryState } from './queryState';
import { useFetchedQuery } from './useFetchedQuery';

/** The cached result of a read-only command. See `useFetchedQuery` for `options`. */
export function useCommandQuery<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  options: {
    watchedCollections?: readonly CollectionName[];
    isPersisted?: boolean;
    isEnabled?: boolean;
  } = {},
): QueryState<CommandResult<Name>> {
  const { commands } = useServices();
  return useFetchedQuery({
    ...options,
    queryKey: ['command', name, input],
    fetchData: () => commands.executeCommand(name, input),
  });
}
