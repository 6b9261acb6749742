import { buildQueryToken } from '@tonnebook/shared/search';
import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

export interface ActiveFilters {
  /** The debounced search text. */
  searchText: string;
  isActive: boolean;
  clearFilters(): void;
}

export interface ListFilters<Status> extends ActiveFilters {
  typedText: string;
  setTypedText(text: string): void;
  /** The `searchTokens` filter value, or `undefined` without a search. */
  searchToken: string | undefined;
  status: Status | undefined;
  setStatus(status: Status | undefined): void;
}

/** The search and status state of a list, for `ListToolbar` and `RecordList`. */
export function useListFilters<Status extends string = never>(): ListFilters<Status> {
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<Status>();
  const searchText = useDebouncedValue(typedText.trim());
  return {
    typedText,
    setTypedText,
    searchText,
    searchToken: buildQueryToken(searchText) || undefined,
    status,
    setStatus,
    isActive: searchText !== '' || status !== undefined,
    clearFilters() {
      setTypedText('');
      setStatus(undefined);
    },
  };
}
