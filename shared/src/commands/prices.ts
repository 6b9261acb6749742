import * as z from 'zod';
import { datedRateSchema } from '../exchangeRates';
import { dateSchema, idSchema } from '../fieldSchemas';
import { dailyPricesSchema } from '../prices/priceForm';
import { METALS } from '../reference/metals';
import { ADMIN_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type PricesErrorCode = 'price-date-in-future' | 'no-price-entered';

export const pricesCommands = {
  /** Sets the USD per tonne prices of `date`, replacing any that the same metals already have. */
  savePrices: defineCommand({
    access: ADMIN_ROLES,
    input: dailyPricesSchema,
    result: declareResult<null>(),
  }),
  deletePrice: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ metal: z.enum(METALS), date: dateSchema }),
    result: declareResult<null>(),
  }),
  /** Replaces the rate that the two currencies have on that date, in either direction. */
  saveExchangeRate: defineCommand({
    access: ADMIN_ROLES,
    input: datedRateSchema,
    result: declareResult<null>(),
  }),
  deleteExchangeRate: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ exchangeRateId: idSchema }),
    result: declareResult<null>(),
  }),
};
