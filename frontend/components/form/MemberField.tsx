import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/useMembers';
import SelectField, { type SelectFieldProps } from './SelectField';

/** Picks an active member by id. */
export default function MemberField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values>, 'options'>,
): ReactElement {
  const { t } = useTranslation();
  const activeMembers = useMembers().data?.filter((member) => member.active) ?? [];
  const options = activeMembers.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: t(`common.role.${role}`),
  }));
  return <SelectField {...props} options={options} pickerName="member" />;
}
