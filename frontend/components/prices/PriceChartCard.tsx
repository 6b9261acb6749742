import { formatAmount, formatDate } from '@tonnebook/shared/format';
import { calculatePriceMove } from '@tonnebook/shared/prices/movement';
import {
  calculateAveragePrice,
  findLowAndHigh,
  type PriceRange,
} from '@tonnebook/shared/prices/ranges';
import type { PricePoint, PriceQuote } from '@tonnebook/shared/records/price';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import StatRow from '../ui/StatRow';
import PriceChart from './PriceChart';
import { formatAsOf } from './priceDisplay';
import PriceMoveText from './PriceMoveText';

type Props = { quote: PriceQuote; range: PriceRange; points: readonly PricePoint[] };

/** The headline shows the latest price, or the price under the finger while the chart is touched. */
export default function PriceChartCard({ quote, range, points }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().tenant;
  const [selectedPoint, setSelectedPoint] = useState<PricePoint>();
  const price = selectedPoint?.price ?? quote.priceUsdPerTonne;
  const startPoint = points.length > 1 ? points[0] : undefined;
  const { low, high } = findLowAndHigh(points);
  return (
    <Card>
      <Column>
        <AppText variant="caption" color="muted">
          {selectedPoint
            ? t('prices.onDate', { date: formatDate(selectedPoint.date) })
            : t('prices.asOf', { time: formatAsOf(quote, timeZone) })}
        </AppText>
        <AppText role="heading" variant="display" isNumeric>
          {formatAmount(price)}
        </AppText>
        {startPoint && (
          <Row gap="xs" isWrapping>
            <PriceMoveText move={calculatePriceMove(startPoint.price, price)} showsAmount />
            <AppText variant="caption" color="muted">
              {t('prices.chart.since', { date: formatDate(startPoint.date) })}
            </AppText>
          </Row>
        )}
      </Column>
      {startPoint ? (
        <>
          <PriceChart
            metal={quote.metal}
            range={range}
            points={points}
            onSelect={setSelectedPoint}
          />
          <StatRow
            stats={[
              { label: t('prices.chart.low'), value: formatAmount(low) },
              {
                label: t('prices.chart.average'),
                value: formatAmount(calculateAveragePrice(points)),
              },
              { label: t('prices.chart.high'), value: formatAmount(high) },
            ]}
          />
        </>
      ) : (
        <AppText color="muted">{t('prices.chart.tooFewPoints')}</AppText>
      )}
    </Card>
  );
}
