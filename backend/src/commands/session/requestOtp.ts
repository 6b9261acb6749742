import { randomUUID } from 'node:crypto';
import type { OtpPurpose } from '@tonnebook/shared/commands/definition';
import {
  getOtpPurpose,
  type CommandResult,
  type ParsedInput,
} from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { assertRole } from '../../services/authentication';
import type { MemberContext } from '../../services/context';
import { sendEmail } from '../../services/email/sendEmail';
import { issueOtpCode, OTP_LIFETIME_MINUTES } from '../../services/otp/challenges';
import { getCommand, parseInput } from '../parsing';

const ACTION_DESCRIPTIONS: Record<OtpPurpose, string> = {
  changeRole: 'change a user’s role',
  deactivateUser: 'deactivate a user',
  reactivateUser: 'reactivate a user',
  inviteManager: 'invite a Manager or Admin',
  changePolicy: 'change a commission policy',
  deletePayment: 'delete a payment',
  changeBankDetails: 'change your company’s bank details',
  changePassword: 'change your password',
  verifyEmail: 'verify your email address',
  deleteAccount: 'delete your account',
  deleteCompany: 'delete your company and all its data',
};

export async function requestOtp(
  context: MemberContext,
  request: ParsedInput<'requestOtp'>,
): Promise<CommandResult<'requestOtp'>> {
  const { name, definition } = getCommand(request.commandName);
  if (typeof definition.access !== 'string') assertRole(context.member, definition.access);
  const input = parseInput(definition.input, request.input);
  const purpose = getOtpPurpose(name, input);
  if (!purpose) throw new AppError('invalid-input', `Command ${name} takes no one-time code`);

  const { code, attemptsLeft } = await issueOtpCode(context, { purpose, commandName: name, input });
  // A repeated request replaces the code, so it needs its own email.
  const emailContext = { ...context, operationId: randomUUID() };
  const email = await sendEmail(emailContext, {
    to: context.member.email,
    subject: `Your code to ${ACTION_DESCRIPTIONS[purpose]}`,
    paragraphs: [
      `Enter this code in Tonnebook to ${ACTION_DESCRIPTIONS[purpose]}. It works once, for ${OTP_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, change your password now.',
    ],
    code,
    containsSecret: true,
  });
  if (email.status === 'Failed') throw new AppError('otp-not-sent', `Email ${email.id} failed`);
  return { attemptsLeft };
}
