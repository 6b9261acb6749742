import { hasErrorCode } from '@tonnebook/shared/errors';
import { assignOfferSlug } from '../services/gallery/galleryLinks';
import type { RecordWriteEvent } from './audit';

/** Assigns the slug when an offer first becomes public, so a private title never reaches a URL. */
export async function handleOfferWrite({ params, data }: RecordWriteEvent): Promise<void> {
  if (!data?.after.get('isPublic') || data.after.get('slug')) return;
  try {
    await assignOfferSlug(params.tenantId, data.after.id, Date.now());
  } catch (error) {
    // The offer can be deleted before its event arrives.
    if (!hasErrorCode(error, 'not-found')) throw error;
  }
}
