/** A line of a quotation or contract as the user enters it, before `pricing.ts` prices it. */
import Big from 'big.js';
import * as z from 'zod';
import {
  amountSchema,
  buildOptionalSchema,
  buildRequiredTextSchema,
  percentSchema,
  positiveAmountSchema,
  tonnesSchema,
} from './fieldSchemas';
import type { QuoteLine } from './records/quotation';
import type { Grade } from './reference/grades';
import { METALS } from './reference/metals';

export const MAX_LINE_COUNT = 100;

/** The form keeps the other basis's text, so that switching back loses nothing. */
const ignoredTextSchema = z.string();
const optionalAmountSchema = buildOptionalSchema(amountSchema);
const commonFields = { grade: buildRequiredTextSchema(60), tonnes: tonnesSchema };

export const lineInputSchema = z.discriminatedUnion('priceBasis', [
  z.object({
    ...commonFields,
    priceBasis: z.literal('fixed'),
    unitPrice: positiveAmountSchema,
    lmeMetal: ignoredTextSchema,
    lmePercent: ignoredTextSchema,
    premiumUsd: ignoredTextSchema,
    discountUsd: ignoredTextSchema,
  }),
  z.object({
    ...commonFields,
    priceBasis: z.literal('lme'),
    unitPrice: ignoredTextSchema,
    lmeMetal: z
      .string()
      .refine((value) => METALS.some((metal) => metal === value), 'validation.required'),
    lmePercent: percentSchema.refine((value) => new Big(value).gt(0), 'validation.positive'),
    // Two unsigned fields, because the decimal keypad of iOS has no minus key.
    premiumUsd: optionalAmountSchema,
    discountUsd: optionalAmountSchema,
  }),
]);

export type LineInput = z.infer<typeof lineInputSchema>;

export const lineInputsSchema = z
  .array(lineInputSchema)
  .min(1, 'validation.required')
  .max(MAX_LINE_COUNT, 'validation.tooLong');

export const EMPTY_LINE_INPUT: LineInput = {
  grade: '',
  tonnes: '',
  priceBasis: 'fixed',
  unitPrice: '',
  lmeMetal: '',
  lmePercent: '',
  premiumUsd: '',
  discountUsd: '',
};

/** Returns the input that `line` was priced from, for editing or duplicating it. */
export function convertToLineInput({ grade, tonnes, unitPrice, lme }: QuoteLine): LineInput {
  const input = { ...EMPTY_LINE_INPUT, grade, tonnes: new Big(tonnes).toFixed() };
  if (!lme) return { ...input, unitPrice };
  const premium = new Big(lme.premiumUsd);
  return {
    ...input,
    priceBasis: 'lme',
    lmeMetal: lme.metal,
    lmePercent: lme.percent,
    premiumUsd: premium.gt(0) ? premium.toFixed() : '',
    discountUsd: premium.lt(0) ? premium.abs().toFixed() : '',
  };
}

/** Returns the grade that `gradeText` names or starts with: `Zorba 95/2` is a Zorba. */
export function findLineGrade(grades: readonly Grade[], gradeText: string): Grade | undefined {
  const text = `${gradeText.toLowerCase()} `;
  return grades
    .filter(({ code }) => text.startsWith(`${code.toLowerCase()} `))
    .sort((first, second) => second.code.length - first.code.length)[0];
}

/** Sets the grade and its LME metal, and the grade's usual price basis unless a price is typed. */
export function applyLineGrade(
  line: LineInput,
  gradeText: string,
  grades: readonly Grade[],
): LineInput {
  const grade = findLineGrade(grades, gradeText);
  if (!grade) return { ...line, grade: gradeText, lmeMetal: '' };
  const usualBasis = grade.isLmePriced ? 'lme' : 'fixed';
  const hasTypedPrice = line.unitPrice !== '' || line.lmePercent !== '';
  return {
    ...line,
    grade: gradeText,
    lmeMetal: grade.lmeMetal ?? '',
    priceBasis: hasTypedPrice ? line.priceBasis : usualBasis,
  };
}
