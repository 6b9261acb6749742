import type { CollectionName } from '@tonnebook/shared/collections';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import QueuedWriteCard from './QueuedWriteCard';

type Props = { collection: CollectionName; listedRecords: { id: string }[] };

/** For a list: the unsent commands and rejected writes whose record has no row. */
export default function UnlistedWrites({ collection, listedRecords }: Props): ReactNode {
  const writes = useUnsentWrites(
    (write) =>
      write.collection === collection &&
      (write.payload.type === 'command' || write.rejection !== null) &&
      !listedRecords.some(({ id }) => id === write.recordId),
  );
  return writes.map((write) => (
    <View key={write.operationId} style={styles.card}>
      <QueuedWriteCard write={write} />
    </View>
  ));
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.md } });
