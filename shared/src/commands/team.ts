import * as z from 'zod';
import { emailSchema, idSchema, passwordSchema } from '../fieldSchemas';
import type { EncodedFile } from '../files';
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES, type Role } from '../roles';
import { invitationCodeSchema, invitationInputSchema } from '../team/invitations';
import { declareResult, defineCommand } from './definition';
import { existingPasswordSchema, userNameSchema } from './session';

export type TeamErrorCode =
  | 'last-admin'
  | 'already-member'
  | 'already-invited'
  | 'invitation-invalid'
  | 'invitation-expired'
  | 'invitation-email-mismatch'
  | 'member-of-other-company'
  | 'account-deleted'
  | 'password-incorrect'
  | 'export-too-large';

export interface InvitationPreview {
  companyName: string;
  inviterName: string;
  email: string;
  role: Role;
}

const memberIdSchema = z.object({ memberId: idSchema });
const invitationIdSchema = z.object({ invitationId: idSchema });

export const teamCommands = {
  inviteMember: defineCommand({
    access: ADMIN_ROLES,
    input: invitationInputSchema.extend(invitationIdSchema.shape),
    result: declareResult(),
    otp: { purpose: 'inviteManager', isRequired: ({ role }) => MANAGER_ROLES.includes(role) },
  }),
  /** Emails a new code, which replaces the earlier one and restarts the expiry period. */
  resendInvitation: defineCommand({
    access: ADMIN_ROLES,
    input: invitationIdSchema,
    result: declareResult(),
  }),
  revokeInvitation: defineCommand({
    access: ADMIN_ROLES,
    input: invitationIdSchema,
    result: declareResult(),
  }),
  previewInvitation: defineCommand({
    access: 'public',
    input: z.object({ code: invitationCodeSchema }),
    result: declareResult<InvitationPreview>(),
  }),
  /** Deletes an Auth account that holds the invited address and belongs to no company. */
  releaseInvitedAddress: defineCommand({
    access: 'public',
    input: z.object({ code: invitationCodeSchema }),
    result: declareResult(),
  }),
  /** Adds the caller to the inviting company. A no-op for the caller who already redeemed `code`. */
  redeemInvitation: defineCommand({
    access: 'authenticated',
    input: z.object({
      code: invitationCodeSchema,
      userName: userNameSchema,
      password: passwordSchema,
    }),
    result: declareResult(),
  }),
  changeMemberRole: defineCommand({
    access: ADMIN_ROLES,
    input: memberIdSchema.extend({ role: z.enum(ALL_ROLES) }),
    result: declareResult(),
    otp: { purpose: 'changeRole' },
  }),
  deactivateMember: defineCommand({
    access: ADMIN_ROLES,
    input: memberIdSchema,
    result: declareResult(),
    otp: { purpose: 'deactivateUser' },
  }),
  reactivateMember: defineCommand({
    access: ADMIN_ROLES,
    input: memberIdSchema,
    result: declareResult(),
    otp: { purpose: 'reactivateUser' },
  }),
  updateUserName: defineCommand({
    access: ALL_ROLES,
    input: z.object({ name: userNameSchema }),
    result: declareResult(),
  }),
  /** Ends every session of the caller, who must sign in again with `newPassword`. */
  updateUserPassword: defineCommand({
    access: ALL_ROLES,
    input: z
      .object({ currentPassword: existingPasswordSchema, newPassword: passwordSchema })
      .refine((input) => input.newPassword !== input.currentPassword, {
        path: ['newPassword'],
        error: 'team.password.unchanged',
      }),
    result: declareResult(),
    otp: { purpose: 'changePassword' },
  }),
  /** Returns the same result for a known, an unknown and a rate-limited address. */
  requestPasswordReset: defineCommand({
    access: 'public',
    input: z.object({ email: emailSchema }),
    result: declareResult(),
  }),
  deleteAccount: defineCommand({
    access: ALL_ROLES,
    input: z.object({}),
    result: declareResult(),
    otp: { purpose: 'deleteAccount' },
  }),
  /** Returns a ZIP archive with one JSON file per collection. */
  exportCompanyData: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({}),
    result: declareResult<EncodedFile>(),
  }),
  requestCompanyDeletion: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({}),
    result: declareResult(),
    otp: { purpose: 'deleteCompany' },
  }),
};
