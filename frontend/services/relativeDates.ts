import type { Instant } from '@tonnebook/shared/values';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from './i18n';

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** `Yesterday`, `Today`, `Tomorrow`, `17 Mar` or `17 Mar 2026`, in the device's time zone. */
export function formatRelativeDay(instant: Instant, now: Instant): string {
  const adjacentDay = ADJACENT_DAYS[differenceInCalendarDays(instant, now) + 1];
  if (adjacentDay) return i18n.t(`crm.day.${adjacentDay}`);
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** `Tomorrow 09:00` or `17 Mar 14:30`, in the device's time zone. */
export function formatRelativeDayTime(instant: Instant, now: Instant): string {
  return `${formatRelativeDay(instant, now)} ${format(instant, 'HH:mm')}`;
}
