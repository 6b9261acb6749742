import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import EmailLogDetail from '../../../components/email/EmailLogDetail';

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="emailLogs" title={t('messaging.log.detailTitle')}>
      {(email) => <EmailLogDetail email={email} />}
    </RouteRecordScreen>
  );
}
