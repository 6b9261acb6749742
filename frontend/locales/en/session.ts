import type { OtpPurpose } from '@tonnebook/shared/commands/definition';
import type { SessionErrorCode } from '@tonnebook/shared/commands/session';

const otpPurposes: Record<OtpPurpose, string> = {
  changeRole: 'Confirm role change',
  deactivateUser: 'Confirm deactivation',
  reactivateUser: 'Confirm reactivation',
  inviteManager: 'Confirm invitation',
  changePolicy: 'Confirm policy change',
  deletePayment: 'Confirm payment deletion',
  changeBankDetails: 'Confirm bank details',
  changePassword: 'Confirm password change',
  verifyEmail: 'Verify your email',
  deleteAccount: 'Confirm account deletion',
  deleteCompany: 'Confirm company deletion',
};

export const session = {
  signOut: 'Sign out',
  signIn: {
    subtitle: 'Scrap metal trading, from lead to commission',
    submit: 'Sign in',
    signUpLink: 'New here? Create a company',
    pendingSignUp: '{{companyName}} isn’t set up yet.',
  },
  signUp: {
    subtitle: 'Set up your company in a minute',
    userName: 'Your name',
    companyName: 'Company name',
    submit: 'Create company',
    signInLink: 'I already have an account',
    resumeNotice:
      'Your account is ready. Enter the same password to finish setting up your company.',
  },
  otp: {
    purpose: otpPurposes,
    sending: 'Sending a 6-digit code to {{email}}…',
    sent: 'Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.',
    codeLabel: 'One-time code',
    checking: 'Checking…',
    attemptsLeft_one: '{{count}} attempt left',
    attemptsLeft_other: '{{count}} attempts left',
    paste: 'Paste code',
    nothingToPaste: 'Copy the 6-digit code from the email first.',
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
    locked: 'Codes are locked',
  },
  missingSettings: {
    title: 'This build isn’t configured',
    message: 'Tonnebook was built without the settings below. Set them and build it again.',
  },
};

export const sessionErrors: Record<SessionErrorCode, string> = {
  'invalid-credentials': 'That email and password don’t match.',
  'email-in-use': 'This email already has an account. Sign in instead.',
  'account-disabled': 'Your account has been deactivated. Ask your Admin.',
  'company-deleted':
    'This company is being deleted. An Admin can cancel that from the emailed link; “Forgot password?” sends it again.',
  'otp-required': 'This needs a one-time code.',
  'otp-incorrect': 'That code isn’t right. Use the one in the latest email.',
  'otp-expired': 'That code has expired. Ask for a new one.',
  'otp-locked': 'Too many wrong codes. Nothing was changed. Try again in {{minutes}} min.',
  'otp-rate-limited': 'You’ve asked for too many codes. Try again in {{minutes}} min.',
  'otp-not-sent': 'We couldn’t email your code. Please try again.',
};
