import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import OfferDetail from '../../../../components/offers/OfferDetail';

export default function OfferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="offers" title={t('portal.offer.title')}>
      {(offer) => <OfferDetail offer={offer} />}
    </RouteRecordScreen>
  );
}
