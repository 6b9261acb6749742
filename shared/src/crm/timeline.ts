import type { Instant } from '../values';

interface LoadedPages<Entry> {
  /** Newest first. */
  records: Entry[];
  hasMore: boolean;
}

/**
 * Merges paginated `sources`, newest first. It stops at the oldest loaded entry of a source that
 * has more, because an entry of that source's next page could belong anywhere after it.
 */
export function mergeTimelinePages<Entry extends { createdAt: Instant }>(
  sources: LoadedPages<Entry>[],
): Entry[] {
  const cutoffs = sources
    .filter(({ hasMore }) => hasMore)
    .map(({ records }) => records.at(-1)?.createdAt ?? Infinity);
  const cutoff = Math.max(...cutoffs);
  return sources
    .flatMap(({ records }) => records)
    .filter(({ createdAt }) => createdAt >= cutoff)
    .sort((first, second) => second.createdAt - first.createdAt);
}
