import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { FieldChange } from '../../services/audit/fieldChanges';
import AppText from '../ui/AppText';
import Column from '../ui/Column';

const SIDES = ['before', 'after'] as const;
const MAX_SIDE_BY_SIDE_LENGTH = 14;

type Props = { change: FieldChange };

export default function FieldChangeRow({ change }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isSideBySide = SIDES.every((side) => change[side].length <= MAX_SIDE_BY_SIDE_LENGTH);
  return (
    <Column gap="sm" style={styles.change}>
      <AppText variant="bodyStrong">{change.label}</AppText>
      <View style={[styles.values, isSideBySide && styles.sideBySide]}>
        {SIDES.map((side) => (
          <Column key={side} style={[styles.value, styles[side], isSideBySide && styles.half]}>
            <AppText variant="smallStrong" color={side === 'after' ? 'primary' : 'muted'}>
              {t(`team.audit.${side}`)}
            </AppText>
            <AppText color={change[side] ? 'text' : 'muted'} selectable>
              {change[side] || t('team.audit.emptyValue')}
            </AppText>
          </Column>
        ))}
      </View>
    </Column>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    change: { paddingVertical: SPACING.md },
    values: { gap: SPACING.sm },
    sideBySide: { flexDirection: 'row' },
    half: { flex: 1 },
    value: {
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.control,
    },
    before: { backgroundColor: theme.input },
    after: { backgroundColor: theme.tones.primary.surface },
  });
