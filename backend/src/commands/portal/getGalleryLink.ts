import type { CommandResult } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { assignGallerySlug, buildGalleryUrl } from '../../services/gallery/galleryLinks';

export async function getGalleryLink({
  tenant,
  now,
}: MemberContext): Promise<CommandResult<'getGalleryLink'>> {
  return { url: buildGalleryUrl(tenant.gallerySlug ?? (await assignGallerySlug(tenant.id, now))) };
}
