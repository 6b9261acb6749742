import { formatDate } from '@tonnebook/shared/format';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecord';
import { formatPaymentTerms } from '../../services/paymentTerms';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';

type Props = { quotation: Quotation };

export default function QuotationTermsSection({ quotation }: Props): ReactElement {
  const { t } = useTranslation();
  const trader = useRecord('members', quotation.traderId).data;

  return (
    <>
      <SectionTitle title={t('quotations.terms')} />
      <RowGroup>
        <DetailRow label={t('common.date')} value={formatDate(quotation.issueDate)} />
        <DetailRow
          label={t('quotations.fields.validUntil')}
          value={formatDate(quotation.validUntil)}
        />
        <DetailRow label={t('quotations.fields.payment')} value={formatPaymentTerms(quotation)} />
        {trader && <DetailRow label={t('quotations.fields.trader')} value={trader.name} />}
      </RowGroup>
      {quotation.notes !== '' && (
        <Card>
          <AppText variant="label" color="muted">
            {t('quotations.fields.notes')}
          </AppText>
          <AppText selectable>{quotation.notes}</AppText>
        </Card>
      )}
    </>
  );
}
