import {
  formatOfferPort,
  formatOfferPrice,
  formatOfferTonnes,
} from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMembers';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';
import OfferBadges from './OfferBadges';
import PhotoCarousel from './PhotoCarousel';

type Props = { offer: MaterialOffer };

export default function OfferSummary({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  return (
    <>
      {offer.photos.length > 0 && <PhotoCarousel key={offer.photos.length} photos={offer.photos} />}
      <Column gap="sm">
        <OfferBadges offer={offer} />
        <AppText role="heading" variant="title">
          {offer.title}
        </AppText>
        <AppText variant="heading" color="primary" isNumeric>
          {formatOfferPrice(offer) ?? t('portal.offer.priceOnRequest')}
        </AppText>
        {offer.description !== '' && (
          <AppText color="muted" selectable>
            {offer.description}
          </AppText>
        )}
      </Column>
      <RowGroup>
        <DetailRow label={t('portal.offer.fields.tonnes')} value={formatOfferTonnes(offer)} />
        <DetailRow label={t('portal.offer.fields.port')} value={formatOfferPort(offer)} />
        <DetailRow
          label={t('portal.offer.seller')}
          value={[getMemberName(offer.ownerId), offer.contactPhone].filter(Boolean).join('\n')}
        />
      </RowGroup>
    </>
  );
}
