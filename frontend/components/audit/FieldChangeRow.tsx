import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import type { FieldChange } from '../../services/audit/fieldChanges';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';

const SIDES = ['before', 'after'] as const;

type Props = { change: FieldChange };

/** The two values stand side by side when they fit, and one above the other when they do not. */
export default function FieldChangeRow({ change }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" style={styles.change}>
      <AppText variant="bodyStrong">{change.label}</AppText>
      <Row isWrapping style={styles.values}>
        {SIDES.map((side) => (
          <Column key={side} style={[styles.value, styles[side]]}>
            <AppText variant="smallStrong" color={side === 'after' ? 'primary' : 'muted'}>
              {t(`team.audit.${side}`)}
            </AppText>
            <AppText color={change[side] ? 'text' : 'muted'} selectable>
              {change[side] || t('team.audit.emptyValue')}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    change: { paddingVertical: SPACING.md },
    values: { alignItems: 'stretch' },
    value: {
      flexGrow: 1,
      minWidth: '48%',
      maxWidth: '100%',
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.control,
    },
    before: { backgroundColor: theme.input },
    after: { backgroundColor: theme.tones.primary.surface },
  });
