import { formatMoney, formatTonnes } from '@tonnebook/shared/format';
import { sumLineTonnes } from '@tonnebook/shared/pricing';
import type { Quotation, QuotationStatus } from '@tonnebook/shared/records/quotation';
import { formatDeliveryTerms } from '@tonnebook/shared/reference/incoterms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DealSummaryCard from '../deals/DealSummaryCard';
import StatusBadge from '../ui/StatusBadge';
import StepDots from '../ui/StepDots';
import { useQuotationValidity } from './useQuotationValidity';

const STEP_STATUSES: QuotationStatus[] = ['Draft', 'Sent', 'Accepted'];

type Props = { quotation: Quotation };

export default function QuotationSummary({ quotation }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, validityText, isExpiringSoon } = useQuotationValidity(quotation);
  const details = [
    formatTonnes(sumLineTonnes(quotation.lines)),
    formatDeliveryTerms(quotation.incoterm, quotation.port),
    validityText,
  ];
  return (
    <DealSummaryCard
      title={quotation.buyerName}
      badge={<StatusBadge status={status} />}
      amount={formatMoney(quotation.total, quotation.currency)}
      caption={details.filter(Boolean).join(' · ')}
      captionColor={isExpiringSoon ? 'warning' : 'muted'}
    >
      {status !== 'Expired' && (
        <StepDots
          labels={[
            ...STEP_STATUSES.map((step) => t(`common.status.${step}`)),
            t('quotations.contractStep'),
          ]}
          currentIndex={quotation.contractId ? STEP_STATUSES.length : STEP_STATUSES.indexOf(status)}
        />
      )}
    </DealSummaryCard>
  );
}
