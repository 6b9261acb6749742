import type { ReactElement } from 'react';
import type { ListFilters } from '../../hooks/useListFilters';
import PillGroup from '../ui/PillGroup';
import SearchInput from '../ui/SearchInput';

const DEFAULT_VALUE = 'default';

type Props<Filter extends string> = {
  filters: ListFilters<Filter>;
  searchLabel: string;
  /** Names the records that are listed without a filter. */
  defaultLabel: string;
  options: readonly { value: Filter; label: string }[];
};

/** For a list whose search covers every status: the pills are hidden while the user searches. */
export default function FilterToolbar<Filter extends string>({
  filters,
  searchLabel,
  defaultLabel,
  options,
}: Props<Filter>): ReactElement {
  return (
    <>
      <SearchInput label={searchLabel} value={filters.typedText} onChange={filters.setTypedText} />
      {!filters.searchToken && (
        <PillGroup<Filter | typeof DEFAULT_VALUE>
          options={[{ value: DEFAULT_VALUE, label: defaultLabel }, ...options]}
          value={filters.status ?? DEFAULT_VALUE}
          onChange={(value) => filters.setStatus(value === DEFAULT_VALUE ? undefined : value)}
        />
      )}
    </>
  );
}
