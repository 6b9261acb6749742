import { html, type SafeHtml } from '@tonnebook/shared/html';
import {
  formatOfferPort,
  formatOfferPrice,
  formatOfferTonnes,
  offerInputSchema,
} from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { renderLinkButton } from '../layout/controls';
import { renderIcon } from '../layout/icons';
import { renderMessageCard } from '../layout/messagePage';
import { renderPage } from '../layout/page';
import type { PageRequest, PageResponse } from '../route';
import { GALLERY_STYLES } from './galleryStyles';
import { renderPreviewTags } from './previewTags';
import {
  getGallery,
  listPublicGrades,
  listPublicOffers,
  type Gallery,
  type OfferFilters,
} from './publicOffers';

function parseFilters(query: URLSearchParams): OfferFilters {
  const before = query.get('before') ?? '';
  return {
    grade: offerInputSchema.shape.grade.safeParse(query.get('grade')).data,
    before: /^\d{13}$/.test(before) ? Number(before) : undefined,
  };
}

function buildQueryString({ grade, before }: OfferFilters): string {
  const query = new URLSearchParams();
  if (grade) query.set('grade', grade);
  if (before) query.set('before', String(before));
  return `?${query}`;
}

/** The selected grade comes first, where it is visible without scrolling. */
function renderGradeFilter(grades: string[], selectedGrade: string | undefined): SafeHtml {
  const links = [...new Set([undefined, selectedGrade, ...grades])].map((grade) => {
    const currentAttribute = grade === selectedGrade && html`aria-current="page"`;
    return html`<a href="${buildQueryString({ grade })}" ${currentAttribute}>${grade ?? 'All'}</a>`;
  });
  return html`<nav class="pills" aria-label="Filter by grade">${links}</nav>`;
}

function renderOfferCard(gallery: Gallery, offer: MaterialOffer): SafeHtml {
  const url = `${gallery.url}/${offer.slug}`;
  return html`<a class="card offer" href="${url}">
    <img src="${url}/thumbnail.jpg" alt="" loading="lazy" />
    <div class="stack tight">
      <p class="spread">
        <span class="tag accent">${offer.grade}</span><b>${formatOfferTonnes(offer)}</b>
      </p>
      <h2 dir="auto">${offer.title}</h2>
      <p class="port muted">${renderIcon('pin')}${formatOfferPort(offer)}</p>
      <p class="price">${formatOfferPrice(offer) ?? 'Price on request'}</p>
    </div>
  </a>`;
}

function renderEmptyState({ tenant, url }: Gallery, { grade }: OfferFilters): SafeHtml {
  return renderMessageCard(
    {
      tone: 'accent',
      icon: 'ingots',
      title: grade ? 'No offers of this grade right now' : 'No offers right now',
      message: `${tenant.name} lists its material here as it becomes available.`,
      action: grade ? { label: 'See all materials', url } : undefined,
    },
    'h2',
  );
}

export async function showGallery({
  params,
  query,
}: PageRequest<'gallerySlug'>): Promise<PageResponse> {
  const gallery = await getGallery(params.gallerySlug);
  const { tenant, url } = gallery;
  const filters = parseFilters(query);
  const [{ offers, nextFilters }, grades] = await Promise.all([
    listPublicOffers(gallery, filters),
    listPublicGrades(gallery),
  ]);
  const cards = offers.map((offer) => renderOfferCard(gallery, offer));
  const nextPageButton =
    nextFilters &&
    renderLinkButton({
      label: 'More offers',
      url: buildQueryString(nextFilters),
      isSecondary: true,
    });
  const listing = html`${grades.length > 1 && renderGradeFilter(grades, filters.grade)}
    <div class="offers">${cards}</div>`;
  const content = html`<div class="stack tight">
      <h1>Materials for sale</h1>
      <p class="muted">Open an offer for its photos and terms, and to contact the seller.</p>
    </div>
    ${cards.length > 0 ? listing : renderEmptyState(gallery, filters)} ${nextPageButton}`;

  return renderPage({
    tenant,
    title: 'Materials for sale',
    content,
    homeUrl: url,
    isWide: true,
    styles: GALLERY_STYLES,
    previewTags: renderPreviewTags(tenant, {
      title: `Materials for sale from ${tenant.name}`,
      description: ['Current scrap metal offers', ...grades.slice(0, 5)].join(' · '),
      url,
    }),
  });
}
