import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import InvoicePdf from '../../../../components/receivables/InvoicePdf';

export default function InvoicePdfScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="receivables" title={t('billing.invoice')}>
      {(receivable) => <InvoicePdf receivable={receivable} />}
    </RouteRecordScreen>
  );
}
