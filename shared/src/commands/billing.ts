import * as z from 'zod';
import type { CurrencyAgeing } from '../deals/ageing';
import {
  creditApplicationInputSchema,
  creditNoteInputSchema,
  manualReceivableInputSchema,
  paymentInputSchema,
} from '../deals/billingInput';
import type { CurrencyLedger, CustomerBalance } from '../deals/ledger';
import { dateSchema, idSchema } from '../fieldSchemas';
import type { EncodedFile } from '../files';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type BillingErrorCode =
  | 'payment-exceeds-balance'
  | 'payment-credit-applied'
  | 'receivable-not-voidable'
  | 'shipment-not-invoiced'
  | 'credit-exceeds-shipment'
  | 'credit-insufficient';

export const billingCommands = {
  createPayment: defineCommand({
    access: ALL_ROLES,
    input: z.object({ paymentId: idSchema, receivableId: idSchema, payment: paymentInputSchema }),
    result: declareResult<null>(),
  }),
  deletePayment: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ paymentId: idSchema }),
    result: declareResult<null>(),
    otp: { purpose: 'deletePayment' },
  }),
  /** Adds a Manual receivable to a contract. */
  createReceivable: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({
      receivableId: idSchema,
      contractId: idSchema,
      receivable: manualReceivableInputSchema,
    }),
    result: declareResult<null>(),
  }),
  voidReceivable: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ receivableId: idSchema }),
    result: declareResult<null>(),
  }),
  createCreditNote: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({
      creditNoteId: idSchema,
      shipmentId: idSchema,
      creditNote: creditNoteInputSchema,
    }),
    result: declareResult<null>(),
  }),
  /** Reduces a receivable's balance with its customer's credit in the same currency. */
  applyCustomerCredit: defineCommand({
    access: MANAGER_ROLES,
    input: creditApplicationInputSchema.extend({ receivableId: idSchema }),
    result: declareResult<null>(),
  }),
  /** Covers the receivables of every trader. A currency with no debt and no credit is omitted. */
  getCustomerBalances: defineCommand({
    access: ALL_ROLES,
    input: z.object({ customerId: idSchema }),
    result: declareResult<CustomerBalance[]>(),
  }),
  /** One ledger per currency, for every trader. Without `fromDate` it is the whole history. */
  getCustomerLedgers: defineCommand({
    access: ALL_ROLES,
    input: z.object({ customerId: idSchema, fromDate: dateSchema.nullish() }),
    result: declareResult<CurrencyLedger[]>(),
  }),
  getReceivablesAgeing: defineCommand({
    access: ALL_ROLES,
    input: z.object({}),
    result: declareResult<CurrencyAgeing[]>(),
  }),
  /** An XLSX file of the unpaid receivables that the caller can see. */
  exportReceivables: defineCommand({
    access: ALL_ROLES,
    input: z.object({}),
    result: declareResult<EncodedFile>(),
  }),
};
