import type { FieldName, QueryDefinition } from './query';
import { buildSearchTokens } from './search';

/** `SC-2027-0031` is found by itself, by `2027-0031`, by `0031`, by `31` and by `SC 31`. */
function listNumberSpellings(documentNumber: string): string[] {
  return [documentNumber, documentNumber.replace(/-\d{4}-0*/, ' ')];
}

/** Returns the `searchTokens` of a record that is found by `documentNumbers` and by `texts`. */
export function buildDocumentSearchTokens(
  documentNumbers: readonly string[],
  texts: readonly string[],
): string[] {
  return buildSearchTokens([...documentNumbers.flatMap(listNumberSpellings), ...texts]);
}

type DocumentCollection =
  'leads' | 'customers' | 'quotations' | 'contracts' | 'shipments' | 'receivables';

/** The records of `collection` that match any given `status` and `searchToken`, newest first. */
export function buildDocumentsQuery<Name extends DocumentCollection>(
  collection: Name,
  { status, searchToken }: { status?: string; searchToken?: string } = {},
): QueryDefinition<Name> {
  // TypeScript cannot resolve the field names of a generic collection.
  return {
    collection,
    filters: [
      ['status' as FieldName<Name>, '==', status],
      ['searchTokens' as FieldName<Name>, 'array-contains', searchToken],
    ],
    orderBy: [['createdAt' as FieldName<Name>, 'desc']],
  };
}
