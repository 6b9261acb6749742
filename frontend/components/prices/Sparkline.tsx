import type { PricePoint } from '@tonnebook/shared/records/price';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

const STROKE_WIDTH = 2;
const AREA_OPACITY = 0.12;

type Props = { points: readonly PricePoint[]; tone: Tone; height: number; hasArea?: boolean };

function buildCoordinates(points: readonly PricePoint[], width: number, height: number): string {
  const prices = points.map(({ price }) => Number(price));
  const highPrice = Math.max(...prices);
  const priceSpan = highPrice - Math.min(...prices);
  return prices
    .map((price, index) => {
      const depth = priceSpan === 0 ? 0.5 : (highPrice - price) / priceSpan;
      const x = (index / (prices.length - 1)) * width;
      return `${x},${STROKE_WIDTH + depth * (height - 2 * STROKE_WIDTH)}`;
    })
    .join(' ');
}

/** A line without axes that fills its parent's width. The chart library always reserves axes. */
export default function Sparkline({ points, tone, height, hasArea }: Props): ReactElement {
  const { fill } = useTheme().tones[tone];
  const [width, setWidth] = useState(0);
  const coordinates = buildCoordinates(points, width, height);
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {hasArea && (
            <Polygon
              points={`0,${height} ${coordinates} ${width},${height}`}
              fill={fill}
              fillOpacity={AREA_OPACITY}
            />
          )}
          <Polyline
            points={coordinates}
            fill="none"
            stroke={fill}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
