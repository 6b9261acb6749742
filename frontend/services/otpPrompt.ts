import type { OtpPurpose } from '@tonnebook/shared/commands/definition';
import { createStore } from 'zustand/vanilla';
import { CancellationError } from './errorMessages';

interface OtpRequest<Result> {
  purpose: OtpPurpose;
  description?: string;
  requestCode(): Promise<{ attemptsLeft: number }>;
  submitCode(code: string): Promise<Result>;
}

export interface OtpPrompt extends OtpRequest<void> {
  cancel(): void;
  fail(error: unknown): void;
}

export const otpPromptStore = createStore<{ prompt: OtpPrompt | null }>(() => ({ prompt: null }));

/** Opens the code dialog and resolves with the result of the first accepted code. */
export function promptForOtp<Result>(request: OtpRequest<Result>): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    otpPromptStore.setState({
      prompt: {
        ...request,
        submitCode: (code) => request.submitCode(code).then(resolve),
        fail: reject,
        cancel: () => reject(new CancellationError('The one-time code dialog was dismissed')),
      },
    });
  }).finally(() => otpPromptStore.setState({ prompt: null }));
}
