import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

type Props = ViewProps & {
  gap?: keyof typeof SPACING;
  isFlexible?: boolean;
  align?: 'center' | 'end';
};

/** Lays children out vertically. `isFlexible` takes the remaining space of the parent. */
export default function Column({
  gap,
  isFlexible,
  align,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
});
