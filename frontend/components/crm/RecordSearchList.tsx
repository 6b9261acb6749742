import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { LinkedType } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useLinkableRecords, type LinkableRecord } from '../../hooks/useLinkableRecords';
import { useListFilters } from '../../hooks/useListFilters';
import QueryView from '../data/QueryView';
import AppText from '../ui/AppText';
import Button, { type LabelledAction } from '../ui/Button';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import NoMatchState from '../ui/NoMatchState';
import PickerRow from '../ui/PickerRow';
import SearchInput from '../ui/SearchInput';

export type RecordSearchProps = {
  types: readonly LinkedType[];
  selectedId: string | undefined;
  clearAction?: LabelledAction;
  onSelect(record: LinkableRecord): void;
};

/** Holds the search text below `Sheet`, whose portal delivers props one render late. */
export default function RecordSearchList({
  types,
  selectedId,
  clearAction,
  onSelect,
}: RecordSearchProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const filters = useListFilters();
  const results = useLinkableRecords(types, filters);
  const emptyState = filters.isActive ? (
    <NoMatchState searchText={filters.searchText} onClear={filters.clearFilters} />
  ) : (
    <EmptyState
      icon="business-outline"
      title={t('crm.picker.emptyTitle')}
      message={t('crm.picker.emptyMessage')}
    />
  );

  function renderRecord(record: LinkableRecord): ReactElement {
    const { type, id, label } = record.link;
    return (
      <PickerRow
        key={`${type}:${id}`}
        option={{
          value: id,
          label,
          description: `${t(`crm.recordType.${type}`)} · ${record.description}`,
        }}
        isSelected={id === selectedId}
        onSelect={() => onSelect(record)}
      />
    );
  }

  return (
    <Column gap="sm" isFlexible style={[styles.content, { paddingBottom: insets.bottom }]}>
      <SearchInput
        label={t('common.search')}
        value={filters.typedText}
        onChange={filters.setTypedText}
      />
      {clearAction && <Button {...clearAction} variant="secondary" isCompact />}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <QueryView query={results}>
          {(records) => (records.length > 0 ? records.map(renderRecord) : emptyState)}
        </QueryView>
        {results.hasMore && (
          <AppText variant="caption" color="muted" align="center" style={styles.hint}>
            {t('crm.picker.moreResults')}
          </AppText>
        )}
      </BottomSheetScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  hint: { padding: SPACING.lg },
});
