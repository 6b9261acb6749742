import { FlashList } from '@shopify/flash-list';
import { listReadyRecords, type ImportRow } from '@tonnebook/shared/imports/preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import Button from '../ui/Button';
import GroupedItem from '../ui/GroupedItem';
import type { Importer } from './importer';
import ImportStepScreen from './ImportStepScreen';
import PreviewRow from './PreviewRow';
import ReviewSummary, { type RowFilter } from './ReviewSummary';
import { getRowCategory } from './rowCategories';

type Props<Item> = {
  importer: Importer<Item>;
  rows: ImportRow<Item>[];
  onBack(): void;
  onImport(records: Item[]): void;
};

export default function ReviewStep<Item>({
  importer,
  rows,
  onBack,
  onImport,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { kind } = importer;
  const [filter, setFilter] = useState<RowFilter>('all');
  const visibleRows = rows.filter((row) => filter === 'all' || getRowCategory(row) === filter);
  const records = listReadyRecords(rows);
  const confirmation = useAction(async () => {
    await importer.confirmRows?.(rows);
    onImport(records);
  });

  const footer = (
    <>
      <Button label={t('imports.steps.columns')} variant="secondary" onPress={onBack} />
      <Button
        label={
          records.length > 0
            ? t(`imports.${kind}.submit`, { count: records.length })
            : t('imports.review.nothingToImport')
        }
        isFlexible
        isDisabled={records.length === 0}
        onPress={confirmation.run}
      />
    </>
  );
  return (
    <ImportStepScreen kind={kind} step="review" hasOwnList footer={footer}>
      <FlashList
        data={visibleRows}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ReviewSummary rows={rows} filter={filter} onFilterChange={setFilter} />
        }
        renderItem={({ item: row, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <PreviewRow
              row={row}
              summary={
                row.record
                  ? importer.summarizeRecord(row.record)
                  : { title: row.sourceText ?? '', details: [] }
              }
            />
          </GroupedItem>
        )}
      />
    </ImportStepScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
