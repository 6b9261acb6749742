import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AuditEntryDetail from '../../../components/audit/AuditEntryDetail';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import RoleGate from '../../../components/layout/RoleGate';

export default function AuditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('team.audit.entryTitle');
  return (
    <RoleGate title={title} roles={MANAGER_ROLES}>
      <RouteRecordScreen collection="auditEntries" title={title}>
        {(entry) => <AuditEntryDetail entry={entry} />}
      </RouteRecordScreen>
    </RoleGate>
  );
}
