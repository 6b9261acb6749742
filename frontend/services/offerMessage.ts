import {
  formatOfferPort,
  formatOfferPrice,
  formatOfferTonnes,
} from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { i18n } from './i18n';

/** The ready message for a buyer. `url` is absent while the offer has no public page. */
export function buildOfferMessage(offer: MaterialOffer, url: string | undefined): string {
  const price = formatOfferPrice(offer);
  return [
    offer.title,
    i18n.t('portal.offer.message.grade', { grade: offer.grade }),
    i18n.t('portal.offer.message.quantity', { tonnes: formatOfferTonnes(offer) }),
    i18n.t('portal.offer.message.port', { port: formatOfferPort(offer) }),
    price && i18n.t('portal.offer.message.price', { price }),
    url,
  ]
    .filter(Boolean)
    .join('\n');
}
