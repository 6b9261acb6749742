import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { getEmailDraftKey } from '../../hooks/useEmails';
import { useOfferLink, useOfferWrites } from '../../hooks/useOffers';
import { useSheetState } from '../../hooks/useSheetState';
import { requestConfirmation } from '../../services/confirmation';
import { buildOfferMessage } from '../../services/offerMessage';
import EmailComposerSheet from '../email/EmailComposerSheet';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import PublicLinkSheet from '../sharing/PublicLinkSheet';
import Button from '../ui/Button';
import Row from '../ui/Row';
import InterestedLeads from './InterestedLeads';
import OfferMenu from './OfferMenu';
import OfferSummary from './OfferSummary';
import VisibilitySwitch from './VisibilitySwitch';

type Props = { offer: MaterialOffer };

function openQuotationForm(
  { grade, tonnes, price, currency }: MaterialOffer,
  leadId?: string,
): void {
  router.push({
    pathname: '/quotations/new',
    params: { leadId, grade, tonnes, currency, unitPrice: price ?? undefined },
  });
}

export default function OfferDetail({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildUpdateWrite } = useOfferWrites();
  const link = useOfferLink(offer);
  const message = buildOfferMessage(offer, offer.isPublic ? link.data?.url : undefined);
  const related = { collection: 'offers', id: offer.id } as const;
  const shareSheet = useSheetState();
  const emailSheet = useSheetState(getEmailDraftKey(related));

  const saveVisibility = (isPublic: boolean): Promise<unknown> =>
    submitWrite(
      buildUpdateWrite(offer, { isPublic }, offer.version),
      t(isPublic ? 'portal.offer.published' : 'portal.offer.unpublished'),
    );
  const visibilityAction = useAction(saveVisibility);

  const shareAction = useAction(async () => {
    if (!offer.isPublic) {
      await requestConfirmation({
        title: t('portal.offer.publish.title'),
        message: t('portal.offer.publish.message'),
        confirmLabel: t('portal.offer.publish.action'),
      });
      await saveVisibility(true);
    }
    shareSheet.open();
  });

  return (
    <StackScreen
      title={t('portal.offer.title')}
      headerActions={<OfferMenu offer={offer} />}
      footer={
        <Row>
          <Button
            label={t('portal.offer.quote')}
            variant="secondary"
            onPress={() => openQuotationForm(offer)}
          />
          <Button
            label={t('portal.offer.share')}
            icon="share-outline"
            isFlexible
            isLoading={shareAction.isRunning}
            onPress={shareAction.run}
          />
        </Row>
      }
    >
      <RelatedWrites recordId={offer.id} />
      <OfferSummary offer={offer} />
      <VisibilitySwitch
        isPublic={offer.isPublic}
        isDisabled={visibilityAction.isRunning}
        onChange={visibilityAction.run}
      />
      <InterestedLeads
        grade={offer.grade}
        message={message}
        onQuote={(leadId) => openQuotationForm(offer, leadId)}
      />
      {shareSheet.isOpen && (
        <PublicLinkSheet
          title={t('portal.offer.share')}
          subject={offer.title}
          link={link}
          buildMessage={(url) => buildOfferMessage(offer, url)}
          onEmail={emailSheet.open}
          onClose={shareSheet.close}
        />
      )}
      {emailSheet.isOpen && (
        <EmailComposerSheet
          related={related}
          defaults={{ to: '', subject: offer.title, body: message }}
          onClose={emailSheet.close}
        />
      )}
    </StackScreen>
  );
}
