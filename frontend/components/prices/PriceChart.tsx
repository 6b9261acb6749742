import { formatDate } from '@tonnebook/shared/format';
import type { PriceRange } from '@tonnebook/shared/prices/ranges';
import type { PricePoint } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { getChartTone } from './priceDisplay';

const CHART_HEIGHT = 220;
/** SVG text does not inherit the system font. */
const FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

type Props = {
  metal: Metal;
  range: PriceRange;
  /** At least two, oldest first. */
  points: readonly PricePoint[];
  onSelect(point: PricePoint | undefined): void;
};

function PriceChart({ metal, range, points, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const data = useMemo(
    () => points.map(({ date, price }) => ({ date: parseISO(date), price: Number(price) })),
    [points],
  );
  const [start, end] = [points[0], points.at(-1)].map((point) => point && formatDate(point.date));
  const axisPattern = range === 'year' ? 'MMM yyyy' : 'd MMM';
  return (
    <View
      testID="price-chart"
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={data}
          xKey="date"
          series={[{ yKey: 'price', strokeWidth: 2 }]}
          width={width}
          height={CHART_HEIGHT}
          accessibilityLabel={t('prices.chart.label', {
            metal: t(`common.metal.${metal}`),
            start,
            end,
          })}
          theme={{
            background: 'transparent',
            plotBackground: 'transparent',
            grid: theme.border,
            axis: theme.border,
            text: theme.text,
            mutedText: theme.mutedText,
            series: [theme.tones[getChartTone(metal)].fill],
            typography: { fontFamily: FONT_FAMILY, axisLabelSize: TEXT_VARIANTS.small.fontSize },
          }}
          area
          showDots={false}
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={24}
          yDomain={{ min: 'dataMin', max: 'dataMax', nice: true }}
          formatXLabel={(date) => format(date, axisPattern)}
          formatYLabel={(price) => price.toLocaleString('en-US')}
          crosshair={{ color: theme.mutedText }}
          tooltip={false}
          interaction={{
            mode: 'scrub',
            selectionPersistence: 'whileActive',
            onSelect: ({ index }) => onSelect(points[index]),
            onDeselect: () => onSelect(undefined),
          }}
        />
      )}
    </View>
  );
}

export default memo(PriceChart);

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT, userSelect: 'none' } });
