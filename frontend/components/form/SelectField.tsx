import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import SelectInput, { type SelectProps } from './SelectInput';
import { useField, type FieldBinding } from './useField';

export type SelectFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  SelectProps & {
    /** Called after the user makes a single choice. */
    onPicked?(value: string): void;
  };

export default function SelectField<Values extends FieldValues>({
  control,
  name,
  onPicked,
  ...selectProps
}: SelectFieldProps<Values>): ReactElement {
  const { value, onChange, errorMessage } = useField({ control, name });

  function handleChange(nextValue: string | string[]): void {
    onChange(nextValue);
    if (typeof nextValue === 'string') onPicked?.(nextValue);
  }

  return (
    <SelectInput<string | string[]>
      {...selectProps}
      value={value ?? ''}
      onChange={handleChange}
      errorMessage={errorMessage}
    />
  );
}
