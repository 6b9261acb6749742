import { buildCallUrl, buildWhatsAppUrl } from '@tonnebook/shared/crm/phoneUrls';
import { getInitials } from '@tonnebook/shared/format';
import { html, type SafeHtml } from '@tonnebook/shared/html';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { renderLinkButton, type LinkButton } from '../layout/controls';
import type { Gallery } from './publicOffers';

interface Seller {
  name: string;
  email: string;
  phone: string;
}

/** Buyers reach an Admin once the offer's owner has left the company. */
export async function findSeller(
  { records }: Gallery,
  offer: MaterialOffer,
): Promise<Seller | undefined> {
  const owner = await records.findRecord('members', offer.ownerId);
  if (owner?.active) return { ...owner, phone: offer.contactPhone };
  const admins = await records.listRecords({
    collection: 'members',
    filters: [['role', '==', 'Admin']],
  });
  const admin = admins.find(({ active }) => active);
  return admin && { ...admin, phone: '' };
}

function listContactButtons({ email, phone }: Seller, title: string, url: string): LinkButton[] {
  const text = `Hello, I am interested in this offer: ${url}`;
  const emailUrl = `mailto:${email}?subject=${encodeURIComponent(title)}&body=${encodeURIComponent(text)}`;
  if (!phone) return [{ label: 'Email the seller', icon: 'mail', url: emailUrl }];
  return [
    { label: 'Ask on WhatsApp', icon: 'chat', url: buildWhatsAppUrl({ phone, text }) },
    { label: 'Call', icon: 'phone', url: buildCallUrl(phone), isSecondary: true },
    { label: 'Email', icon: 'mail', url: emailUrl, isSecondary: true },
  ];
}

export function renderSellerCard(gallery: Gallery, offer: MaterialOffer, seller: Seller): SafeHtml {
  const buttons = listContactButtons(seller, offer.title, `${gallery.url}/${offer.slug}`);
  return html`<section class="card stack" aria-label="Contact the seller">
    <div class="seller">
      <span class="avatar accent" aria-hidden="true">${getInitials(seller.name)}</span>
      <p><b dir="auto">${seller.name}</b><bdi class="muted small">${gallery.tenant.name}</bdi></p>
    </div>
    <div class="contact">${buttons.map(renderLinkButton)}</div>
  </section>`;
}
