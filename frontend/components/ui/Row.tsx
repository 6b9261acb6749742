import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';

type Props = ViewProps & { gap?: keyof typeof SPACING; isSpread?: boolean; isWrapping?: boolean };

/** Lays children out horizontally, centred vertically. `isSpread` pushes them to both edges. */
export default function Row({
  gap = 'sm',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
