import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import OfferForm from '../../../../components/offers/OfferForm';

export default function EditOfferScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="offers" title={t('portal.offer.edit')}>
      {(offer) => <OfferForm offer={offer} />}
    </RouteRecordScreen>
  );
}
