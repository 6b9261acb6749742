import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { removeCacheEntries } from '../../services/storage';
import EmptyState from '../ui/EmptyState';
import StandaloneScreen from './StandaloneScreen';

/** Replaces a screen that failed to render. Retrying drops the cache, which may be the cause. */
export default function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{
          label: t('common.recovery.action'),
          onPress: () => removeCacheEntries(storage).finally(retry),
        }}
      />
    </StandaloneScreen>
  );
}
