import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  dangerText: 'danger',
};

export interface LabelledAction {
  label: string;
  onPress(): unknown;
}

type Props = LabelledAction & {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 points high instead of 52, for use inside cards. */
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  isFlexible,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'subheading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.control,
    },
    compact: { minHeight: MIN_TOUCH_SIZE },
    flexible: { flex: 1 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: theme.tones.primary.text },
    secondary: { backgroundColor: theme.tones.primary.surface },
    danger: { backgroundColor: theme.tones.danger.text },
    text: { paddingHorizontal: SPACING.sm },
    dangerText: { paddingHorizontal: SPACING.sm },
  });
