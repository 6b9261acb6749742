import { listMonths } from '@tonnebook/shared/commission/months';
import { addMonths } from '@tonnebook/shared/dates';
import { formatMonth } from '@tonnebook/shared/format';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { PickerOption } from '../ui/pickerOptions';

const DEFAULT_MONTH_COUNT = 120;

/** Returns `monthCount` months from `lastMonth` backwards. */
export function listMonthOptions(
  lastMonth: IsoMonth,
  monthCount = DEFAULT_MONTH_COUNT,
): PickerOption[] {
  return listMonths(addMonths(lastMonth, 1 - monthCount), lastMonth)
    .reverse()
    .map((month) => ({ value: month, label: formatMonth(month) }));
}
