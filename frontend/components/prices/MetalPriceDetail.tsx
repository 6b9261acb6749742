import { PRICE_RANGES, selectRangePoints, type PriceRange } from '@tonnebook/shared/prices/ranges';
import type { PriceQuote } from '@tonnebook/shared/records/price';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePriceHistory } from '../../hooks/usePrices';
import QueryView from '../data/QueryView';
import PillGroup from '../ui/PillGroup';
import OldPriceNotice from './OldPriceNotice';
import PriceChartCard from './PriceChartCard';
import PriceHistorySection from './PriceHistorySection';

type Props = { quote: PriceQuote };

export default function MetalPriceDetail({ quote }: Props): ReactElement {
  const { t } = useTranslation();
  const history = usePriceHistory(quote.metal);
  const [range, setRange] = useState<PriceRange>('month');
  // The quote's own points draw the chart while the history loads, and offline if it is not cached.
  const points = selectRangePoints(history.data ?? quote.recentPoints, range);
  return (
    <>
      <OldPriceNotice priceDate={quote.priceDate} />
      <PillGroup<PriceRange>
        options={PRICE_RANGES.map((value) => ({ value, label: t(`prices.chart.range.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <PriceChartCard quote={quote} range={range} points={points} />
      <QueryView query={history} isCompact>
        {(historyPoints) => <PriceHistorySection metal={quote.metal} history={historyPoints} />}
      </QueryView>
    </>
  );
}
