import * as z from 'zod';
import { hasTextContrast, isHexColor } from '../colors';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  currencySchema,
  idSchema,
  timeZoneSchema,
} from '../fieldSchemas';
import type { EncodedFile } from '../files';
import { IMAGE_KINDS } from '../media';
import { ADMIN_ROLES, ALL_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type CompanyErrorCode =
  | 'base-currency-locked'
  | 'media-too-large'
  | 'media-type-unsupported'
  | 'media-quota-exceeded'
  | 'camera-denied'
  | 'local-file-missing';

export const MAX_SIGNED_URL_COUNT = 50;

const PAPER_COLOR = '#FFFFFF';

const mediaUrlSchema = z.string().max(500);

export const companySettingsSchema = z.object({
  name: buildRequiredTextSchema(120),
  baseCurrency: currencySchema,
  timeZone: timeZoneSchema,
  /** In the form, this is a local URI until the write queue has uploaded the image. */
  logoUrl: z.string().nullable(),
  accentColor: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isHexColor, { error: 'company.validation.colorFormat', abort: true })
    .refine((color) => hasTextContrast(color, PAPER_COLOR), 'company.validation.colorTooLight'),
  legalName: buildOptionalTextSchema(160),
  address: buildOptionalTextSchema(300),
  taxId: buildOptionalTextSchema(60),
  documentFooter: buildOptionalTextSchema(240),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const bankDetailsSchema = z.object({
  bankName: buildRequiredTextSchema(120),
  accountName: buildRequiredTextSchema(160),
  accountNumber: buildRequiredTextSchema(50)
    .toUpperCase()
    .regex(/^[A-Z\d][A-Z\d ./-]{3,}$/, 'company.validation.accountNumber'),
  swiftCode: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?)?$/, 'company.validation.swiftCode'),
});

export const companyCommands = {
  /** `previousValues` holds each changed field's value at the start of the edit. */
  updateCompanySettings: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({
      changes: companySettingsSchema.extend({ logoUrl: mediaUrlSchema.nullable() }).partial(),
      previousValues: z.array(z.tuple([companySettingsSchema.keyof(), z.string().nullable()])),
    }),
    result: declareResult<null>(),
  }),
  updateBankDetails: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({ bankDetails: bankDetailsSchema.nullable() }),
    result: declareResult<null>(),
    otp: { purpose: 'changeBankDetails' },
  }),
  /** `recordId` is the offer or, for a logo, the tenant. The same content gives the same URL. */
  putMedia: defineCommand({
    access: ALL_ROLES,
    input: z.object({ kind: z.enum(IMAGE_KINDS), recordId: idSchema, base64: z.string() }),
    result: declareResult<{ url: string }>(),
  }),
  readMedia: defineCommand({
    access: ALL_ROLES,
    input: z.object({ url: mediaUrlSchema }),
    result: declareResult<Omit<EncodedFile, 'fileName'>>(),
  }),
  removeMedia: defineCommand({
    access: ALL_ROLES,
    input: z.object({ url: mediaUrlSchema }),
    result: declareResult<null>(),
  }),
  /** Returns a short-lived URL for each of `urls`, or `null` where the caller may not read it. */
  signMediaUrls: defineCommand({
    access: ALL_ROLES,
    input: z.object({ urls: z.array(mediaUrlSchema).max(MAX_SIGNED_URL_COUNT) }),
    result: declareResult<(string | null)[]>(),
  }),
};
