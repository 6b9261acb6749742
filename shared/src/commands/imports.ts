import * as z from 'zod';
import { leadInputSchema, type LeadInput } from '../crm/leads';
import { datedRateSchema } from '../exchangeRates';
import { dateSchema, idSchema, positiveAmountSchema } from '../fieldSchemas';
import type { EncodedFile } from '../files';
import { IMPORT_BATCH_SIZES, importOptionsSchema } from '../imports/options';
import type { ImportPreview } from '../imports/preview';
import type { DatedRate, MetalPrice } from '../records/price';
import { METALS } from '../reference/metals';
import { ADMIN_ROLES, ALL_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type ImportsErrorCode =
  | 'import-file-too-large'
  | 'import-workbook-too-large'
  | 'import-too-many-rows'
  | 'import-too-many-columns'
  | 'import-too-many-rates'
  | 'import-no-rows'
  | 'import-not-utf8'
  | 'import-unclosed-quote'
  | 'import-unreadable-workbook';

const importRequestSchema = z.object({
  fileName: z.string().max(1000),
  base64: z.string(),
  options: importOptionsSchema,
});

export type ImportRequest = z.infer<typeof importRequestSchema>;

export interface ImportResult {
  /** Excludes the records that were already stored. */
  importedCount: number;
}

const metalPriceSchema = z.object({
  metal: z.enum(METALS),
  date: dateSchema,
  price: positiveAmountSchema,
});

/** A preview stores nothing. The app then sends the ready records to an import command in batches. */
export const importsCommands = {
  previewLeadImport: defineCommand({
    access: ALL_ROLES,
    input: importRequestSchema,
    result: declareResult<ImportPreview<LeadInput>>(),
  }),
  previewPriceImport: defineCommand({
    access: ADMIN_ROLES,
    input: importRequestSchema,
    result: declareResult<ImportPreview<MetalPrice>>(),
  }),
  previewRateImport: defineCommand({
    access: ADMIN_ROLES,
    input: importRequestSchema,
    result: declareResult<ImportPreview<DatedRate>>(),
  }),
  /** `ownerId` defaults to the caller; only a Manager can name another member. */
  importLeads: defineCommand({
    access: ALL_ROLES,
    input: z.object({
      leads: z.array(leadInputSchema).max(IMPORT_BATCH_SIZES.leads),
      ownerId: idSchema.optional(),
    }),
    result: declareResult<ImportResult>(),
  }),
  importPrices: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ prices: z.array(metalPriceSchema).max(IMPORT_BATCH_SIZES.prices) }),
    result: declareResult<ImportResult>(),
  }),
  importRates: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ rates: z.array(datedRateSchema).max(IMPORT_BATCH_SIZES.rates) }),
    result: declareResult<ImportResult>(),
  }),
  /** Returns every lead or customer that the caller can see, as an XLSX file. */
  exportBuyers: defineCommand({
    access: ALL_ROLES,
    input: z.object({ kind: z.enum(['leads', 'customers']) }),
    result: declareResult<EncodedFile>(),
  }),
};
