import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoleGate from '../../../components/layout/RoleGate';
import TeamOverview from '../../../components/team/TeamOverview';

export default function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('team.users.title')} roles={ADMIN_ROLES}>
      <TeamOverview />
    </RoleGate>
  );
}
