import type { Period } from '@tonnebook/shared/dashboard/periods';
import { formatMonth } from '@tonnebook/shared/format';
import { i18n } from '../../services/i18n';

export function formatPeriod({ unit, firstMonth }: Period): string {
  if (unit === 'month') return formatMonth(firstMonth);
  const year = firstMonth.slice(0, 4);
  const quarter = Math.ceil(Number(firstMonth.slice(5)) / 3);
  return unit === 'year' ? year : i18n.t('dashboard.period.quarterName', { quarter, year });
}
