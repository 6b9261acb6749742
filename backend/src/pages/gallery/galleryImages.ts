import { AppError } from '@tonnebook/shared/errors';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { findMedia, readMediaBytes, type StoredMedia } from '../../services/media/mediaFiles';
import type { PageRequest, PageResponse } from '../route';
import { buildIngotIllustration } from './ingotIllustration';
import { findPublicOffer, getGallery, listPublicOffers, type Gallery } from './publicOffers';

interface ImageSize {
  width: number;
  height: number;
}

export const IMAGE_SIZES = {
  preview: { width: 1200, height: 630 },
  thumbnail: { width: 720, height: 405 },
} satisfies Record<string, ImageSize>;

/** WhatsApp shows no preview for a larger image. */
const MAX_IMAGE_BYTES = 300_000;
const JPEG_QUALITIES = [78, 55, 35, 15];
/** A small file can declare enough pixels to exhaust the function's memory. */
const MAX_INPUT_PIXELS = 25_000_000;

/** The owner writes `photos`, so only files uploaded as photos of this offer count. */
export async function listOfferPhotos(offer: MaterialOffer): Promise<StoredMedia[]> {
  const files = await Promise.all(offer.photos.map((url) => findMedia(offer.tenantId, url)));
  return files.filter(
    (file): file is StoredMedia => file?.kind === 'offerPhoto' && file.recordId === offer.id,
  );
}

async function readCoverImage(
  { tenant }: Gallery,
  offer: MaterialOffer | undefined,
): Promise<Buffer> {
  const [cover] = offer
    ? await listOfferPhotos({ ...offer, photos: offer.photos.slice(0, 1) })
    : [];
  return cover ? readMediaBytes(cover) : buildIngotIllustration(tenant.branding.accentColor);
}

/** Crops `source` to `size`, at the best quality that stays under `MAX_IMAGE_BYTES`. */
async function buildJpegResponse(source: Buffer, size: ImageSize): Promise<PageResponse> {
  const { default: sharp } = await import('sharp');
  const image = sharp(source, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
    .resize(size)
    .flatten({ background: '#FFFFFF' });
  for (const quality of JPEG_QUALITIES) {
    const body = await image.jpeg({ quality }).toBuffer();
    if (body.length < MAX_IMAGE_BYTES)
      return { status: 200, headers: { 'Content-Type': 'image/jpeg' }, body };
  }
  throw new RangeError(`No JPEG quality gives fewer than ${MAX_IMAGE_BYTES} bytes`);
}

export async function serveOfferImage(
  { params }: PageRequest<'gallerySlug' | 'offerSlug'>,
  size: ImageSize,
): Promise<PageResponse> {
  const gallery = await getGallery(params.gallerySlug);
  const offer = await findPublicOffer(gallery, params.offerSlug);
  if (!offer) throw new AppError('not-found', `No public offer has the slug ${params.offerSlug}`);
  return buildJpegResponse(await readCoverImage(gallery, offer), size);
}

/** The gallery's preview is the newest cover photo on its first page. */
export async function serveGalleryImage({
  params,
}: PageRequest<'gallerySlug'>): Promise<PageResponse> {
  const gallery = await getGallery(params.gallerySlug);
  const { offers } = await listPublicOffers(gallery, {});
  const offer = offers.find(({ photos }) => photos.length > 0);
  return buildJpegResponse(await readCoverImage(gallery, offer), IMAGE_SIZES.preview);
}
