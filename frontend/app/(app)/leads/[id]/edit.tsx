import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import LeadForm from '../../../../components/leads/LeadForm';

export default function EditLeadScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="leads" title={t('crm.leads.edit')}>
      {(lead) => <LeadForm lead={lead} />}
    </RouteRecordScreen>
  );
}
