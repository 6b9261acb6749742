import { getBuyerLink, isIssued } from '@tonnebook/shared/quotations';
import type { Quotation, QuotationStatus } from '@tonnebook/shared/records/quotation';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuotationActions } from '../../hooks/useQuotationActions';
import { openRecord } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import LineList from '../trade/LineList';
import type { SheetAction } from '../ui/ActionSheet';
import Avatar from '../ui/Avatar';
import Button, { type LabelledAction } from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import QuotationSummary from './QuotationSummary';
import QuotationTermsSection from './QuotationTermsSection';
import { useQuotationValidity } from './useQuotationValidity';

type Props = { quotation: Quotation };

export default function QuotationDetail({ quotation }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, number, contractId, buyerName, buyerContact } = quotation;
  const { status } = useQuotationValidity(quotation);
  const { markSent, accept, deleteDraft } = useQuotationActions(quotation);
  const isDraft = status === 'Draft';
  const openPdf = (): void => router.push(`/quotations/${id}/pdf`);
  const openDuplicateForm = (): void => router.push(`/quotations/new?duplicateId=${id}`);

  const nextSteps: Record<QuotationStatus, LabelledAction> = {
    Draft: { label: t('quotations.previewAndSend'), onPress: openPdf },
    Sent: { label: t('quotations.accept.action'), onPress: accept.run },
    Accepted: {
      label: t(contractId ? 'quotations.openContract' : 'quotations.createContract'),
      onPress: () =>
        router.push(contractId ? `/contracts/${contractId}` : `/contracts/new?quotationId=${id}`),
    },
    Expired: { label: t('quotations.quoteAgain'), onPress: openDuplicateForm },
  };
  const menuActions: (SheetAction | false)[] = [
    isDraft && {
      label: t('quotations.editQuotation'),
      icon: 'create-outline',
      onPress: () => router.push(`/quotations/${id}/edit`),
    },
    isDraft && {
      label: t('quotations.markSent.action'),
      icon: 'paper-plane-outline',
      onPress: markSent.run,
    },
    isDraft && {
      label: t('quotations.accept.action'),
      icon: 'checkmark-circle-outline',
      onPress: accept.run,
    },
    {
      label: t('quotations.duplicate'),
      description: t('quotations.duplicateHint'),
      icon: 'copy-outline',
      onPress: openDuplicateForm,
    },
    !isIssued(quotation) && {
      label: t('quotations.delete.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteDraft.run,
    },
  ];

  return (
    <StackScreen
      title={number}
      headerActions={
        <>
          <IconButton icon="share-outline" label={t('quotations.viewPdf')} onPress={openPdf} />
          <OverflowMenu title={number} actions={menuActions} />
        </>
      }
      footer={
        <Button
          {...nextSteps[status]}
          isLoading={markSent.isRunning || accept.isRunning || deleteDraft.isRunning}
        />
      }
    >
      <RelatedWrites recordId={id} />
      <QuotationSummary quotation={quotation} />
      <SectionTitle title={t('quotations.lines')} />
      <LineList lines={quotation.lines} currency={quotation.currency} />
      <QuotationTermsSection quotation={quotation} />
      <SectionTitle title={t('quotations.fields.buyer')} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={buyerName} />}
          title={buyerName}
          subtitle={[buyerContact.contactName, formatCountry(buyerContact.country)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => openRecord(getBuyerLink(quotation))}
        />
      </RowGroup>
    </StackScreen>
  );
}
