import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export type FieldFrameProps = {
  label: string;
  errorMessage?: string;
  hint?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

type Props = FieldFrameProps & {
  children: ReactNode;
  isFocused?: boolean;
  /** Makes the frame a button that is announced with `valueText`. */
  onPress?(): void;
  valueText?: string;
};

/** The label above an input, its box, and the error or hint below. */
export default function FieldFrame({
  label,
  errorMessage,
  hint,
  icon,
  isDisabled,
  children,
  isFocused,
  onPress,
  valueText,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const boxStyle = [
    styles.box,
    isFocused && styles.focused,
    Boolean(errorMessage) && styles.invalid,
    isDisabled && styles.disabled,
  ];
  const leadingIcon = icon && <Icon name={icon} color="muted" />;
  return (
    <Column gap="xs">
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {onPress ? (
        <Touchable
          aria-label={valueText ? `${label}: ${valueText}` : label}
          disabled={isDisabled}
          onPress={onPress}
          style={boxStyle}
        >
          {leadingIcon}
          {children}
        </Touchable>
      ) : (
        <View style={boxStyle}>
          {leadingIcon}
          {children}
        </View>
      )}
      {Boolean(errorMessage || hint) && (
        <AppText variant="caption" color={errorMessage ? 'danger' : 'muted'} aria-live="polite">
          {errorMessage || hint}
        </AppText>
      )}
    </Column>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.input,
    },
    focused: { borderColor: theme.tones.primary.text },
    invalid: { borderColor: theme.tones.danger.text },
    disabled: { backgroundColor: 'transparent' },
  });
