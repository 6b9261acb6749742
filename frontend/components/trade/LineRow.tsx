import type { Grade } from '@tonnebook/shared/reference/grades';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import GradeSymbol from './GradeSymbol';

type Props = {
  gradeText: string;
  grades: readonly Grade[];
  description: string;
  isInvalid?: boolean;
  formula?: string;
  total?: string;
};

export default function LineRow({
  gradeText,
  grades,
  description,
  isInvalid,
  formula,
  total,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.row}>
      <GradeSymbol gradeText={gradeText} grades={grades} />
      <Column isFlexible>
        <Row isSpread isWrapping style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.grade}>
            {gradeText || t('trade.chooseGrade')}
          </AppText>
          <AppText variant="bodyStrong" isNumeric>
            {total}
          </AppText>
        </Row>
        <AppText variant="caption" color={isInvalid ? 'danger' : 'muted'} isNumeric>
          {description}
        </AppText>
        {formula !== undefined && (
          <AppText variant="caption" color="copper" isNumeric>
            {formula}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  heading: { rowGap: 0 },
  grade: { flexShrink: 1 },
});
