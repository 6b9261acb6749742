import type { TaskLink } from '@tonnebook/shared/crm/tasks';
import { LINKED_TYPES } from '@tonnebook/shared/records/crm';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RecordPickerSheet from '../crm/RecordPickerSheet';
import SelectBox from '../ui/SelectBox';
import type { TaskFormValues } from './taskFormValues';

type Props = { control: Control<TaskFormValues> };

export default function TaskLinkField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { value: link, onChange } = useController({ control, name: 'link' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('crm.tasks.fields.link');

  function handleChange(nextLink: TaskLink | null): void {
    setIsOpen(false);
    onChange(nextLink);
  }

  return (
    <>
      <SelectBox
        label={label}
        valueText={link?.label ?? ''}
        placeholder={t('crm.tasks.fields.linkPlaceholder')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPickerSheet
          title={label}
          types={LINKED_TYPES}
          selectedId={link?.id}
          clearAction={
            link
              ? { label: t('crm.tasks.fields.removeLink'), onPress: () => handleChange(null) }
              : undefined
          }
          onSelect={(record) => handleChange(record.link)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
