import type { CollectionName } from '@tonnebook/shared/collections';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import type { FieldName, QueryDefinition } from '@tonnebook/shared/query';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { Aggregate } from '../../services/database';
import type { QueryState } from './queryState';
import { useFetchedQuery } from './useFetchedQuery';

/** Counts the records that `useRecords(definition)` lists, and sums their integer `sumField`. */
export function useAggregate<Name extends CollectionName>(
  definition: QueryDefinition<Name>,
  { sumField, isEnabled }: { sumField?: FieldName<NoInfer<Name>>; isEnabled?: boolean } = {},
): QueryState<Aggregate> {
  const { database } = useServices();
  const { member } = useSession();
  const query = restrictQueryToViewer(definition, member);
  return useFetchedQuery({
    queryKey: ['aggregate', query, sumField ?? null],
    fetchData: () => database.aggregateRecords(member.tenantId, query, sumField),
    watchedCollections: [query.collection],
    isEnabled,
  });
}
