import { isAdmin } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import EmptyState from '../ui/EmptyState';

export default function NoPricesState(): ReactElement {
  const { t } = useTranslation();
  const canEnterPrices = isAdmin(useSession().member);
  const action = { label: t('prices.empty.action'), onPress: () => router.push('/prices/enter') };
  return (
    <EmptyState
      icon="trending-up-outline"
      title={t('prices.empty.title')}
      message={t(canEnterPrices ? 'prices.empty.adminMessage' : 'prices.empty.memberMessage')}
      action={canEnterPrices ? action : undefined}
    />
  );
}
