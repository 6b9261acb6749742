import * as z from 'zod';
import { buildRequiredTextSchema, emailSchema, idSchema } from '../fieldSchemas';
import { MEGABYTE } from '../media';
import { recordLinkSchema } from '../notifications';
import type { EmailLog } from '../records/messaging';
import { ALL_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type MessagingErrorCode =
  | 'email-not-verified'
  | 'email-quota-exceeded'
  | 'email-not-retryable'
  | 'attachment-too-large'
  | 'attachment-unsupported';

/** The email is stored in its log's transaction, and the Firestore emulator commits at most 4 MiB. */
export const MAX_ATTACHMENT_BYTES = 3 * MEGABYTE;

export type EmailOutcome = Pick<EmailLog, 'id' | 'status'>;

export const composedEmailSchema = z.object({
  to: emailSchema,
  subject: buildRequiredTextSchema(200),
  body: buildRequiredTextSchema(5_000),
});
export type ComposedEmail = z.infer<typeof composedEmailSchema>;

const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[^\s\]]{1,200}\]$/);

export const messagingCommands = {
  /** Proves that the caller receives mail at their address, which emailing others requires. */
  verifyEmail: defineCommand({
    access: ALL_ROLES,
    input: z.object({}),
    result: declareResult<null>(),
    otp: { purpose: 'verifyEmail' },
  }),
  sendComposedEmail: defineCommand({
    access: ALL_ROLES,
    input: composedEmailSchema.extend({
      related: recordLinkSchema,
      /** A PDF. */
      attachment: z
        .object({ fileName: buildRequiredTextSchema(200), base64: z.string() })
        .optional(),
    }),
    result: declareResult<EmailOutcome>(),
  }),
  /** Sends a Failed email again. For any other status it only returns that status. */
  retryEmail: defineCommand({
    access: ALL_ROLES,
    input: z.object({ emailId: idSchema }),
    result: declareResult<EmailOutcome>(),
  }),
  /** Attaches the device's token to the caller, and detaches it from any previous user. */
  attachPushToken: defineCommand({
    access: ALL_ROLES,
    input: z.object({ token: pushTokenSchema }),
    result: declareResult<null>(),
  }),
  /** Public, because the device calls it after the session has ended. The token is the credential. */
  detachPushToken: defineCommand({
    access: 'public',
    input: z.object({ token: pushTokenSchema, userId: idSchema }),
    result: declareResult<null>(),
  }),
  /** Marks one of the caller's notifications as read, or all of them without `notificationId`. */
  markNotificationsRead: defineCommand({
    access: ALL_ROLES,
    input: z.object({ notificationId: idSchema.optional() }),
    result: declareResult<null>(),
  }),
};
