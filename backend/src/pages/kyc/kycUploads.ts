import path from 'node:path';
import { hasErrorCode } from '@tonnebook/shared/errors';
import { detectMediaType, MAX_MEDIA_BYTES, MEGABYTE } from '@tonnebook/shared/media';
import { PORTAL_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { KycDocument } from '@tonnebook/shared/records/kyc';
import type { Instant } from '@tonnebook/shared/values';
import { storeMedia } from '../../services/media/mediaFiles';
import type { KycSession } from './kycSession';

export const MAX_KYC_DOCUMENTS = 10;
export const MAX_DOCUMENT_SIZE_TEXT = `${MAX_MEDIA_BYTES / MEGABYTE} MB`;
export const OVERSIZED_FILE_MESSAGE = `is larger than ${MAX_DOCUMENT_SIZE_TEXT}. Choose a smaller file.`;
export const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
};

const MAX_FILE_NAME_LENGTH = 120;

interface KycUploads {
  documents: KycDocument[];
  /** One for each rejected file. */
  errorMessages: string[];
}

/** Returns the sentence that follows the name of a file that cannot be accepted. */
function findFileError(fileName: string, bytes: Buffer): string | undefined {
  const expectedMimeType = MIME_TYPES_BY_EXTENSION[path.extname(fileName).toLowerCase()];
  if (!expectedMimeType) return 'is not a PDF, JPEG or PNG file.';
  if (bytes.length > MAX_MEDIA_BYTES) return OVERSIZED_FILE_MESSAGE;
  if (detectMediaType(bytes) === expectedMimeType) return undefined;
  return 'has content that does not match its extension. Save it again as a PDF, JPEG or PNG.';
}

/** Stores the acceptable files of `form`. It does not attach them to the draft. */
export async function storeKycUploads(
  { tenant, customer, kycCase }: KycSession,
  form: FormData,
  now: Instant,
): Promise<KycUploads> {
  const context = { tenantId: tenant.id, actorId: PORTAL_ACTOR_ID, now };
  const files = form.getAll('document').filter((entry) => typeof entry !== 'string');
  // A file input without a choice is sent as a file without a name.
  const chosenFiles = files.filter((file) => file.name !== '');
  const capacity = MAX_KYC_DOCUMENTS - kycCase.draft.documents.length;
  const uploads: KycUploads = { documents: [], errorMessages: [] };

  for (const file of chosenFiles.slice(0, capacity)) {
    const fileName = [...file.name].slice(-MAX_FILE_NAME_LENGTH).join('');
    const bytes = Buffer.from(await file.arrayBuffer());
    const fileError = findFileError(fileName, bytes);
    if (fileError) {
      uploads.errorMessages.push(`${fileName} ${fileError}`);
      continue;
    }
    try {
      const media = { kind: 'kycDocument', recordId: customer.id, fileName, bytes } as const;
      const { id, url, mimeType, byteCount } = await storeMedia(context, media);
      uploads.documents.push({ id, url, fileName, mimeType, byteCount });
    } catch (error) {
      if (!hasErrorCode(error, 'media-quota-exceeded')) throw error;
      uploads.errorMessages.push(`${fileName} could not be stored. Please tell ${tenant.name}.`);
    }
  }
  if (chosenFiles.length > capacity) {
    uploads.errorMessages.push(`You can send up to ${MAX_KYC_DOCUMENTS} documents.`);
  }
  return uploads;
}
