import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import RoleGate from '../../../components/layout/RoleGate';
import MemberDetail from '../../../components/team/MemberDetail';

export default function UserScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('team.member.title');
  return (
    <RoleGate title={title} roles={ADMIN_ROLES}>
      <RouteRecordScreen collection="members" title={title}>
        {(member) => <MemberDetail member={member} />}
      </RouteRecordScreen>
    </RoleGate>
  );
}
