import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import {
  assignGallerySlug,
  assignOfferSlug,
  buildGalleryUrl,
} from '../../services/gallery/galleryLinks';

/** Assigns missing slugs itself, so that sharing does not wait for the offer's trigger. */
export async function getOfferLink(
  { tenant, member, records, now }: MemberContext,
  { offerId }: ParsedInput<'getOfferLink'>,
): Promise<CommandResult<'getOfferLink'>> {
  const offer = await records.getAccessibleRecord(member, 'offers', offerId);
  const gallerySlug = tenant.gallerySlug ?? (await assignGallerySlug(tenant.id, now));
  const offerSlug = offer.slug ?? (await assignOfferSlug(tenant.id, offerId, now));
  return { url: buildGalleryUrl(gallerySlug, offerSlug) };
}
