import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueryStates } from '../../hooks/data/queryState';
import {
  SEARCHED_COLLECTIONS,
  useGlobalSearch,
  type SearchedCollection,
} from '../../hooks/useGlobalSearch';
import QueryView from '../data/QueryView';
import RecordGroup from '../data/RecordGroup';
import SectionTitle from '../ui/SectionTitle';
import { ROW_RENDERERS } from './rowRenderers';

type Props = { searchText: string; noMatchState: ReactElement };

export default function SearchResultList({ searchText, noMatchState }: Props): ReactElement {
  const { t } = useTranslation();
  const results = useGlobalSearch(searchText);
  const matchedCollections = SEARCHED_COLLECTIONS.filter(
    (collection) => results[collection].data?.length,
  );

  function renderMatches<Name extends SearchedCollection>(collection: Name): ReactElement {
    return (
      <RecordGroup
        list={results[collection]}
        renderRow={ROW_RENDERERS[collection]}
        emptyState={null}
      />
    );
  }

  const sections = matchedCollections.map((collection) => (
    <Fragment key={collection}>
      <SectionTitle title={t(`dashboard.search.section.${collection}`)} />
      {renderMatches(collection)}
    </Fragment>
  ));
  return (
    <QueryView query={combineQueryStates(results)}>
      {() => (sections.length > 0 ? sections : noMatchState)}
    </QueryView>
  );
}
