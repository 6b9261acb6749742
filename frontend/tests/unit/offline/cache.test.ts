import { describe, expect, it, vi } from 'vitest';
import { CACHE_SCHEMA_VERSION, openPersistedCache } from '../../../services/cache';
import { FakeStorage } from '../../support/FakeStorage';

const QUERY_KEY = ['records', 'leads'];
const PAGES = {
  records: [
    { id: 'lead-1', company: 'Öz Metal' },
    { id: 'lead-2', company: 'Jamnagar Brass' },
  ],
  hasMore: false,
};
const VALID_ENTRY = {
  schemaVersion: CACHE_SCHEMA_VERSION,
  queryKey: QUERY_KEY,
  savedAt: 1,
  data: PAGES,
};

async function readAfterRestart(storage, queryKey, userId = 'user-1') {
  return (await openPersistedCache(storage, userId)).queryClient.getQueryData(queryKey);
}

async function openFilledCache() {
  const storage = new FakeStorage();
  const { queryClient } = await openPersistedCache(storage, 'user-1');
  queryClient.setQueryData(QUERY_KEY, PAGES);
  return { storage, queryClient };
}

describe('the persisted cache', () => {
  it('restores a result after a restart', async () => {
    const { storage } = await openFilledCache();

    expect(await readAfterRestart(storage, QUERY_KEY)).toEqual(PAGES);
  });

  it('restores nothing for another account', async () => {
    const { storage } = await openFilledCache();

    expect(await readAfterRestart(storage, QUERY_KEY, 'user-2')).toBeUndefined();
  });

  it.each([
    ['truncated JSON', JSON.stringify(VALID_ENTRY).slice(0, -9)],
    [
      'another schema version',
      JSON.stringify({ ...VALID_ENTRY, schemaVersion: CACHE_SCHEMA_VERSION + 1 }),
    ],
    ['data of the wrong shape', JSON.stringify({ ...VALID_ENTRY, data: { records: [null] } })],
  ])('ignores an entry with %s and keeps the others', async (_description, text) => {
    const storage = new FakeStorage();
    await storage.setItem('cache:user-1:invalid', text);
    await storage.setItem(
      'cache:user-1:valid',
      JSON.stringify({ ...VALID_ENTRY, queryKey: ['records', 'customers'] }),
    );

    const { queryClient } = await openPersistedCache(storage, 'user-1');

    expect(queryClient.getQueriesData({})).toEqual([[['records', 'customers'], PAGES]]);
  });

  it('does not store a query that opts out', async () => {
    const { storage, queryClient } = await openFilledCache();

    await queryClient.fetchQuery({
      queryKey: ['command', 'kyc'],
      queryFn: () => ({ taxId: 'secret' }),
      meta: { isPersisted: false },
    });

    expect(await readAfterRestart(storage, ['command', 'kyc'])).toBeUndefined();
  });

  it('evicts the oldest entry beyond its size limit', async () => {
    const { storage, queryClient } = await openFilledCache();

    for (let index = 0; index < 10; index++)
      queryClient.setQueryData(['command', index], 'x'.repeat(200_000));

    await vi.waitFor(async () =>
      expect(await readAfterRestart(storage, QUERY_KEY)).toBeUndefined(),
    );
    expect(await readAfterRestart(storage, ['command', 9])).toBeDefined();
  });

  it('keeps the identity of an unchanged record when another moves above it', async () => {
    const { queryClient } = await openFilledCache();
    const [unchanged, changed] = queryClient.getQueryData(QUERY_KEY).records;

    queryClient.setQueryData(QUERY_KEY, {
      records: [{ ...changed, company: 'Renamed' }, { ...unchanged }],
      hasMore: false,
    });

    expect(queryClient.getQueryData(QUERY_KEY).records[1]).toBe(unchanged);
  });
});
