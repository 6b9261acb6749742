import * as z from 'zod';
import { AppError } from '../errors';
import { countrySchema, currencySchema } from '../fieldSchemas';
import { METALS } from '../reference/metals';

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 500;
/** As many as the largest price file holds. A preview of far more would exceed the response limit. */
export const MAX_IMPORT_RATES = MAX_IMPORT_ROWS * METALS.length;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
/** The number of records that one import command stores. */
export const IMPORT_BATCH_SIZES = { leads: 100, prices: 1000, rates: 200 };

export type ImportKind = keyof typeof IMPORT_BATCH_SIZES;

/** What a column of each kind of file can hold. */
export const IMPORT_FIELDS = {
  leads: [
    'company',
    'contactName',
    'firstName',
    'lastName',
    'email',
    'mobile',
    'phone',
    'country',
    'grades',
    'status',
    'lostReason',
    'notes',
  ],
  prices: ['date', ...METALS, 'metal', 'price', 'priceType', 'currency'],
  rates: ['date', 'fromCurrency', 'toCurrency', 'pair', 'rate', 'units'],
} as const;

export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The fields that several columns can have at once. */
export const REPEATABLE_FIELDS: readonly ImportField[] = [
  'email',
  'mobile',
  'phone',
  'country',
  'grades',
  'notes',
  'rate',
];

/** The user's choices. An absent one is inferred from the file or reported as a question. */
export const importOptionsSchema = z
  .object({
    sheetIndex: z.int().nonnegative(),
    /** The field of each column; `null` ignores the column. */
    fields: z.array(z.enum(Object.values(IMPORT_FIELDS).flat()).nullable()).max(MAX_IMPORT_COLUMNS),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    decimalSeparator: z.enum(['.', ',']),
    metal: z.enum(METALS),
    fromCurrency: currencySchema,
    toCurrency: currencySchema,
    defaultCountry: countrySchema,
  })
  .partial();

export type ImportOptions = z.infer<typeof importOptionsSchema>;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new AppError(
      'import-file-too-large',
      `byteCount must be at most ${MAX_IMPORT_BYTES}, received ${byteCount}`,
    );
  }
}
