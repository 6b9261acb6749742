import * as z from 'zod';
import { amountSchema, idSchema, versionSchema } from '../fieldSchemas';
import { quotationInputSchema } from '../quotations';
import { ALL_ROLES } from '../roles';
import type { Decimal } from '../values';
import { declareResult, defineCommand } from './definition';

export type QuotationsErrorCode =
  | 'lme-price-missing'
  | 'usd-rate-missing'
  | 'unit-price-not-positive'
  | 'total-too-large'
  | 'validity-in-past'
  | 'quotation-not-draft'
  | 'quotation-expired'
  | 'quotation-repriced'
  | 'file-save-failed'
  | 'file-share-failed'
  | 'pdf-creation-failed'
  | 'not-a-pdf';

const quotationIdSchema = z.object({ quotationId: idSchema });

export const quotationsCommands = {
  createQuotation: defineCommand({
    access: ALL_ROLES,
    input: quotationInputSchema.extend({ quotationId: idSchema }),
    result: declareResult<{ number: string }>(),
  }),
  updateQuotation: defineCommand({
    access: ALL_ROLES,
    input: quotationInputSchema.extend({ quotationId: idSchema, version: versionSchema }),
    result: declareResult<null>(),
  }),
  /** Runs before a PDF is generated. It changes only a Draft; `version` is the one to print. */
  repriceQuotation: defineCommand({
    access: ALL_ROLES,
    input: quotationIdSchema,
    result: declareResult<{ version: number; previousTotal: Decimal }>(),
  }),
  /** `expectedTotal` is the total that the buyer received. */
  markQuotationSent: defineCommand({
    access: ALL_ROLES,
    input: quotationIdSchema.extend({ expectedTotal: amountSchema }),
    result: declareResult<null>(),
  }),
  acceptQuotation: defineCommand({
    access: ALL_ROLES,
    input: quotationIdSchema,
    result: declareResult<null>(),
  }),
  deleteQuotation: defineCommand({
    access: ALL_ROLES,
    input: quotationIdSchema,
    result: declareResult<null>(),
  }),
};
