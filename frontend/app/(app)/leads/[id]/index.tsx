import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import LeadDetail from '../../../../components/leads/LeadDetail';

export default function LeadScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="leads" title={t('crm.recordType.Lead')}>
      {(lead) => <LeadDetail lead={lead} />}
    </RouteRecordScreen>
  );
}
