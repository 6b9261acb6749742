import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Props = { tone?: Tone; size?: number } & ({ icon: IconName } | { text: string });

export default function IconCircle({
  tone = 'neutral',
  size = 40,
  ...content
}: Props): ReactElement {
  const { surface } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: surface }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.48)} color={tone} />
      ) : (
        <AppText variant={size > 56 ? 'title' : 'bodyStrong'} color={tone} allowFontScaling={false}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
