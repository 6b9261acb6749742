import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { RecordListState } from '../../hooks/data/useRecords';
import { useIsOnline } from '../../hooks/useConnection';
import type { ActiveFilters } from '../../hooks/useListFilters';
import UnlistedWrites from '../offline/UnlistedWrites';
import Column from '../ui/Column';
import GroupedItem from '../ui/GroupedItem';
import NoMatchState from '../ui/NoMatchState';
import Skeleton from '../ui/Skeleton';
import QueryView from './QueryView';

type Props<Item> = {
  list: RecordListState<Item>;
  /** Return a `memo` component, so that a change re-renders only its own row. */
  renderRow(record: Item): ReactElement;
  emptyState: ReactElement;
  /** While active, an empty result shows "No match" instead of `emptyState`. */
  filters?: ActiveFilters;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** `rows` share one card. With `cards`, each row renders its own `Card`. */
  shape?: 'rows' | 'cards';
};

/** A virtualized list with pagination and every load state, for a screen with `hasOwnList`. */
export default function RecordList<Item extends { id: string }>({
  list,
  renderRow,
  emptyState,
  filters,
  header,
  shape = 'rows',
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const records = list.data ?? [];
  const noRecordsState = filters?.isActive ? (
    <NoMatchState searchText={filters.searchText} onClear={filters.clearFilters} />
  ) : (
    emptyState
  );

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    if (shape === 'cards') return <View style={styles.spaced}>{renderRow(item)}</View>;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === records.length - 1}>
        {renderRow(item)}
      </GroupedItem>
    );
  }

  return (
    <FlashList
      data={records}
      renderItem={renderItem}
      keyExtractor={(record) => record.id}
      // In a browser a covered list measures zero, so it is always at its end.
      onEndReached={isFocused ? list.loadMore : undefined}
      onEndReachedThreshold={0.3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Lets a hardware keyboard scroll a list whose rows are not pressable.
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {Boolean(header) && (
            <Column gap="md" style={styles.spaced}>
              {header}
            </Column>
          )}
          <UnlistedWrites collection={list.collection} listedRecords={records} />
          {(records.length === 0 || Boolean(list.error)) && (
            <Column gap="md" style={styles.spaced}>
              <QueryView query={list} skeleton={<Skeleton shape={shape} rowCount={6} />}>
                {() => records.length === 0 && noRecordsState}
              </QueryView>
            </Column>
          )}
        </>
      }
      ListFooterComponent={
        list.hasMore && isOnline ? (
          <ActivityIndicator
            aria-label={t('common.loadingMore')}
            color={theme.mutedText}
            style={styles.footer}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  spaced: { paddingBottom: SPACING.md },
  footer: { padding: SPACING.lg },
});
