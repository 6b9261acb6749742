import { AppError } from '@tonnebook/shared/errors';
import type { WriteQueue } from './WriteQueue';
import type { QueuedWrite, WriteRequest } from './writeRequests';

export interface WriteOutcome {
  /** True when the write is stored on the device and the server has not confirmed it yet. */
  isQueued: boolean;
}

interface SubmitOptions {
  newOperationId: string;
  timeoutMs: number;
  /** Called once the write is in device storage. */
  onStored?(): void;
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
 * thrown, and its entry is dropped, because the caller's form still holds the input.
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
    options.onStored?.();

    const write = await waitForSettlement(queue, operationId, options.timeoutMs);
    if (!write?.rejection) return { isQueued: write !== undefined };
    if (operationId === options.newOperationId) await queue.discardWrite(operationId);
    throw new AppError(
      write.rejection.code,
      `Write ${operationId} was rejected`,
      write.rejection.parameters,
    );
  } finally {
    queue.setAwaited(operationId, false);
  }
}
