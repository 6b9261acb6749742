import { randomBytes } from 'node:crypto';
import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import { buildSearchKey } from '@tonnebook/shared/search';
import type { Instant } from '@tonnebook/shared/values';
import { runRecordTransaction } from '../recordTransaction';
import { PUBLIC_BASE_URL } from '../settings';

const MAX_SLUG_TEXT_LENGTH = 40;
const SLUG_RANDOM_BYTE_COUNT = 4;

/** The random suffix keeps slugs unique, and stops one company from claiming another's link. */
function generateSlug(text: string): string {
  const slugSegments =
    buildSearchKey(text)
      .slice(0, MAX_SLUG_TEXT_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return [...slugSegments, randomBytes(SLUG_RANDOM_BYTE_COUNT).toString('hex')].join('-');
}

/** Returns the gallery's URL, or that of a page below it. */
export function buildGalleryUrl(gallerySlug: string, ...pathSegments: string[]): string {
  return [PUBLIC_BASE_URL.value(), 'gallery', gallerySlug, ...pathSegments].join('/');
}

/** Returns the company's gallery slug, assigning it on the first call. */
export function assignGallerySlug(tenantId: string, now: Instant): Promise<string> {
  return runRecordTransaction({ tenantId, actorId: SYSTEM_ACTOR_ID, now }, async (transaction) => {
    const tenant = await transaction.getRecord('tenants', tenantId);
    if (tenant.gallerySlug) return tenant.gallerySlug;
    const gallerySlug = generateSlug(tenant.name);
    transaction.updateRecord('tenants', tenantId, { gallerySlug });
    return gallerySlug;
  });
}

/** Returns the offer's slug, assigning it on the first call. */
export function assignOfferSlug(tenantId: string, offerId: string, now: Instant): Promise<string> {
  return runRecordTransaction({ tenantId, actorId: SYSTEM_ACTOR_ID, now }, async (transaction) => {
    const offer = await transaction.getRecord('offers', offerId);
    if (offer.slug) return offer.slug;
    const slug = generateSlug(offer.title);
    transaction.updateRecord('offers', offerId, { slug });
    return slug;
  });
}
