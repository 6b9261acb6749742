import type * as z from 'zod';
import type { Role } from '../roles';

/** `authenticated` admits a signed-in user who need not belong to a company. */
export type CommandAccess = 'public' | 'authenticated' | readonly Role[];

export type OtpPurpose =
  | 'changeRole'
  | 'deactivateUser'
  | 'reactivateUser'
  | 'inviteManager'
  | 'changePolicy'
  | 'deletePayment'
  | 'changeBankDetails'
  | 'changePassword'
  | 'verifyEmail'
  | 'deleteAccount'
  | 'deleteCompany';

export interface CommandDefinition<
  Input extends z.ZodType = z.ZodType,
  Result = unknown,
  Access extends CommandAccess = CommandAccess,
> {
  access: Access;
  input: Input;
  result: ResultType<Result>;
  /** Requires a one-time code; for every input unless `isRequired` is given. */
  otp?: { purpose: OtpPurpose; isRequired?(input: z.output<Input>): boolean };
}

/** Carries a command's result type. It has no run-time content. */
export interface ResultType<Result> {
  readonly type?: Result;
}

export function declareResult<Result = null>(): ResultType<Result> {
  return {};
}

export function defineCommand<Input extends z.ZodType, Result, const Access extends CommandAccess>(
  definition: CommandDefinition<Input, Result, Access>,
): CommandDefinition<Input, Result, Access> {
  return definition;
}
