import * as z from 'zod';
import { idSchema, versionSchema } from '../fieldSchemas';
import { kycRejectionSchema } from '../portal/kyc';
import { offerChangesSchema } from '../portal/offers';
import type { KycDocument, KycSubmission } from '../records/kyc';
import type { EmailLog } from '../records/messaging';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type PortalErrorCode =
  'kyc-link-not-allowed' | 'kyc-already-reviewed' | 'share-menu-unavailable';

export interface SentKycLink {
  url: string;
  /** `null` when the customer has no email address. */
  emailStatus: EmailLog['status'] | null;
}

const customerSchema = z.object({ customerId: idSchema });
const reviewSchema = customerSchema.extend({ submittedAt: z.int() });
const offerSchema = z.object({ offerId: idSchema });

export const portalCommands = {
  sendKycLink: defineCommand({
    access: ALL_ROLES,
    input: customerSchema,
    result: declareResult<SentKycLink>(),
  }),
  getKycSubmission: defineCommand({
    access: MANAGER_ROLES,
    input: customerSchema,
    result: declareResult<KycSubmission>(),
  }),
  /** The result's `url` is signed and short-lived. It is the only way to read a KYC file. */
  getKycDocument: defineCommand({
    access: MANAGER_ROLES,
    input: customerSchema.extend({ documentId: idSchema }),
    result: declareResult<KycDocument>(),
  }),
  approveKyc: defineCommand({
    access: MANAGER_ROLES,
    input: reviewSchema,
    result: declareResult<null>(),
  }),
  rejectKyc: defineCommand({
    access: MANAGER_ROLES,
    input: reviewSchema.extend(kycRejectionSchema.shape),
    result: declareResult<null>(),
  }),
  /** A Manager's edit of another member's offer. The owner writes the same patch directly. */
  updateOffer: defineCommand({
    access: MANAGER_ROLES,
    input: offerSchema.extend({ version: versionSchema, changes: offerChangesSchema }),
    result: declareResult<null>(),
  }),
  deleteOffer: defineCommand({
    access: ALL_ROLES,
    input: offerSchema,
    result: declareResult<null>(),
  }),
  getOfferLink: defineCommand({
    access: ALL_ROLES,
    input: offerSchema,
    result: declareResult<{ url: string }>(),
  }),
  getGalleryLink: defineCommand({
    access: ALL_ROLES,
    input: z.object({}),
    result: declareResult<{ url: string }>(),
  }),
};
