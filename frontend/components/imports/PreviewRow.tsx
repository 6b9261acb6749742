import type { ImportRow } from '@tonnebook/shared/imports/preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import type { RecordSummary } from './importer';
import { CATEGORY_STYLES, getRowCategory } from './rowCategories';

type Props = { row: ImportRow<unknown>; summary: RecordSummary };

export default function PreviewRow({ row, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = CATEGORY_STYLES[getRowCategory(row)];
  const details = [t('imports.review.row', { rowNumber: row.rowNumber }), ...summary.details];
  return (
    <Row gap="md" accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <Column isFlexible>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {summary.title}
          </AppText>
          {summary.value !== undefined && (
            <AppText variant="bodyStrong" isNumeric>
              {summary.value}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {row.issues.map(({ code, value }) => (
          <AppText key={code} variant="label" color={tone}>
            {t(`imports.issue.${code}`, { value })}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  title: { flex: 1 },
});
