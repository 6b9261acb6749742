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

  /** An abandoned edit would otherwise reopen with the id of a record that is saved or discarded. */
  async function removeEditDraft(): Promise<void> {
    if (form && drafts.getDraft(form.draftKey)?.replacedOperationId === operationId)
      await drafts.removeDraft(form.draftKey);
  }

  // The rejected write stays in the queue until its form is submitted again.
  const editAction = useAction(async () => {
    if (!form) return;
    const currentDraft = drafts.getDraft(form.draftKey);
    if (currentDraft && currentDraft.newRecordId !== form.draft.newRecordId) {
      await requestConfirmation({
        title: t('offline.replaceDraft.title'),
        message: t('offline.replaceDraft.message'),
        confirmLabel: t('offline.replaceDraft.confirm'),
        isDestructive: true,
      });
    }
    await drafts.saveDraft(form.draftKey, { ...form.draft, replacedOperationId: operationId });
    router.push({ pathname: form.pathname, params: { ...form.params, editDraft: form.draftKey } });
  });

  const retryAction = useAction(async () => {
    await writeQueue.retryWrite(operationId);
    await removeEditDraft();
  });

  const discardAction = useAction(async () => {
    await requestConfirmation({
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage', { label }),
      confirmLabel: t('offline.discardConfirm'),
      isDestructive: true,
    });
    const isDiscarded = await writeQueue.discardWrite(operationId);
    if (isDiscarded) await removeEditDraft();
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
