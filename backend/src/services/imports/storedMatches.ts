import { splitIntoBatches } from '@tonnebook/shared/batches';
import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { buildCompanyKey } from '@tonnebook/shared/crm/duplicates';
import { listDuplicateKeys } from '@tonnebook/shared/imports/leadRows';
import { MAX_IN_FILTER_VALUES, type FieldName } from '@tonnebook/shared/query';
import type { ContactFields } from '@tonnebook/shared/records/crm';
import type { RecordReader } from '../recordReader';

const CONCURRENT_QUERY_COUNT = 10;

/** Yields the records whose `field` is one of `values`, and reads no others. */
export async function* iterateMatchingRecords<Name extends CollectionName>(
  records: RecordReader,
  collection: Name,
  field: FieldName<Name>,
  values: readonly string[],
): AsyncGenerator<RecordTypes[Name]> {
  const valueLists = splitIntoBatches([...new Set(values)], MAX_IN_FILTER_VALUES);
  for (const concurrentLists of splitIntoBatches(valueLists, CONCURRENT_QUERY_COUNT)) {
    const results = await Promise.all(
      concurrentLists.map((list) =>
        records.listRecords({ collection, filters: [[field, 'in', list]] }),
      ),
    );
    for (const matches of results) yield* matches;
  }
}

/** Returns the duplicate keys of the company's leads and customers that could match `contacts`. */
export async function findStoredDuplicateKeys(
  records: RecordReader,
  contacts: readonly ContactFields[],
): Promise<Set<string>> {
  const lookups = [
    ['searchKey', contacts.map(({ company }) => buildCompanyKey(company))],
    ['email', contacts.map(({ email }) => email).filter(Boolean)],
  ] as const;
  const storedKeys = new Set<string>();
  for (const collection of ['leads', 'customers'] as const) {
    for (const [field, values] of lookups) {
      for await (const buyer of iterateMatchingRecords(records, collection, field, values))
        listDuplicateKeys(buyer).forEach((key) => storedKeys.add(key));
    }
  }
  return storedKeys;
}
