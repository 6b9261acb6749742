import * as z from 'zod';
import {
  buildCountSchema,
  buildOptionalSchema,
  buildOptionalTextSchema,
  currencySchema,
  dateSchema,
  exchangeRateSchema,
  idSchema,
  percentSchema,
} from '../fieldSchemas';
import { lineInputsSchema } from '../lineInput';
import { isIncoterm } from '../reference/incoterms';

const MAX_PAYMENT_DAYS = 730;

const contractTermsSchema = z
  .object({
    incoterm: z.string().refine((code) => code === '' || isIncoterm(code), 'validation.invalid'),
    loadingPort: buildOptionalTextSchema(80),
    destinationPort: buildOptionalTextSchema(80),
    shipmentWindowStart: dateSchema.nullable(),
    shipmentWindowEnd: dateSchema.nullable(),
    tolerancePercent: buildOptionalSchema(percentSchema),
    advancePercent: buildOptionalSchema(percentSchema),
    paymentDays: buildOptionalSchema(buildCountSchema(MAX_PAYMENT_DAYS)),
    notes: buildOptionalTextSchema(4000),
  })
  .refine(
    ({ shipmentWindowStart: start, shipmentWindowEnd: end }) => !start || !end || start <= end,
    {
      path: ['shipmentWindowEnd'],
      error: 'contracts.validation.windowOrder',
    },
  );

export type ContractTermsInput = z.infer<typeof contractTermsSchema>;

/** An empty tolerance, advance or payment period also takes its value from here. */
export const DEFAULT_TERMS_INPUT: ContractTermsInput = {
  incoterm: '',
  loadingPort: '',
  destinationPort: '',
  shipmentWindowStart: null,
  shipmentWindowEnd: null,
  tolerancePercent: '5',
  advancePercent: '0',
  paymentDays: '30',
  notes: '',
};

export const contractInputSchema = z.object({
  /** Empty for the quotation's trader, or else the buyer's owner. */
  traderId: buildOptionalSchema(idSchema),
  contractDate: dateSchema,
  currency: currencySchema,
  /** Empty for the rate of the company's table. */
  fxToBase: buildOptionalSchema(exchangeRateSchema),
  lines: lineInputsSchema,
  terms: contractTermsSchema,
});

export type ContractInput = z.infer<typeof contractInputSchema>;

/** What a contract is created from. A lead is converted to a customer. */
export const contractSourceSchema = z.object({
  collection: z.enum(['quotations', 'customers', 'leads']),
  id: idSchema,
});

export type ContractSource = z.infer<typeof contractSourceSchema>;
