import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import QuotationDetail from '../../../../components/quotations/QuotationDetail';

export default function QuotationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="quotations" title={t('quotations.quotation')}>
      {(quotation) => <QuotationDetail quotation={quotation} />}
    </RouteRecordScreen>
  );
}
