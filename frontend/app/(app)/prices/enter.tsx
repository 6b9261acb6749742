import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoleGate from '../../../components/layout/RoleGate';
import PriceEntryForm from '../../../components/prices/PriceEntryForm';

export default function EnterPricesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('prices.enter')} roles={ADMIN_ROLES}>
      <PriceEntryForm />
    </RoleGate>
  );
}
