import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import Touchable from './Touchable';

export const CARD_PADDING = 14;

type Props = {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      padding: CARD_PADDING,
      gap: SPACING.sm,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  });
