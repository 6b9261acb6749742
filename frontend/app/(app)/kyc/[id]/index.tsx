import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import KycReview from '../../../../components/kyc/KycReview';
import RoleGate from '../../../../components/layout/RoleGate';

export default function KycReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('portal.kyc.review.title');
  return (
    <RoleGate title={title} roles={MANAGER_ROLES}>
      <RouteRecordScreen collection="customers" title={title}>
        {(customer) => <KycReview customer={customer} />}
      </RouteRecordScreen>
    </RoleGate>
  );
}
