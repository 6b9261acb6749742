import type { ReactElement } from 'react';
import OfferForm from '../../../components/offers/OfferForm';

export default function NewOfferScreen(): ReactElement {
  return <OfferForm />;
}
