import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import ReceivableDetail from '../../../../components/receivables/ReceivableDetail';

export default function ReceivableScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="receivables" title={t('billing.invoice')}>
      {(receivable) => <ReceivableDetail receivable={receivable} />}
    </RouteRecordScreen>
  );
}
