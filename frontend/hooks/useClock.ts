import { getBusinessDate, MINUTE_MS } from '@tonnebook/shared/dates';
import type { Instant, IsoDate } from '@tonnebook/shared/values';
import { useSyncExternalStore } from 'react';
import { useSession } from '../contexts/SessionContext';

const CLOCK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The current time, rounded down to the minute. */
export function useCurrentMinute(): Instant {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Today's date in the company's time zone. */
export function useToday(): IsoDate {
  const { timeZone } = useSession().tenant;
  return useSyncExternalStore(subscribeToClock, () => getBusinessDate(Date.now(), timeZone));
}
