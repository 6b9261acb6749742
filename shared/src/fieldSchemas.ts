/** Field rules shared by forms and commands. Each error message is a key in the app's locales. */
import Big from 'big.js';
import * as z from 'zod';
import { isValidTimeZone } from './dates';
import { isPositiveDecimal } from './deals/amounts';
import { COUNTRY_NAMES } from './reference/countries';
import { CURRENCY_NAMES } from './reference/currencies';

export function buildOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'validation.tooLong');
}

export function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildOptionalTextSchema(maxLength).min(1, 'validation.required');
}

const requiredString = z.string().min(1, { error: 'validation.required', abort: true });

/** A signed decimal with at most 12 integer digits and `maxPlaces` fraction digits. */
export function buildDecimalSchema(maxPlaces: number): z.ZodString {
  return requiredString
    .regex(/^-?\d+(\.\d+)?$/, { error: 'validation.number', abort: true })
    .regex(/^-?\d{1,12}(\.|$)/, { error: 'validation.tooLarge', abort: true })
    .refine((value) => (value.split('.')[1] ?? '').length <= maxPlaces, {
      error: 'validation.tooManyDecimals',
      abort: true,
    });
}

export const amountSchema = buildDecimalSchema(2).refine(
  (value) => !value.startsWith('-'),
  'validation.notNegative',
);
export const positiveAmountSchema = buildDecimalSchema(2).refine(
  isPositiveDecimal,
  'validation.positive',
);
export const tonnesSchema = buildDecimalSchema(3).refine(isPositiveDecimal, 'validation.positive');
export const exchangeRateSchema = buildDecimalSchema(20).refine(
  isPositiveDecimal,
  'validation.positive',
);
export const percentSchema = buildDecimalSchema(4).refine(
  (value) => !value.startsWith('-') && new Big(value).lte(100),
  'validation.percent',
);

/** A document id. The pattern excludes `/`, so an id cannot address another path. */
export const idSchema = requiredString.regex(/^(?!__)[\w-]{1,128}$/, 'validation.invalid');
export const versionSchema = z.int().positive();

export const dateSchema = requiredString
  .regex(/^20\d\d-/, 'validation.date')
  .pipe(z.iso.date('validation.date'));
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'validation.date');
export const timeZoneSchema = requiredString.refine(isValidTimeZone, 'validation.invalid');
export const countrySchema = requiredString.refine(
  (code) => Object.hasOwn(COUNTRY_NAMES, code),
  'validation.invalid',
);
export const currencySchema = requiredString.refine(
  (code) => Object.hasOwn(CURRENCY_NAMES, code),
  'validation.invalid',
);

export const optionalEmailSchema = buildOptionalTextSchema(254)
  .toLowerCase()
  .refine((value) => value === '' || z.regexes.email.test(value), 'validation.email');
export const emailSchema = optionalEmailSchema.min(1, 'validation.required');
export const optionalPhoneSchema = buildOptionalTextSchema(40).regex(
  /^(\(?\+?[\d\s().\-/]{5,})?$/,
  'validation.phone',
);
export const passwordSchema = z
  .string()
  .min(10, 'validation.passwordLength')
  .max(256, 'validation.tooLong');

/** Accepts the empty string, which is what an unfilled form field holds, or a value of `schema`. */
export function buildOptionalSchema(schema: z.ZodType<string, string>): z.ZodString {
  return z.string().superRefine((value, context) => {
    const issue = value === '' ? undefined : schema.safeParse(value).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', message: issue.message, continue: false });
  });
}

/** A whole number from 0 to `maxValue`, as a decimal string. */
export function buildCountSchema(maxValue: number): z.ZodString {
  return z
    .string()
    .min(1, { error: 'validation.required', abort: true })
    .regex(/^\d+$/, { error: 'contracts.validation.wholeNumber', abort: true })
    .refine((value) => Number(value) <= maxValue, { error: 'validation.tooLarge', abort: true });
}
