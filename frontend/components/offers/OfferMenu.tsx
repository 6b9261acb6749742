import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useOfferWrites } from '../../hooks/useOffers';
import { requestConfirmation } from '../../services/confirmation';
import { goBack } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';

type Props = { offer: MaterialOffer };

export default function OfferMenu({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildDeleteWrite } = useOfferWrites();

  const deleteAction = useAction(async () => {
    await requestConfirmation({
      title: t('portal.offer.delete.title', { title: offer.title }),
      message: t('portal.offer.delete.message'),
      confirmLabel: t('portal.offer.delete.action'),
      isDestructive: true,
    });
    await submitWrite(buildDeleteWrite(offer), t('portal.offer.delete.done'));
    goBack();
  });

  return (
    <OverflowMenu
      title={offer.title}
      actions={[
        {
          label: t('portal.offer.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/offers/${offer.id}/edit`),
        },
        {
          label: t('portal.offer.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteAction.run,
        },
      ]}
    />
  );
}
