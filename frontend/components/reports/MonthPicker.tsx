import { addMonths } from '@tonnebook/shared/dates';
import { formatMonth } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportMonth } from '../../hooks/useReportMonth';
import { useSheetState } from '../../hooks/useSheetState';
import PickerSheet from '../ui/PickerSheet';
import Stepper from '../ui/Stepper';
import { listMonthOptions } from './monthOptions';

type Props = { allowsFutureMonths?: boolean };

/** Shows and changes the route's `month` parameter. */
export default function MonthPicker({ allowsFutureMonths }: Props): ReactElement {
  const { t } = useTranslation();
  const { month, currentMonth, setMonth } = useReportMonth();
  const sheet = useSheetState();
  return (
    <>
      <Stepper
        valueText={formatMonth(month)}
        onPressValue={sheet.open}
        previous={{
          label: t('reports.previousMonth'),
          onPress: () => setMonth(addMonths(month, -1)),
        }}
        next={{
          label: t('reports.nextMonth'),
          isDisabled: !allowsFutureMonths && month >= currentMonth,
          onPress: () => setMonth(addMonths(month, 1)),
        }}
      />
      {sheet.isOpen && (
        <PickerSheet
          title={t('reports.month')}
          options={listMonthOptions(month > currentMonth ? month : currentMonth)}
          selectedValues={[month]}
          onSelect={setMonth}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
