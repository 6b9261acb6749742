/** What every read hook returns, and what `QueryView` renders. */
export interface QueryState<Data> {
  /** `undefined` until the cache or the server has supplied it. */
  data: Data | undefined;
  error: unknown;
  retry(): void;
}
