import type { RecordTypes } from '@tonnebook/shared/collections';
import {
  isValidContainerNumber,
  normalizeContainerNumber,
} from '@tonnebook/shared/containerNumber';
import { buildDocumentsQuery } from '@tonnebook/shared/documentSearch';
import { buildQueryToken } from '@tonnebook/shared/search';
import { useRecords, type RecordListState } from './data/useRecords';

const RESULTS_PER_COLLECTION = 5;

export const SEARCHED_COLLECTIONS = [
  'leads',
  'customers',
  'quotations',
  'contracts',
  'shipments',
  'receivables',
] as const;
export type SearchedCollection = (typeof SEARCHED_COLLECTIONS)[number];
type SearchResults = { [Name in SearchedCollection]: RecordListState<RecordTypes[Name]> };

function useMatches<Name extends SearchedCollection>(
  collection: Name,
  searchToken: string,
): RecordListState<RecordTypes[Name]> {
  return useRecords(buildDocumentsQuery(collection, { searchToken }), {
    pageSize: RESULTS_PER_COLLECTION,
  });
}

export function useGlobalSearch(searchText: string): SearchResults {
  const searchToken = buildQueryToken(
    isValidContainerNumber(searchText) ? normalizeContainerNumber(searchText) : searchText,
  );
  return {
    leads: useMatches('leads', searchToken),
    customers: useMatches('customers', searchToken),
    quotations: useMatches('quotations', searchToken),
    contracts: useMatches('contracts', searchToken),
    shipments: useMatches('shipments', searchToken),
    receivables: useMatches('receivables', searchToken),
  };
}
