/** What every read hook returns, and what `QueryView` renders. */
export interface QueryState<Data> {
  /** `undefined` until the cache or the server has supplied it. */
  data: Data | undefined;
  error: unknown;
  retry(): void;
}

/** One state for several queries. It has data once all of them do. */
export function combineQueryStates<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const failedQueries = entries.map(([, query]) => query).filter((query) => query.error);
  const isLoaded = entries.every(([, query]) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([key, query]) => [key, query.data])) as Data)
      : undefined,
    error: failedQueries[0]?.error,
    retry: () => failedQueries.forEach((query) => query.retry()),
  };
}
