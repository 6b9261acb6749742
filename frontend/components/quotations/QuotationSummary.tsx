import { formatMoney, formatTonnes } from '@tonnebook/shared/format';
import { sumLineTonnes } from '@tonnebook/shared/pricing';
import type { Quotation, QuotationStatus } from '@tonnebook/shared/records/quotation';
import { formatDeliveryTerms } from '@tonnebook/shared/reference/incoterms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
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
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{quotation.buyerName}</AppText>
        </Column>
        <StatusBadge status={status} />
      </Row>
      <AppText variant="display" isNumeric>
        {formatMoney(quotation.total, quotation.currency)}
      </AppText>
      <AppText variant="caption" color={isExpiringSoon ? 'warning' : 'muted'}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {status !== 'Expired' && (
        <StepDots
          labels={[
            ...STEP_STATUSES.map((step) => t(`common.status.${step}`)),
            t('quotations.contractStep'),
          ]}
          currentIndex={quotation.contractId ? STEP_STATUSES.length : STEP_STATUSES.indexOf(status)}
        />
      )}
    </Card>
  );
}
