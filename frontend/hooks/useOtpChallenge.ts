import { AppError } from '@tonnebook/shared/errors';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../services/errorMessages';
import type { OtpPrompt } from '../services/otpPrompt';
import { useAction, type Action } from './useAction';
import { useCountdown } from './useCountdown';
import { useLatestRef } from './useLatestRef';

const RESEND_DELAY_SECONDS = 30;

interface OtpChallengeState {
  requestAction: Action<[]>;
  submitAction: Action<[code: string]>;
  /** `undefined` until a code has been sent. */
  attemptsLeft: number | undefined;
  secondsUntilResend: number;
  errorMessage: string | undefined;
  isLocked: boolean;
}

/** Requests a code on mount. An error that is not about the code closes the dialog and goes to the caller. */
export function useOtpChallenge(prompt: OtpPrompt): OtpChallengeState {
  const [attemptsLeft, setAttemptsLeft] = useState<number>();
  const resendCountdown = useCountdown();
  const [error, setError] = useState<AppError>();

  function handleError(failure: unknown): void {
    const isShownInDialog =
      failure instanceof AppError &&
      (failure.code.startsWith('otp-') || failure.code === 'unavailable');
    if (!isShownInDialog) return prompt.fail(failure);
    setError(failure);
    if (failure.code === 'otp-incorrect') setAttemptsLeft(Number(failure.parameters.attemptsLeft));
  }

  const requestAction = useAction(async () => {
    setError(undefined);
    setAttemptsLeft((await prompt.requestCode()).attemptsLeft);
    resendCountdown.startCountdown(RESEND_DELAY_SECONDS);
  }, handleError);

  const submitAction = useAction((code: string) => {
    setError(undefined);
    return prompt.submitCode(code);
  }, handleError);

  const requestActionRef = useLatestRef(requestAction);
  useEffect(() => void requestActionRef.current.run(), [requestActionRef]);

  return {
    requestAction,
    submitAction,
    attemptsLeft,
    secondsUntilResend: resendCountdown.secondsLeft,
    errorMessage: error && getErrorMessage(error),
    isLocked: error?.code === 'otp-locked',
  };
}
