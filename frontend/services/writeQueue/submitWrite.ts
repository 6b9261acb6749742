import { AppError } from '@tonnebook/shared/errors';
import type { WriteQueue } from './WriteQueue';
import type { QueuedWrite, WriteRequest } from './writeRequests';

export interface WriteOutcome {
  /** True when the write is stored on the device and the server has not confirmed it yet. */
  isQueued: boolean;
}

/** Moves a form's input between its draft and the queue, so that one of them always holds it. */
export interface DraftTransfer {
  /** Called once the write is in device storage. */
  removeDraft(): Promise<void>;
  /** Called on rejection. Returns false if the form has closed, which keeps the write queued. */
  restoreDraft(): Promise<boolean>;
}

interface SubmitOptions {
  newOperationId: string;
  timeoutMs: number;
  draftTransfer?: DraftTransfer;
}

/** Resolves when the write is sent (with `undefined`), rejected, or `timeoutMs` has passed. */
function waitForSettlement(
  queue: WriteQueue,
  operationId: string,
  timeoutMs: number,
): Promise<QueuedWrite | undefined> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      unsubscribe();
      clearTimeout(timer);
      resolve(queue.findWrite(operationId));
    };
    const finishIfSettled = (): void => {
      if (queue.findWrite(operationId)?.rejection !== null) finishWaiting();
    };
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = queue.store.subscribe(finishIfSettled);
    finishIfSettled();
  });
}

/**
 * Queues `request` and waits up to `timeoutMs` for the server. A rejection within that time is
 * thrown, and its entry is dropped unless that entry is the only copy of a form's input.
 */
export async function submitWrite(
  queue: WriteQueue,
  request: WriteRequest,
  options: SubmitOptions,
): Promise<WriteOutcome> {
  // Reusing the id of the edited write replaces its stored entry in one step.
  const editedWrite = queue.findWrite(request.form?.draft.replacedOperationId);
  const operationId = editedWrite?.rejection ? editedWrite.operationId : options.newOperationId;
  queue.setAwaited(operationId, true);
  try {
    await queue.enqueueWrite(request, operationId);
    // The write is stored, so a failure to remove its draft must not fail the submission.
    options.draftTransfer?.removeDraft().catch(console.warn);

    const write = await waitForSettlement(queue, operationId, options.timeoutMs);
    if (!write?.rejection) return { isQueued: write !== undefined };
    const isInputRestored = (await options.draftTransfer?.restoreDraft()) ?? true;
    if (isInputRestored && operationId === options.newOperationId)
      await queue.discardWrite(operationId);
    throw new AppError(
      write.rejection.code,
      `Write ${operationId} was rejected`,
      write.rejection.parameters,
    );
  } finally {
    queue.setAwaited(operationId, false);
  }
}
