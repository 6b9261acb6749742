import { removeRecordMedia } from '../media/mediaFiles';
import { readKycCase } from './kycCases';

/** Deletes the customer's files that neither the draft nor the submission lists. */
export async function removeUnusedKycDocuments(
  tenantId: string,
  customerId: string,
): Promise<void> {
  const { draft, submission } = await readKycCase(tenantId, customerId);
  const usedUrls = [...draft.documents, ...(submission?.documents ?? [])].map(({ url }) => url);
  await removeRecordMedia(tenantId, { kind: 'kycDocument', recordId: customerId }, usedUrls);
}
