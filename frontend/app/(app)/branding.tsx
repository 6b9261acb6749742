import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BrandingForm from '../../components/branding/BrandingForm';
import RoleGate from '../../components/layout/RoleGate';

export default function BrandingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('company.title')} roles={ADMIN_ROLES}>
      <BrandingForm />
    </RoleGate>
  );
}
