import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SearchResultList from '../../components/dashboard/SearchResultList';
import StackScreen from '../../components/layout/StackScreen';
import EmptyState from '../../components/ui/EmptyState';
import NoMatchState from '../../components/ui/NoMatchState';
import SearchInput from '../../components/ui/SearchInput';
import { useListFilters } from '../../hooks/useListFilters';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { typedText, setTypedText, searchText, searchToken, clearFilters } = useListFilters();
  return (
    <StackScreen
      title={t('dashboard.search.title')}
      toolbar={
        <SearchInput
          label={t('dashboard.search.label')}
          value={typedText}
          onChange={setTypedText}
          autoFocus
        />
      }
    >
      {searchToken ? (
        <SearchResultList
          searchText={searchText}
          noMatchState={<NoMatchState searchText={searchText} onClear={clearFilters} />}
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('dashboard.search.intro.title')}
          message={t('dashboard.search.intro.message')}
        />
      )}
    </StackScreen>
  );
}
