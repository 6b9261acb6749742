import * as z from 'zod';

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
