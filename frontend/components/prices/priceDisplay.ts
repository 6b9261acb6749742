import { getDayStart } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import { calculatePriceMove, type PriceMove } from '@tonnebook/shared/prices/movement';
import type { PriceQuote } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import { format } from 'date-fns/format';
import type { Tone } from '../../constants/theme';

const NO_BREAK_SPACE = '\u00A0';

export const MOVE_TONES: Record<PriceMove['direction'], Tone> = {
  up: 'primary',
  down: 'danger',
  flat: 'neutral',
};

export function getChartTone(metal: Metal): Tone {
  return metal === 'copper' ? 'copper' : 'info';
}

/** Returns `undefined` for a metal's first price. */
export function getLatestMove({
  recentPoints,
  priceUsdPerTonne,
}: PriceQuote): PriceMove | undefined {
  const previousPoint = recentPoints.at(-2);
  return previousPoint && calculatePriceMove(previousPoint.price, priceUsdPerTonne);
}

/** A price that was entered on a later day has no time of its own, and shows only its date. */
export function formatAsOf({ asOf, priceDate }: PriceQuote, timeZone: string): string {
  const text =
    asOf === getDayStart(priceDate, timeZone)
      ? formatDate(priceDate)
      : format(asOf, 'd MMM, HH:mm');
  return text.replace(/ /g, NO_BREAK_SPACE);
}
