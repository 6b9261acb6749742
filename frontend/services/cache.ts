import { QueryClient, replaceEqualDeep, type Query } from '@tanstack/react-query';
import * as z from 'zod';
import type { RecordPages } from './database';
import { getKeyPrefix, parseStoredJson, readEntries, type KeyValueStorage } from './storage';

/** Increase it when the shape of a cached record or command result changes. */
export const CACHE_SCHEMA_VERSION = 1;
// AsyncStorage on Android holds 6 MB in total; the rest is for drafts and queued writes.
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_LENGTH = 300_000;
const MAX_STORED_RECORDS = 200;

const recordSchema = z.looseObject({ id: z.string() });
const entrySchema = z.object({
  schemaVersion: z.literal(CACHE_SCHEMA_VERSION),
  queryKey: z.tuple([z.string()], z.unknown()),
  savedAt: z.number(),
  data: z.unknown(),
});
const DATA_SCHEMAS: Record<string, z.ZodType> = {
  record: recordSchema.nullable(),
  records: z.object({ records: z.array(recordSchema), hasMore: z.boolean() }),
  aggregate: z.object({ count: z.number(), sum: z.number() }),
};

type CacheEntry = z.infer<typeof entrySchema>;
type StoredPages = RecordPages<{ id: string }>;

interface PersistedCache {
  queryClient: QueryClient;
  /** The time of the newest entry that was loaded from storage. */
  lastSavedAt: number | undefined;
  stopPersisting(): void;
}

/** Keeps the identity of each unchanged record, wherever it moves, so that its row is not re-rendered. */
function shareUnchangedRecords(previousData: unknown, nextData: unknown): StoredPages {
  const previous = previousData as StoredPages | undefined;
  const next = nextData as StoredPages;
  const previousById = new Map(previous?.records.map((record) => [record.id, record]));
  const records = next.records.map((record) =>
    replaceEqualDeep(previousById.get(record.id), record),
  );
  const isUnchanged =
    previous?.hasMore === next.hasMore &&
    previous.records.length === records.length &&
    records.every((record, index) => record === previous.records[index]);
  return isUnchanged ? previous : { ...next, records };
}

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
    },
  });
  queryClient.setQueryDefaults(['records'], { structuralSharing: shareUnchangedRecords });
  return queryClient;
}

function parseEntry(text: string): CacheEntry | undefined {
  const entry = entrySchema.safeParse(parseStoredJson(text)).data;
  const dataSchema = entry && DATA_SCHEMAS[entry.queryKey[0]];
  return !dataSchema || dataSchema.safeParse(entry.data).success ? entry : undefined;
}

function serializeQuery({ queryKey, state }: Query): string {
  const pages = queryKey[0] === 'records' ? (state.data as StoredPages) : undefined;
  const data =
    pages && pages.records.length > MAX_STORED_RECORDS
      ? { records: pages.records.slice(0, MAX_STORED_RECORDS), hasMore: true }
      : state.data;
  return JSON.stringify({
    schemaVersion: CACHE_SCHEMA_VERSION,
    queryKey,
    savedAt: state.dataUpdatedAt,
    data,
  });
}

/**
 * Returns a query client filled from the user's stored cache, and stores each later result unless
 * its query has `meta.isPersisted === false`. The oldest entries are evicted first.
 */
export async function openPersistedCache(
  storage: KeyValueStorage,
  userId: string,
): Promise<PersistedCache> {
  const prefix = getKeyPrefix('cache', userId);
  const queryClient = createQueryClient();
  /** In order of last write. */
  const lengthsByKey = new Map<string, number>();
  let lastSavedAt: number | undefined;

  // An unreadable cache must not prevent the session from opening.
  const storedEntries = (await readEntries(storage, prefix).catch(() => []))
    .map(({ key, text }) => ({ key, length: text.length, entry: parseEntry(text) }))
    .sort((first, second) => (first.entry?.savedAt ?? 0) - (second.entry?.savedAt ?? 0));
  for (const { key, length, entry } of storedEntries) {
    lengthsByKey.set(key, length);
    if (!entry) continue;
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.savedAt });
    lastSavedAt = entry.savedAt;
  }

  async function storeQuery(query: Query): Promise<void> {
    const key = prefix + query.queryHash;
    const text = serializeQuery(query);
    lengthsByKey.delete(key);
    if (text.length > MAX_ENTRY_LENGTH) return storage.removeItem(key);
    lengthsByKey.set(key, text.length);
    await storage.setItem(key, text);

    let totalLength = [...lengthsByKey.values()].reduce((total, length) => total + length, 0);
    for (const [oldestKey, length] of lengthsByKey) {
      if (totalLength <= MAX_TOTAL_LENGTH) return;
      totalLength -= length;
      lengthsByKey.delete(oldestKey);
      await storage.removeItem(oldestKey);
    }
  }

  const stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.meta?.isPersisted === false) return;
    // The server holds this data, so a failed cache write loses nothing.
    storeQuery(event.query).catch(() => undefined);
  });
  return { queryClient, lastSavedAt, stopPersisting };
}
