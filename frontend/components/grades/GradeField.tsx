import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGrades } from '../../hooks/useGrades';
import SelectField, { type SelectFieldProps } from '../form/SelectField';

/** Picks a grade code, or several for an array field. Free text is accepted too. */
export default function GradeField<Values extends FieldValues>(
  props: Omit<SelectFieldProps<Values>, 'options'>,
): ReactElement {
  const { t } = useTranslation();
  const options = useGrades().map(({ code, description, category, aliases, baseMetal }) => ({
    value: code,
    label: code,
    description,
    section: t(`crm.gradeCategory.${category}`),
    keywords: [...aliases, baseMetal].join(' '),
  }));
  return <SelectField allowsCustomValue {...props} options={options} pickerName="grade" />;
}
