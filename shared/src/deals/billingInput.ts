import * as z from 'zod';
import {
  amountSchema,
  buildOptionalSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  dateSchema,
  positiveAmountSchema,
} from '../fieldSchemas';

export const paymentInputSchema = z.object({
  amount: positiveAmountSchema,
  bankCharge: buildOptionalSchema(amountSchema),
  date: dateSchema,
  reference: buildOptionalTextSchema(80),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const manualReceivableInputSchema = z
  .object({
    description: buildRequiredTextSchema(200),
    amount: positiveAmountSchema,
    issueDate: dateSchema,
    dueDate: dateSchema,
  })
  .refine(({ issueDate, dueDate }) => issueDate <= dueDate, {
    path: ['dueDate'],
    error: 'billing.validation.dueBeforeIssue',
  });
export type ManualReceivableInput = z.infer<typeof manualReceivableInputSchema>;

export const creditNoteInputSchema = z.object({
  amount: positiveAmountSchema,
  date: dateSchema,
  reason: buildRequiredTextSchema(200),
});
export type CreditNoteInput = z.infer<typeof creditNoteInputSchema>;

export const creditApplicationInputSchema = z.object({ amount: positiveAmountSchema });
