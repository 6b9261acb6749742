import * as z from 'zod';
import { AppError } from '../errors';
import { buildOptionalSchema, dateSchema, positiveAmountSchema } from '../fieldSchemas';
import type { MetalPrice } from '../records/price';
import { METALS } from '../reference/metals';
import type { IsoDate } from '../values';

/** One day's prices in USD per tonne. An absent or empty price leaves that metal unchanged. */
export const dailyPricesSchema = z.object({
  date: dateSchema,
  prices: z.partialRecord(z.enum(METALS), buildOptionalSchema(positiveAmountSchema)),
});

export type DailyPrices = z.infer<typeof dailyPricesSchema>;

export function assertPriceDate(date: IsoDate, today: IsoDate): void {
  if (date > today)
    throw new AppError(
      'price-date-in-future',
      `date must be on or before ${today}, received ${date}`,
    );
}

/** Returns the prices that were entered, and throws if there is none. */
export function listEnteredPrices({ date, prices }: DailyPrices): MetalPrice[] {
  const enteredPrices = METALS.flatMap((metal) => {
    const price = prices[metal];
    return price ? [{ metal, date, price }] : [];
  });
  if (enteredPrices.length === 0)
    throw new AppError('no-price-entered', 'prices must hold at least one price');
  return enteredPrices;
}
