import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PolicyHistory from '../../../components/commission/PolicyHistory';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import RoleGate from '../../../components/layout/RoleGate';

/** The `[id]` segment is the id of the member whose policies are listed. */
export default function PolicyHistoryRoute(): ReactElement {
  const title = useTranslation().t('reports.policies.title');
  return (
    <RoleGate title={title} roles={ADMIN_ROLES}>
      <RouteRecordScreen collection="members" title={title}>
        {(member) => <PolicyHistory member={member} />}
      </RouteRecordScreen>
    </RoleGate>
  );
}
