import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/data/useRecord';
import RecordScreen from './RecordScreen';

type Props<Name extends CollectionName> = {
  collection: Name;
  title: string;
  children(record: RecordTypes[Name]): ReactElement;
};

/** A `RecordScreen` for the record that the route's `[id]` segment names. */
export default function RouteRecordScreen<Name extends CollectionName>({
  collection,
  title,
  children,
}: Props<Name>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen key={id} title={title} query={useRecord(collection, id)}>
      {children}
    </RecordScreen>
  );
}
