import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AuditLog from '../../../components/audit/AuditLog';
import RoleGate from '../../../components/layout/RoleGate';

export default function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('team.audit.title')} roles={MANAGER_ROLES}>
      <AuditLog />
    </RoleGate>
  );
}
