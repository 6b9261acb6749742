import { formatDateTime } from '@tonnebook/shared/format';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import Notice from '../ui/Notice';

const UNSENT_CHANGES_PATH = '/unsent-changes';

export default function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, lastOnlineAt } = useStore(useSession().workspace.connectionStore);
  const writes = useUnsentWrites();
  const pathname = usePathname();
  if (isOnline && writes.length === 0) return null;

  const rejectedCount = writes.filter((write) => write.rejection).length;
  const waitingCount = writes.length - rejectedCount;
  const messageParts = [
    !isOnline && t('offline.banner.offline'),
    !isOnline &&
      lastOnlineAt &&
      t('offline.banner.dataAge', { time: formatDateTime(lastOnlineAt) }),
    rejectedCount > 0 && t('offline.banner.rejected', { count: rejectedCount }),
    waitingCount > 0 && t('offline.banner.waiting', { count: waitingCount }),
  ];
  const canViewWrites = writes.length > 0 && pathname !== UNSENT_CHANGES_PATH;
  return (
    <Notice
      tone={rejectedCount > 0 ? 'danger' : 'warning'}
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      message={messageParts.filter(Boolean).join(' · ')}
      action={
        canViewWrites
          ? { label: t('offline.banner.view'), onPress: () => router.push(UNSENT_CHANGES_PATH) }
          : undefined
      }
    />
  );
}
