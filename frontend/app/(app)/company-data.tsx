import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoleGate from '../../components/layout/RoleGate';
import StackScreen from '../../components/layout/StackScreen';
import CompanyDeletionCard from '../../components/team/CompanyDeletionCard';
import CompanyExportCard from '../../components/team/CompanyExportCard';

export default function CompanyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('team.companyData.title');
  return (
    <RoleGate title={title} roles={ADMIN_ROLES}>
      <StackScreen title={title}>
        <CompanyExportCard />
        <CompanyDeletionCard />
      </StackScreen>
    </RoleGate>
  );
}
