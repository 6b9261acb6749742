/** Who may read or change a logo or an offer photo. None of these rules admits a KYC document. */
import { canAccessRecord, isAdmin, isManager } from '@tonnebook/shared/permissions';
import type { Tenant } from '@tonnebook/shared/records/team';
import type { MemberContext } from '../context';
import { RecordReader } from '../recordReader';
import { findMedia, includesMedia, type StoredMedia } from './mediaFiles';

type MediaOwnership = Pick<StoredMedia, 'kind' | 'recordId' | 'uploaderId'>;

/** Photos are uploaded before a new offer is saved. Until then they belong to their uploader. */
export async function canChangeMedia(
  { member, records }: MemberContext,
  { kind, recordId, uploaderId }: MediaOwnership,
): Promise<boolean> {
  if (kind !== 'offerPhoto')
    return kind === 'logo' && isAdmin(member) && recordId === member.tenantId;
  if (isManager(member)) return true;
  const offer = await records.findRecord('offers', recordId);
  return offer ? canAccessRecord(member, 'offers', offer) : uploaderId === member.id;
}

export async function findReadableMedia(
  context: MemberContext,
  url: string,
): Promise<StoredMedia | undefined> {
  const media = await findMedia(context.tenantId, url);
  if (!media || media.kind === 'kycDocument') return undefined;
  const isReadable =
    media.kind === 'logo' ||
    media.uploaderId === context.member.id ||
    (await canChangeMedia(context, media));
  return isReadable ? media : undefined;
}

/** True only for the current logo and for the current photos of a public offer. */
export async function isPublicMedia(tenant: Tenant, media: StoredMedia): Promise<boolean> {
  if (media.kind === 'kycDocument') return false;
  if (media.kind === 'logo') return includesMedia([tenant.logoUrl ?? ''], media);
  const offer = await new RecordReader(tenant.id).findRecord('offers', media.recordId);
  return offer !== undefined && offer.isPublic && includesMedia(offer.photos, media);
}
