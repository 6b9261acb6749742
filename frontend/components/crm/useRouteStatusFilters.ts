import { router, useLocalSearchParams } from 'expo-router';
import { useListFilters, type ListFilters } from '../../hooks/useListFilters';

/** `useListFilters` with the status held in the route's `parameterName`, so that a link can set it. */
export function useRouteStatusFilters<Status extends string>(
  parameterName: string,
  statuses: readonly Status[],
): ListFilters<Status> {
  const filters = useListFilters();
  const parameter = useLocalSearchParams()[parameterName];
  const status = statuses.find((candidate) => candidate === parameter);
  const setStatus = (nextStatus?: Status): void =>
    router.setParams({ [parameterName]: nextStatus });
  return {
    ...filters,
    status,
    setStatus,
    isActive: filters.isActive || status !== undefined,
    clearFilters() {
      filters.clearFilters();
      setStatus(undefined);
    },
  };
}
