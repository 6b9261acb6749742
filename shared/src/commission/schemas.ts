import * as z from 'zod';
import { addMonths } from '../dates';
import {
  buildOptionalTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  percentSchema,
} from '../fieldSchemas';

export const MAX_RANGE_MONTHS = 12;

export const policyTermsSchema = z.object({
  ratePercent: percentSchema,
  effectiveFrom: dateSchema,
});

export const payoutDetailsSchema = z.object({
  date: dateSchema,
  reference: buildOptionalTextSchema(80),
});

/** An inclusive range of months. Without `traderId`, a Manager gets every trader. */
export const commissionRangeSchema = z
  .object({ firstMonth: monthSchema, lastMonth: monthSchema, traderId: idSchema.nullish() })
  .refine(
    ({ firstMonth, lastMonth }) =>
      firstMonth <= lastMonth && lastMonth < addMonths(firstMonth, MAX_RANGE_MONTHS),
    {
      error: `firstMonth to lastMonth must span 1 to ${MAX_RANGE_MONTHS} months`,
      when: ({ issues }) => issues.length === 0,
    },
  );

export type CommissionRange = z.output<typeof commissionRangeSchema>;
