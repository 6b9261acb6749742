import { getMonth } from '@tonnebook/shared/dates';
import { monthSchema } from '@tonnebook/shared/fieldSchemas';
import type { IsoMonth } from '@tonnebook/shared/values';
import { router, useLocalSearchParams } from 'expo-router';
import { useToday } from './useClock';

interface ReportMonth {
  /** The route's `month` parameter, or `currentMonth` if that is missing or invalid. */
  month: IsoMonth;
  currentMonth: IsoMonth;
  setMonth(month: IsoMonth): void;
}

export function useReportMonth(): ReportMonth {
  const currentMonth = getMonth(useToday());
  return {
    month: monthSchema.safeParse(useLocalSearchParams().month).data ?? currentMonth,
    currentMonth,
    setMonth: (month) => router.setParams({ month }),
  };
}
