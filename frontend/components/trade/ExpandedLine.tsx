import { applyLineGrade, findLineGrade } from '@tonnebook/shared/lineInput';
import type { Grade } from '@tonnebook/shared/reference/grades';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useField } from '../form/useField';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import GradePickerSheet from './GradePickerSheet';
import GradeSymbol from './GradeSymbol';
import LineFields from './LineFields';
import type { LineProps } from './lineForm';
import LinePrice from './LinePrice';

type Props = LineProps & { grades: readonly Grade[]; onRemove?(): void };

export default function ExpandedLine({ grades, onRemove, ...lineProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { methods, index } = lineProps;
  const { value, errorMessage } = useField({
    control: methods.control,
    name: `lines.${index}.grade`,
  });
  const gradeText = String(value);
  const grade = findLineGrade(grades, gradeText);
  const fallbackDescription = t(gradeText ? 'trade.customGrade' : 'trade.chooseGradeHint');
  const title = gradeText || t('trade.chooseGrade');
  const caption = errorMessage ?? grade?.description ?? fallbackDescription;

  function handleGradeSelect(pickedText: string): void {
    methods.setValue(
      `lines.${index}`,
      applyLineGrade(methods.getValues(`lines.${index}`), pickedText, grades),
    );
    void methods.trigger(`lines.${index}.grade`);
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <GradeSymbol gradeText={gradeText} grades={grades} />
        <Touchable
          aria-label={`${t('trade.grade')}: ${title}, ${caption}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.gradeButton}
        >
          <Row gap="xs">
            <AppText
              variant="bodyStrong"
              color={gradeText ? 'text' : 'primary'}
              style={styles.gradeText}
            >
              {title}
            </AppText>
            <Icon name="chevron-down" size={16} color="muted" />
          </Row>
          <AppText variant="caption" color={errorMessage ? 'danger' : 'muted'} numberOfLines={2}>
            {caption}
          </AppText>
        </Touchable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={t('trade.removeLine')}
            variant="plain"
            onPress={onRemove}
          />
        )}
      </Row>
      <LineFields {...lineProps} />
      <LinePrice {...lineProps} />
      {isPickerOpen && (
        <GradePickerSheet
          selectedGrade={gradeText}
          onSelect={handleGradeSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.md, borderColor: theme.tones.primary.text },
    gradeButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    gradeText: { flexShrink: 1 },
  });
