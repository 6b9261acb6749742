import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import QueuedWriteCard from '../../components/offline/QueuedWriteCard';
import AppText from '../../components/ui/AppText';
import EmptyState from '../../components/ui/EmptyState';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';

export default function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const writes = useUnsentWrites();
  return (
    <StackScreen title={t('navigation.menu.unsentChanges.title')}>
      {writes.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {t('offline.explanation')}
        </AppText>
      )}
      {writes.map((write) => (
        <QueuedWriteCard key={write.operationId} write={write} canDiscardWaiting />
      ))}
    </StackScreen>
  );
}
