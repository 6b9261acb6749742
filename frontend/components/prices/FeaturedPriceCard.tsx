import { formatAmount, formatShortDate } from '@tonnebook/shared/format';
import { findLowAndHigh } from '@tonnebook/shared/prices/ranges';
import { isOldPrice } from '@tonnebook/shared/pricing';
import type { PriceQuote } from '@tonnebook/shared/records/price';
import { METAL_SYMBOLS } from '@tonnebook/shared/reference/metals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import { getChartTone } from './priceDisplay';
import QuoteStatus from './QuoteStatus';
import Sparkline from './Sparkline';

const CHART_HEIGHT = 96;

type Props = { quote: PriceQuote };

export default function FeaturedPriceCard({ quote }: Props): ReactElement {
  const { t } = useTranslation();
  const { metal, recentPoints, priceDate } = quote;
  const isOld = isOldPrice(priceDate, useToday());
  const tone = isOld ? 'neutral' : getChartTone(metal);
  const { low, high } = findLowAndHigh(recentPoints);
  const captions = [
    formatShortDate(recentPoints[0]?.date ?? priceDate),
    t('prices.lowAndHigh', { low: formatAmount(low), high: formatAmount(high) }),
    formatShortDate(priceDate),
  ];
  return (
    <Card onPress={() => router.push(`/prices/${metal}`)}>
      <Row isSpread isWrapping gap="xs">
        <Row gap="md">
          <IconCircle text={METAL_SYMBOLS[metal]} tone={tone} />
          <AppText variant="subheading" isShrinkable>
            {t(`common.metal.${metal}`)}
          </AppText>
        </Row>
        <Column align="end">
          <AppText variant="title" color={isOld ? 'muted' : 'text'} isNumeric>
            {formatAmount(quote.priceUsdPerTonne)}
          </AppText>
          <QuoteStatus quote={quote} showsAmount />
        </Column>
      </Row>
      {recentPoints.length > 1 && (
        <>
          <Sparkline points={recentPoints} tone={tone} height={CHART_HEIGHT} hasArea />
          <Row isSpread isWrapping gap="xs">
            {captions.map((caption, index) => (
              <AppText key={index} variant="small" color="muted">
                {caption}
              </AppText>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
