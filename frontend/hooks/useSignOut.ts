import { useTranslation } from 'react-i18next';
import { useSession, useSessionController } from '../contexts/SessionContext';
import { requestConfirmation } from '../services/confirmation';
import { useAction, type Action } from './useAction';

/** Asks first if signing out would delete unsent writes. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const controller = useSessionController();
  const { writeQueue } = useSession().workspace;
  return useAction(async () => {
    const count = writeQueue.store.getState().writes.length;
    if (count > 0) {
      await requestConfirmation({
        title: t('offline.signOut.title'),
        message: t('offline.signOut.message', { count }),
        confirmLabel: t('offline.signOut.confirm'),
        isDestructive: true,
      });
    }
    await controller.signOut();
  });
}
