import { listDueChoices } from '@tonnebook/shared/crm/taskSchedule';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../hooks/forms/useAppForm';
import { useCurrentMinute } from '../../hooks/useClock';
import DateField from '../form/DateField';
import FieldRow from '../form/FieldRow';
import PillGroup from '../ui/PillGroup';
import { parseDueAt, splitDueAt, type TaskFormValues } from './taskFormValues';

type Props = { form: AppForm<TaskFormValues> };

export default function DueTimeFields({ form: { control, methods } }: Props): ReactElement {
  const { t } = useTranslation();
  // Presets count from one instant, so that the chosen one stays selected as time passes.
  const [openedAt] = useState(useCurrentMinute());
  const [dueDate, dueTime] = useWatch({ control, name: ['dueDate', 'dueTime'] });
  const options = listDueChoices(openedAt).map(({ preset, dueAt }) => ({
    value: String(dueAt),
    label: t(`crm.tasks.preset.${preset}`),
  }));

  function handlePresetChange(value: string): void {
    const fields = splitDueAt(Number(value));
    methods.setValue('dueDate', fields.dueDate, { shouldValidate: true });
    methods.setValue('dueTime', fields.dueTime, { shouldValidate: true });
  }

  return (
    <>
      <PillGroup
        options={options}
        value={String(parseDueAt({ dueDate, dueTime }))}
        onChange={handlePresetChange}
      />
      <FieldRow>
        <DateField control={control} name="dueDate" label={t('crm.tasks.fields.dueDate')} />
        <DateField
          control={control}
          name="dueTime"
          label={t('crm.tasks.fields.dueTime')}
          mode="time"
        />
      </FieldRow>
    </>
  );
}
