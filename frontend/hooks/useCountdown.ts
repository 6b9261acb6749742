import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

interface Countdown {
  secondsLeft: number;
  startCountdown(durationSeconds: number): void;
}

/** Counts against the clock, because timers do not run while the app is in the background. */
export function useCountdown(): Countdown {
  const [countdown, setCountdown] = useState({ endsAt: 0, secondsLeft: 0 });

  useEffect(() => {
    if (countdown.secondsLeft === 0) return undefined;
    const timer = setTimeout(() => {
      const secondsLeft = Math.max(0, Math.round((countdown.endsAt - Date.now()) / SECOND_MS));
      setCountdown({ ...countdown, secondsLeft });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [countdown]);

  return {
    secondsLeft: countdown.secondsLeft,
    startCountdown: (secondsLeft) =>
      setCountdown({ endsAt: Date.now() + secondsLeft * SECOND_MS, secondsLeft }),
  };
}
