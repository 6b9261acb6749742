import { addDays } from '@tonnebook/shared/dates';
import { currencySchema } from '@tonnebook/shared/fieldSchemas';
import { applyLineGrade, type LineInput } from '@tonnebook/shared/lineInput';
import { LME_CURRENCY } from '@tonnebook/shared/pricing';
import { convertToQuotationInput, type QuotationInput } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { Grade } from '@tonnebook/shared/reference/grades';
import { INCOTERMS } from '@tonnebook/shared/reference/incoterms';
import type { IsoDate } from '@tonnebook/shared/values';
import * as z from 'zod';

const DEFAULT_VALIDITY_DAYS = 3;

const textParameter = z.string().catch('');

/** The parameters of `/quotations/new`. One that is absent or malformed takes its default. */
export const quotationParamsSchema = z.object({
  duplicateId: textParameter,
  leadId: textParameter,
  customerId: textParameter,
  currency: currencySchema.catch(LME_CURRENCY),
  incoterm: z.enum(INCOTERMS).catch('CFR'),
  port: textParameter,
  grade: textParameter,
  tonnes: textParameter,
  priceBasis: z.enum(['fixed', 'lme']).catch('fixed'),
  unitPrice: textParameter,
  lmeMetal: textParameter,
  lmePercent: textParameter,
  premiumUsd: textParameter,
  discountUsd: textParameter,
});

type QuotationParams = z.infer<typeof quotationParamsSchema>;

export function buildNewQuotationInput(
  { duplicateId, leadId, customerId, currency, incoterm, port, ...lineParams }: QuotationParams,
  grades: readonly Grade[],
  today: IsoDate,
): QuotationInput {
  const line: LineInput = lineParams;
  return {
    buyerId: customerId || leadId,
    currency,
    lines: [line.lmeMetal ? line : applyLineGrade(line, line.grade, grades)],
    incoterm,
    port,
    validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
    advancePercent: '0',
    paymentDays: '30',
    notes: '',
  };
}

export function buildDuplicateInput(quotation: Quotation, today: IsoDate): QuotationInput {
  return {
    ...convertToQuotationInput(quotation),
    validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
  };
}
