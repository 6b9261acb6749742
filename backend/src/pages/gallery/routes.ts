import { defineRoute, type PageRoute } from '../route';
import { IMAGE_SIZES, serveGalleryImage, serveOfferImage } from './galleryImages';
import { showGallery } from './galleryPage';
import { showOffer } from './offerPage';

export const GALLERY_ROUTES: readonly PageRoute[] = [
  defineRoute('GET', '/gallery/:gallerySlug', showGallery),
  defineRoute('GET', '/gallery/:gallerySlug/preview.jpg', serveGalleryImage),
  defineRoute('GET', '/gallery/:gallerySlug/:offerSlug', showOffer),
  defineRoute('GET', '/gallery/:gallerySlug/:offerSlug/preview.jpg', (request) =>
    serveOfferImage(request, IMAGE_SIZES.preview),
  ),
  defineRoute('GET', '/gallery/:gallerySlug/:offerSlug/thumbnail.jpg', (request) =>
    serveOfferImage(request, IMAGE_SIZES.thumbnail),
  ),
];
