import { useRef, useState } from 'react';
import { CancellationError, getErrorMessage } from '../services/errorMessages';
import { showToast } from '../services/toast';

export interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

/** Runs one asynchronous call at a time. A failure goes to `onError`, by default a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onError: (error: unknown) => void = showErrorToast,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so only a ref stops a double tap.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof CancellationError)) onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
