import { countDaysBetween } from '@tonnebook/shared/dates';
import { isOldPrice } from '@tonnebook/shared/pricing';
import type { PriceQuote } from '@tonnebook/shared/records/price';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import AppText from '../ui/AppText';
import { getLatestMove } from './priceDisplay';
import PriceMoveText from './PriceMoveText';

type Props = { quote: PriceQuote; showsAmount?: boolean };

/** The change against the previous price. An old price shows its age instead. */
export default function QuoteStatus({ quote, showsAmount }: Props): ReactElement | undefined {
  const { t } = useTranslation();
  const today = useToday();
  if (isOldPrice(quote.priceDate, today)) {
    return (
      <AppText variant="label" color="warning">
        {t('prices.age', { count: countDaysBetween(quote.priceDate, today) })}
      </AppText>
    );
  }
  const move = getLatestMove(quote);
  return move && <PriceMoveText move={move} showsAmount={showsAmount} />;
}
