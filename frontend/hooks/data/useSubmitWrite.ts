import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { showToast } from '../../services/toast';
import {
  submitWrite,
  type DraftTransfer,
  type WriteOutcome,
} from '../../services/writeQueue/submitWrite';
import type { WriteRequest } from '../../services/writeQueue/writeRequests';

const CONFIRMATION_TIMEOUT_MS = 15_000;

/**
 * Sends a write through the queue. With `successMessage`, it then shows that as a toast, or says
 * that the write is waiting. It throws if the server rejects the write or storage is full.
 */
export function useSubmitWrite(): (
  request: WriteRequest,
  successMessage?: string,
  draftTransfer?: DraftTransfer,
) => Promise<WriteOutcome> {
  const { t } = useTranslation();
  const { writeQueue, connectionStore } = useSession().workspace;
  return useCallback(
    async (request, successMessage, draftTransfer) => {
      const timeoutMs = connectionStore.getState().isOnline ? CONFIRMATION_TIMEOUT_MS : 0;
      const outcome = await submitWrite(writeQueue, request, {
        newOperationId: randomUUID(),
        timeoutMs,
        draftTransfer,
      });
      if (successMessage) showToast(outcome.isQueued ? t('offline.savedOnDevice') : successMessage);
      return outcome;
    },
    [writeQueue, connectionStore, t],
  );
}
