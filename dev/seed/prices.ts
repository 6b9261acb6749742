/** Invented prices and rates. They follow fixed curves and are not market data. */
import { splitIntoBatches } from '@tonnebook/shared/batches';
import { IMPORT_BATCH_SIZES } from '@tonnebook/shared/imports/options';
import type { DatedRate, MetalPrice } from '@tonnebook/shared/records/price';
import { METALS, type Metal } from '@tonnebook/shared/reference/metals';
import { callCommand } from '../fixtures/commands';
import { getDateDaysAgo, getInstantDaysAgo, type DemoCompany } from './demoCompany';

const PRICE_HISTORY_DAYS = 370;
const RATE_AGES_IN_DAYS = [210, 180, 150, 120, 90, 60, 30, 3];
const AED_PER_USD = 3.6725;
const USD_PER_CURRENCY = { EUR: 1.0776, GBP: 1.268 };
const LATEST_PRICES: Record<Metal, number> = {
  copper: 9412.5,
  aluminium: 2618,
  nickel: 15870,
  zinc: 2844.5,
  lead: 1992,
  tin: 32450,
};
/** Amplitude, as a fraction of the value, and radians per day of each component of a curve. */
const WAVES = [
  [0.04, 0.021],
  [0.015, 0.13],
  [0.005, 0.83],
  [0.003, 2.3],
] as const;

/** Returns the ratio of the value `dayCount` days ago to today's. */
function calculateFactor(curveIndex: number, dayCount: number): number {
  return WAVES.reduce((factor, [amplitude, frequency], waveIndex) => {
    const phase = curveIndex * (waveIndex + 1.7);
    return factor - amplitude * (Math.sin(frequency * dayCount + phase) - Math.sin(phase));
  }, 1);
}

/** Weekends have no prices, except today, so that the demo never opens with an old price. */
function buildDayPrices(dayCount: number): MetalPrice[] {
  const date = getDateDaysAgo(dayCount);
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  if (isWeekend && dayCount > 0) return [];
  return METALS.map((metal, index) => {
    const price = LATEST_PRICES[metal] * calculateFactor(index, dayCount);
    return { metal, date, price: (Math.round(price * 2) / 2).toFixed(2) };
  });
}

function buildRates(): DatedRate[] {
  const floatingRates = RATE_AGES_IN_DAYS.flatMap((dayCount) =>
    Object.entries(USD_PER_CURRENCY).flatMap(([fromCurrency, latestRate], index) => {
      const usdRate = latestRate * calculateFactor(index, dayCount);
      const date = getDateDaysAgo(dayCount);
      return [
        { fromCurrency, toCurrency: 'USD', rate: usdRate.toFixed(4), date },
        { fromCurrency, toCurrency: 'AED', rate: (usdRate * AED_PER_USD).toFixed(4), date },
      ];
    }),
  );
  const peggedRates = RATE_AGES_IN_DAYS.map((dayCount) => ({
    fromCurrency: 'USD',
    toCurrency: 'AED',
    rate: String(AED_PER_USD),
    date: getDateDaysAgo(dayCount),
  }));
  return [...peggedRates, ...floatingRates];
}

export async function seedPrices({ admin }: DemoCompany): Promise<void> {
  const history = Array.from({ length: PRICE_HISTORY_DAYS }, (_, dayCount) =>
    buildDayPrices(dayCount),
  ).flat();
  const options = { now: getInstantDaysAgo(0, 9) };
  for (const prices of splitIntoBatches(history, IMPORT_BATCH_SIZES.prices))
    await callCommand(admin, 'importPrices', { prices }, options);
  await callCommand(admin, 'importRates', { rates: buildRates() }, options);
}
