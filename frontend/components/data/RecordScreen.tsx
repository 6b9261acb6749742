import type { ReactElement } from 'react';
import type { QueryState } from '../../hooks/data/queryState';
import NotFoundState from '../layout/NotFoundState';
import StackScreen from '../layout/StackScreen';
import Skeleton from '../ui/Skeleton';
import QueryView from './QueryView';

type Props<Item> = {
  title: string;
  query: QueryState<Item | null>;
  children(record: Item): ReactElement;
};

/** Shows the loading, offline, error or not-found screen until `children` can render the record. */
export default function RecordScreen<Item>({ title, query, children }: Props<Item>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryView query={query} skeleton={<Skeleton shape="detail" />}>
        {() => <NotFoundState />}
      </QueryView>
    </StackScreen>
  );
}
