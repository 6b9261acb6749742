import * as z from 'zod';
import { addDays, getDayStart, HOUR_MS } from './dates';
import {
  buildOptionalTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  percentSchema,
} from './fieldSchemas';
import { convertToLineInput, lineInputsSchema } from './lineInput';
import type { Quotation, QuotationStatus } from './records/quotation';
import { isIncoterm } from './reference/incoterms';
import type { Instant, IsoDate } from './values';

const EXPIRY_NOTICE_HOUR = 9;
const MAX_PAYMENT_DAYS = 365;

export const quotationInputSchema = z.object({
  /** The id of a customer or, if there is none, of a lead. */
  buyerId: idSchema,
  currency: currencySchema,
  lines: lineInputsSchema,
  incoterm: z.string().refine(isIncoterm, 'validation.required'),
  port: buildOptionalTextSchema(60),
  validUntil: dateSchema,
  advancePercent: percentSchema,
  paymentDays: z
    .string()
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) <= MAX_PAYMENT_DAYS,
      'quotations.validation.paymentDays',
    ),
  notes: buildOptionalTextSchema(2000),
});

export type QuotationInput = z.infer<typeof quotationInputSchema>;

/** Returns the input that `quotation` was made from, for editing or duplicating it. */
export function convertToQuotationInput(quotation: Quotation): QuotationInput {
  const { currency, incoterm, port, validUntil, advancePercent, notes } = quotation;
  return {
    buyerId: getBuyerLink(quotation).id,
    currency,
    lines: quotation.lines.map(convertToLineInput),
    incoterm,
    port,
    validUntil,
    advancePercent,
    paymentDays: String(quotation.paymentDays),
    notes,
  };
}

export function getBuyerLink({ leadId, customerId }: Quotation): {
  collection: 'leads' | 'customers';
  id: string;
} {
  return customerId
    ? { collection: 'customers', id: customerId }
    : { collection: 'leads', id: leadId ?? '' };
}

/** The status on `today`, which is ahead of the stored status until the expiry job has run. */
export function getQuotationStatus(
  { status, validUntil }: Pick<Quotation, 'status' | 'validUntil'>,
  today: IsoDate,
): QuotationStatus {
  return status !== 'Accepted' && validUntil < today ? 'Expired' : status;
}

/** False for a Draft, and for a quotation that expired as a Draft: no buyer has received those. */
export function isIssued({ sentAt, acceptedAt }: Quotation): boolean {
  return sentAt !== null || acceptedAt !== null;
}

/** A quotation is valid through the whole of `validUntil` in `timeZone`. */
export function getExpiryInstant(validUntil: IsoDate, timeZone: string): Instant {
  return getDayStart(addDays(validUntil, 1), timeZone);
}

/** The morning of the day before `validUntil`. */
export function getExpiryNoticeInstant(validUntil: IsoDate, timeZone: string): Instant {
  return getDayStart(addDays(validUntil, -1), timeZone) + EXPIRY_NOTICE_HOUR * HOUR_MS;
}
