import { formatMoney } from '@tonnebook/shared/format';
import { getQuotationStatus } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/useClock';
import { useQuotationActions } from '../../hooks/useQuotationActions';
import { useQuotationRepricing } from '../../hooks/useQuotationRepricing';
import { buildSellerParty } from '../../services/pdf/parties';
import { buildQuotationPdf } from '../../services/pdf/quotationPdf';
import PdfPreviewScreen from '../files/PdfPreviewScreen';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import OldPriceNotice from '../trade/OldPriceNotice';
import PricingErrorNotice from '../trade/PricingErrorNotice';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import Skeleton from '../ui/Skeleton';

type Props = { quotation: Quotation };

export default function QuotationPdfScreen({ quotation }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenant, member } = useSession();
  const today = useToday();
  const { id, number, traderId, currency, total, lines, issueDate, validUntil, buyerContact } =
    quotation;
  const storedTrader = useRecord('members', traderId).data;
  const { markSent } = useQuotationActions(quotation);
  const { isSettled, previousTotal, error, retry } = useQuotationRepricing(quotation);

  if (error) {
    return (
      <StackScreen title={number} footer={<Button label={t('common.retry')} onPress={retry} />}>
        <SectionTitle title={t('quotations.preview.blocked')} />
        <PricingErrorNotice error={error} />
      </StackScreen>
    );
  }
  if (!isSettled) {
    return (
      <StackScreen title={number}>
        <Skeleton shape="detail" />
      </StackScreen>
    );
  }

  const isDraft = getQuotationStatus(quotation, today) === 'Draft';
  const seller = buildSellerParty(tenant, traderId === member.id ? member : storedTrader);
  const draftNotices = (
    <>
      {previousTotal === undefined && lines.some((line) => line.lme) && (
        <Notice message={t('quotations.preview.notRepriced', { issueDate })} />
      )}
      {previousTotal !== undefined && previousTotal !== total && (
        <Notice
          tone="info"
          icon="refresh-outline"
          message={t('quotations.preview.repriced', {
            previousTotal: formatMoney(previousTotal, currency),
          })}
        />
      )}
      <OldPriceNotice lines={lines} />
      <Notice
        tone="neutral"
        icon="create-outline"
        message={t('quotations.preview.draft')}
        action={{ label: t('quotations.markSent.action'), onPress: markSent.run }}
      />
    </>
  );
  return (
    <PdfPreviewScreen
      document={buildQuotationPdf(quotation, seller, today)}
      email={{
        related: { collection: 'quotations', id },
        to: buyerContact.email,
        subject: t('quotations.email.subject', { number, companyName: tenant.name }),
        body: t('quotations.email.body', {
          number,
          validUntil,
          total: formatMoney(total, currency),
          recipientName: buyerContact.contactName || quotation.buyerName,
          senderName: member.name,
        }),
      }}
      notices={
        <>
          <RelatedWrites recordId={id} />
          {isDraft && draftNotices}
        </>
      }
      onShared={() => isDraft && markSent.run()}
      onEmailed={() => isDraft && markSent.run({ isConfirmed: true })}
    />
  );
}
