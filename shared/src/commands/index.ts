import type * as z from 'zod';
import { billingCommands, type BillingErrorCode } from './billing';
import { companyCommands, type CompanyErrorCode } from './company';
import { contractsCommands, type ContractsErrorCode } from './contracts';
import { crmCommands, type CrmErrorCode } from './crm';
import { importsCommands, type ImportsErrorCode } from './imports';
import { messagingCommands, type MessagingErrorCode } from './messaging';
import { portalCommands, type PortalErrorCode } from './portal';
import { pricesCommands, type PricesErrorCode } from './prices';
import { quotationsCommands, type QuotationsErrorCode } from './quotations';
import { reportsCommands, type ReportsErrorCode } from './reports';
import { sessionCommands, type SessionErrorCode } from './session';
import { shipmentsCommands, type ShipmentsErrorCode } from './shipments';
import { teamCommands, type TeamErrorCode } from './team';
import type { CommandDefinition, OtpPurpose, ResultType } from './definition';

/** Every command that `executeCommand` accepts. */
export const COMMANDS = {
  ...billingCommands,
  ...companyCommands,
  ...contractsCommands,
  ...crmCommands,
  ...importsCommands,
  ...messagingCommands,
  ...portalCommands,
  ...pricesCommands,
  ...quotationsCommands,
  ...reportsCommands,
  ...sessionCommands,
  ...shipmentsCommands,
  ...teamCommands,
};

export type Commands = typeof COMMANDS;
export type CommandName = keyof Commands;
/** The input as a caller sends it. */
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]['input']>;
/** The input as a handler receives it. */
export type ParsedInput<Name extends CommandName> = z.output<Commands[Name]['input']>;
export type CommandResult<Name extends CommandName> =
  Commands[Name]['result'] extends ResultType<infer Result> ? Result : never;

export type CommonErrorCode =
  | 'offline'
  | 'unavailable'
  | 'internal'
  | 'invalid-input'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'stale-version'
  | 'rate-limited'
  | 'write-rejected'
  | 'storage-full';

export type ErrorCode =
  | CommonErrorCode
  | BillingErrorCode
  | CompanyErrorCode
  | ContractsErrorCode
  | CrmErrorCode
  | ImportsErrorCode
  | MessagingErrorCode
  | PortalErrorCode
  | PricesErrorCode
  | QuotationsErrorCode
  | ReportsErrorCode
  | SessionErrorCode
  | ShipmentsErrorCode
  | TeamErrorCode;

/** Returns the purpose of the one-time code that `input` needs, or `undefined` if it needs none. */
export function getOtpPurpose(name: CommandName, input: unknown): OtpPurpose | undefined {
  const { otp }: CommandDefinition = COMMANDS[name];
  return otp && (otp.isRequired?.(input) ?? true) ? otp.purpose : undefined;
}
