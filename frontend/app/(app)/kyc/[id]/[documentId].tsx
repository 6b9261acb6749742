import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import KycDocumentDetail from '../../../../components/kyc/KycDocumentDetail';
import RoleGate from '../../../../components/layout/RoleGate';

export default function KycDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  return (
    <RoleGate title={t('portal.kyc.document.title')} roles={MANAGER_ROLES}>
      <KycDocumentDetail customerId={id} documentId={documentId} />
    </RoleGate>
  );
}
