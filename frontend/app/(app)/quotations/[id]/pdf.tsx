import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import QuotationPdfScreen from '../../../../components/quotations/QuotationPdfScreen';

export default function QuotationPreviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="quotations" title={t('quotations.quotation')}>
      {(quotation) => <QuotationPdfScreen quotation={quotation} />}
    </RouteRecordScreen>
  );
}
