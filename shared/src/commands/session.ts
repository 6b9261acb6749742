import * as z from 'zod';
import {
  buildRequiredTextSchema,
  currencySchema,
  passwordSchema,
  timeZoneSchema,
} from '../fieldSchemas';
import type { Member, Tenant } from '../records/team';
import { ALL_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type SessionErrorCode =
  | 'invalid-credentials'
  | 'email-in-use'
  | 'account-disabled'
  | 'company-deleted'
  | 'otp-required'
  | 'otp-incorrect'
  | 'otp-expired'
  | 'otp-locked'
  | 'otp-rate-limited'
  | 'otp-not-sent';

export interface SessionProfile {
  member: Member;
  tenant: Tenant;
}

export const userNameSchema = buildRequiredTextSchema(80);
/** A password to verify. Unlike a new one, it has no minimum length. */
export const existingPasswordSchema = z
  .string()
  .min(1, 'validation.required')
  .max(256, 'validation.tooLong');

export const newTenantSchema = z.object({
  userName: userNameSchema,
  companyName: buildRequiredTextSchema(120),
  baseCurrency: currencySchema,
  timeZone: timeZoneSchema,
  password: passwordSchema,
});

export const sessionCommands = {
  /** Creates a company with the caller as its Admin. A no-op for a caller who has a company. */
  createTenant: defineCommand({
    access: 'authenticated',
    input: newTenantSchema,
    result: declareResult<{ tenantId: string }>(),
  }),
  /** Copies the caller's tenant and role to their token claims. `null` if they have no company. */
  refreshSession: defineCommand({
    access: 'authenticated',
    input: z.object({}),
    result: declareResult<SessionProfile | null>(),
  }),
  /** Emails a code that authorizes `commandName` with exactly `input`. */
  requestOtp: defineCommand({
    access: ALL_ROLES,
    input: z.object({ commandName: z.string().max(64), input: z.unknown() }),
    result: declareResult<{ attemptsLeft: number }>(),
  }),
};
