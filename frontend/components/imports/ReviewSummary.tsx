import type { ImportRow } from '@tonnebook/shared/imports/preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import PillGroup from '../ui/PillGroup';
import SegmentedBar from '../ui/SegmentedBar';
import StatRow from '../ui/StatRow';
import { CATEGORY_STYLES, getRowCategory, ROW_CATEGORIES, type RowCategory } from './rowCategories';

export type RowFilter = RowCategory | 'all';

type Props = {
  rows: ImportRow<unknown>[];
  filter: RowFilter;
  onFilterChange(filter: RowFilter): void;
};

export default function ReviewSummary({ rows, filter, onFilterChange }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = ROW_CATEGORIES.map((value) => ({
    value,
    label: t(`imports.review.filter.${value}`),
    total: rows.filter((row) => getRowCategory(row) === value).length,
  }));
  const filledGroups = groups.filter(({ total }) => total > 0);
  return (
    <Column gap="md" style={styles.summary}>
      <Card>
        <StatRow
          stats={groups.map(({ label, total }) => ({
            label,
            value: t('imports.review.count', { total }),
          }))}
        />
        <SegmentedBar
          segments={groups.map(({ value, total }) => ({
            value: total,
            tone: CATEGORY_STYLES[value].tone,
          }))}
        />
        {rows.some(({ status }) => status === 'invalid') && (
          <AppText variant="caption" color="muted">
            {t('imports.review.problemsHint')}
          </AppText>
        )}
      </Card>
      {filledGroups.length > 1 && (
        <PillGroup<RowFilter>
          options={[{ value: 'all', label: t('common.all') }, ...filledGroups.reverse()]}
          value={filter}
          onChange={onFilterChange}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACING.md } });
