import * as z from 'zod';
import { buildRequiredTextSchema, emailSchema } from '../fieldSchemas';
import { ALL_ROLES } from '../roles';

export const INVITATION_LIFETIME_DAYS = 7;
/** 32 characters without the look-alikes 0, 1, I and O. A code therefore holds 60 bits. */
export const INVITATION_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITATION_CODE_LENGTH = 12;

/** `'abcd efgh2345'` → `ABCD-EFGH-2345` */
export function formatInvitationCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/.{4}(?=.)/g, '$&-');
}

export const invitationCodeSchema = buildRequiredTextSchema(40)
  .overwrite(formatInvitationCode)
  .regex(/^[A-Z\d]{4}(-[A-Z\d]{4}){2}$/, 'team.join.codeFormat');

export const invitationInputSchema = z.object({ email: emailSchema, role: z.enum(ALL_ROLES) });
export type InvitationInput = z.infer<typeof invitationInputSchema>;
