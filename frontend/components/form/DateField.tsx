import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import DateInput, { type DateInputProps } from '../ui/DateInput';
import { useField, type FieldBinding } from './useField';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  Omit<DateInputProps, 'value' | 'onChange'>;

/** With `isClearable`, the form value of an unset date is `null`. */
export default function DateField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: Props<Values>): ReactElement {
  const { value, onChange, errorMessage } = useField({ control, name });
  const emptyValue = inputProps.isClearable ? null : '';
  return (
    <DateInput
      {...inputProps}
      value={value ?? ''}
      onChange={(date) => onChange(date || emptyValue)}
      errorMessage={errorMessage}
    />
  );
}
