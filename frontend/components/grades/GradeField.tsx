import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import SelectField, { type SelectFieldProps } from '../form/SelectField';
import { useGradeOptions } from './useGradeOptions';

/** Picks a grade code, or several for an array field. Free text is accepted too. */
export default function GradeField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values>, 'options'>,
): ReactElement {
  return (
    <SelectField allowsCustomValue {...props} options={useGradeOptions()} pickerName="grade" />
  );
}
