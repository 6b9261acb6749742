import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

type Props = {
  segments: { value: number; tone: Tone }[];
  /** The value of a full bar. Defaults to the sum of the segments. */
  total?: number;
};

/** A progress or distribution bar. It is decorative: the figures must also appear as text. */
export default function SegmentedBar({ segments, total = 0 }: Props): ReactElement {
  const theme = useTheme();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const filledValue = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  const fullValue = Math.max(total, filledValue) || 1;
  return (
    <View aria-hidden style={styles.bar}>
      {visibleSegments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={{ flexGrow: (100 * value) / fullValue, backgroundColor: theme.tones[tone].fill }}
        />
      ))}
      {filledValue < fullValue && (
        <View
          style={{ flexGrow: 100 - (100 * filledValue) / fullValue, backgroundColor: theme.border }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
});
