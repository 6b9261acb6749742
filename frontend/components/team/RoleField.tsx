import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField, type FieldBinding } from '../form/useField';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import PickerRow from '../ui/PickerRow';
import { useRoleOptions } from './useRoleOptions';

export default function RoleField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useField(binding);
  const options = useRoleOptions();
  return (
    <Column role="radiogroup" aria-label={t('team.member.role')}>
      <AppText variant="label" color="muted">
        {t('team.member.role')}
      </AppText>
      {options.map((option) => (
        <PickerRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </Column>
  );
}
