import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { LIGHT_THEME } from '../../constants/theme';

// Three stacked ingots, as in the app icon.
const INGOTS_PATH = 'M41 30h18l5 15H36zM25 53h18l4 15H20zM57 53h18l5 15H53z';

export default function Logo(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={80} height={80} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={LIGHT_THEME.tones.primary.text} />
        <Path
          d={INGOTS_PATH}
          fill={LIGHT_THEME.onPrimary}
          stroke={LIGHT_THEME.onPrimary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
