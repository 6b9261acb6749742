import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import { html, type SafeHtml } from '@tonnebook/shared/html';
import {
  formatOfferPort,
  formatOfferPrice,
  formatOfferTonnes,
} from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { getPublicMediaUrl } from '../../services/media/mediaUrls';
import { renderIcon } from '../layout/icons';
import { renderMessagePage } from '../layout/messagePage';
import { renderPage } from '../layout/page';
import type { PageRequest, PageResponse } from '../route';
import { listOfferPhotos } from './galleryImages';
import { OFFER_STYLES } from './galleryStyles';
import { renderPreviewTags } from './previewTags';
import { findPublicOffer, getGallery, type Gallery } from './publicOffers';
import { findSeller, renderSellerCard } from './sellerContact';

/** The strip scrolls by swiping, and each small photo links to its slide. */
function renderPhotos(photoUrls: string[]): SafeHtml {
  const slides = photoUrls.map((photoUrl, index) => {
    const label = `Photo ${index + 1} of ${photoUrls.length}`;
    const image = html`<img src="${photoUrl}" alt="${label}" />`;
    return html`<a id="photo-${index + 1}" href="${photoUrl}">${image}</a>`;
  });
  const slideLinks = photoUrls.map((photoUrl, index) => {
    const image = html`<img src="${photoUrl}" alt="Show photo ${index + 1}" />`;
    return html`<a href="#photo-${index + 1}">${image}</a>`;
  });
  return html`<div class="slides">${slides}</div>
    ${slides.length > 1 && html`<nav class="thumbnails" aria-label="Photos">${slideLinks}</nav>`}`;
}

function renderTerms({ tenant }: Gallery, offer: MaterialOffer): SafeHtml {
  const terms = {
    Grade: offer.grade,
    Quantity: formatOfferTonnes(offer),
    Port: offer.port,
    Incoterm: offer.incoterm,
    Updated: formatDate(getBusinessDate(offer.updatedAt, tenant.timeZone)),
  };
  const rows = Object.entries(terms).map(
    ([label, value]) =>
      value &&
      html`<div class="spread">
        <dt class="muted">${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`,
  );
  return html`<dl class="card">${rows}</dl>`;
}

function renderDescription(description: string): SafeHtml {
  return html`<section class="card stack tight">
    <h2>About this material</h2>
    <p class="multiline" dir="auto">${description}</p>
  </section>`;
}

function renderUnavailableOffer({ tenant, url }: Gallery): PageResponse {
  return renderMessagePage({
    tenant,
    status: 404,
    tone: 'accent',
    icon: 'ingots',
    title: 'This offer is not available',
    message: `It may have been sold or withdrawn. See what else ${tenant.name} has for sale.`,
    action: { label: 'See all materials', url },
  });
}

export async function showOffer({
  params,
}: PageRequest<'gallerySlug' | 'offerSlug'>): Promise<PageResponse> {
  const gallery = await getGallery(params.gallerySlug);
  const offer = await findPublicOffer(gallery, params.offerSlug);
  if (!offer) return renderUnavailableOffer(gallery);

  const { tenant } = gallery;
  const url = `${gallery.url}/${offer.slug}`;
  const [photos, seller] = await Promise.all([listOfferPhotos(offer), findSeller(gallery, offer)]);
  const photoUrls = photos.map((photo) => getPublicMediaUrl(photo.url));
  const illustration = html`<img class="illustration" src="${url}/thumbnail.jpg" alt="" />`;
  const price = formatOfferPrice(offer) ?? 'Price on request';
  const summary = `${formatOfferTonnes(offer)} · ${formatOfferPort(offer)}`;
  const content = html`<a class="back" href="${gallery.url}">${renderIcon('back')}All materials</a>
    <div class="columns">
      <div class="photos stack tight">
        ${photos.length > 0 ? renderPhotos(photoUrls) : illustration}
      </div>
      <div class="stack">
        <div class="stack tight">
          <p><span class="tag accent">${offer.grade}</span></p>
          <h1 dir="auto">${offer.title}</h1>
          <p class="muted">${summary}</p>
          <p class="price">${price}</p>
        </div>
        ${seller && renderSellerCard(gallery, offer, seller)}
        ${offer.description && renderDescription(offer.description)} ${renderTerms(gallery, offer)}
      </div>
    </div>`;

  return renderPage({
    tenant,
    title: offer.title,
    content,
    homeUrl: gallery.url,
    isWide: true,
    styles: OFFER_STYLES,
    previewTags: renderPreviewTags(tenant, {
      title: offer.title,
      description: `${offer.grade} · ${summary} · ${price}`,
      url,
    }),
  });
}
