import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  primary: 'onPrimary',
  tinted: 'primary',
  plain: 'muted',
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  /** Marks active filters or unread items. `label` must say so too. */
  hasIndicator?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
  hasIndicator,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size={variant === 'primary' ? 26 : 21} color={ICON_COLORS[variant]} />
      {hasIndicator && <View style={styles.indicator} />}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      borderRadius: RADII.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.border },
    primary: {
      width: CONTROL_HEIGHT,
      height: CONTROL_HEIGHT,
      backgroundColor: theme.tones.primary.text,
    },
    tinted: { borderRadius: RADII.pill, backgroundColor: theme.tones.primary.surface },
    indicator: {
      position: 'absolute',
      top: SPACING.sm,
      right: SPACING.sm,
      width: 9,
      height: 9,
      borderRadius: RADII.pill,
      backgroundColor: theme.tones.danger.fill,
    },
  });
