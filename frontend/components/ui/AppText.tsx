import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
  /** Wraps inside a `Row`. Unlike CSS, Yoga does not shrink text by default. */
  isShrinkable?: boolean;
};

export default function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  isNumeric,
  isShrinkable,
  style,
  ...textProps
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        styles[align],
        { color: getForegroundColor(theme, color) },
        isNumeric && styles.numeric,
        isShrinkable && styles.shrinkable,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
  shrinkable: { flexShrink: 1 },
});
