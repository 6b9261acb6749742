import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { requestConfirmation } from '../services/confirmation';
import { showToast } from '../services/toast';
import type { QueuedWrite } from '../services/writeQueue/writeRequests';
import { useAction } from './useAction';

type QueuedWriteActions = Record<'editWrite' | 'retryWrite' | 'discardWrite', () => Promise<void>>;

export function useQueuedWriteActions({
  operationId,
  label,
  form,
}: QueuedWrite): QueuedWriteActions {
  const { t } = useTranslation();
  const { writeQueue, drafts } = useSession().workspace;

  // The rejected write stays in the queue until its form is submitted again.
  const editAction = useAction(async () => {
    if (!form) return;
    await drafts.saveDraft(form.draftKey, { ...form.draft, replacedOperationId: operationId });
    router.push({ pathname: form.pathname, params: { ...form.params, editDraft: form.draftKey } });
  });

  const retryAction = useAction(() => writeQueue.retryWrite(operationId));

  const discardAction = useAction(async () => {
    await requestConfirmation({
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage', { label }),
      confirmLabel: t('offline.discardConfirm'),
      isDestructive: true,
    });
    const isDiscarded = await writeQueue.discardWrite(operationId);
    showToast(t(isDiscarded ? 'offline.discarded' : 'offline.alreadySending'), {
      isError: !isDiscarded,
    });
  });

  return {
    editWrite: editAction.run,
    retryWrite: retryAction.run,
    discardWrite: discardAction.run,
  };
}
