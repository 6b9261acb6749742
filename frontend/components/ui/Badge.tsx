import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';

type Props = { label: string; tone: Tone };

export default function Badge({ label, tone }: Props): ReactElement {
  const { surface } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      <AppText variant="smallStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.pill },
  label: { fontWeight: '700', textTransform: 'uppercase', letterSpacing: 0.2 },
});
