import type { IsoDate } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { useToday } from './useClock';

/** Returns a function that asks before a date after today is used. Declining throws `CancellationError`. */
export function useFutureDateConfirmation(): (date: IsoDate) => Promise<void> {
  const { t } = useTranslation();
  const today = useToday();
  return async (date) => {
    if (date <= today) return;
    await requestConfirmation({
      title: t('contracts.futureDate.title', { date }),
      message: t('contracts.futureDate.message'),
      confirmLabel: t('contracts.futureDate.action'),
    });
  };
}
