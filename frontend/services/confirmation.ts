import { createStore } from 'zustand/vanilla';
import { CancellationError } from './errorMessages';

interface ConfirmationRequest {
  /** Names the record, such as "Delete Öz Metal?". */
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationRequest {
  confirm(): void;
  cancel(): void;
}

export const confirmationStore = createStore<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Asks in a sheet. Declining throws `CancellationError`, which forms and `useAction` ignore. */
export function requestConfirmation(request: ConfirmationRequest): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const cancel = (): void => reject(new CancellationError('The confirmation was declined'));
    confirmationStore.setState({ confirmation: { ...request, confirm: resolve, cancel } });
  }).finally(() => confirmationStore.setState({ confirmation: null }));
}
