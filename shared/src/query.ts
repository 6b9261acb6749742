import type { CollectionName, RecordTypes } from './collections';

/** Firestore's limit for the values of an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

export type FieldName<Name extends CollectionName> = Name extends unknown
  ? keyof RecordTypes[Name] & string
  : never;

type Scalar = string | number | boolean | null;
type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export type QueryFilter<Name extends CollectionName = CollectionName> = readonly [
  field: FieldName<Name>,
  operator: FilterOperator,
  value: Scalar | readonly Scalar[] | undefined,
];

/** A serializable Firestore query inside one tenant. The app also uses it as the cache key. */
export interface QueryDefinition<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** A filter whose value is `undefined` is ignored. */
  filters?: readonly QueryFilter<NoInfer<Name>>[];
  orderBy?: readonly (readonly [field: FieldName<NoInfer<Name>>, direction: 'asc' | 'desc'])[];
}

export function getActiveFilters<Name extends CollectionName>(
  query: QueryDefinition<Name>,
): QueryFilter<Name>[] {
  return (query.filters ?? []).filter(([, , value]) => value !== undefined);
}

function matchesFilter(
  actual: unknown,
  operator: FilterOperator,
  expected: QueryFilter[2],
): boolean {
  if (operator === '==') return actual === expected;
  if (operator === 'in') return Array.isArray(expected) && expected.includes(actual);
  if (operator === 'array-contains') return Array.isArray(actual) && actual.includes(expected);
  if (actual === null || actual === undefined || expected === null || expected === undefined)
    return false;
  if (operator === '<') return actual < expected;
  if (operator === '<=') return actual <= expected;
  return operator === '>' ? actual > expected : actual >= expected;
}

/** Evaluates the filters of `query` in memory, for a record that is not in Firestore yet. */
export function matchesQuery<Name extends CollectionName>(
  record: RecordTypes[Name],
  query: QueryDefinition<Name>,
): boolean {
  return getActiveFilters(query).every(([field, operator, expected]) =>
    matchesFilter(Reflect.get(record, field), operator, expected),
  );
}

/** Returns a copy of `records` in the order of `query`. As in Firestore, `null` sorts first. */
export function sortRecords<Name extends CollectionName>(
  records: readonly RecordTypes[Name][],
  query: QueryDefinition<Name>,
): RecordTypes[Name][] {
  return [...records].sort((first, second) => {
    for (const [field, direction] of query.orderBy ?? []) {
      const firstValue = Reflect.get(first, field) as Scalar;
      const secondValue = Reflect.get(second, field) as Scalar;
      if (firstValue === secondValue) continue;
      const isAscending = firstValue === null || (secondValue !== null && firstValue < secondValue);
      return isAscending === (direction === 'asc') ? -1 : 1;
    }
    return 0;
  });
}
