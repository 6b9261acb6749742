import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PolicyMemberList from '../../../components/commission/PolicyMemberList';
import RoleGate from '../../../components/layout/RoleGate';

export default function CommissionPoliciesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('reports.policies.title')} roles={ADMIN_ROLES}>
      <PolicyMemberList />
    </RoleGate>
  );
}
