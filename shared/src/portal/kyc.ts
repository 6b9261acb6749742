import * as z from 'zod';
import { buildRequiredTextSchema } from '../fieldSchemas';
import { isManager, type Viewer } from '../permissions';
import type { KycDocument, KycStatus } from '../records/kyc';

export const KYC_LINK_VALIDITY_DAYS = 14;

export const kycRejectionSchema = z.object({ reason: buildRequiredTextSchema(500) });

/** A new link never replaces a pending review, and only a Manager reopens an approval. */
export function canSendKycLink(viewer: Viewer, kycStatus: KycStatus): boolean {
  return kycStatus === 'Approved' ? isManager(viewer) : kycStatus !== 'Submitted';
}

/** Returns text such as `PDF · 1.2 MB`. */
export function formatDocumentSummary({ mimeType, byteCount }: KycDocument): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  const size = kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
  return `${mimeType.replace(/^.*\//, '').toUpperCase()} · ${size}`;
}
