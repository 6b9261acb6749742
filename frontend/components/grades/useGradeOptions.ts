import type { Grade } from '@tonnebook/shared/reference/grades';
import { useGrades } from '../../hooks/useGrades';
import { i18n } from '../../services/i18n';
import type { PickerOption } from '../ui/pickerOptions';

export function buildGradeOption({
  code,
  description,
  category,
  aliases,
  baseMetal,
}: Grade): PickerOption {
  return {
    value: code,
    label: code,
    description,
    section: i18n.t(`crm.gradeCategory.${category}`),
    keywords: [...aliases, baseMetal].join(' '),
  };
}

/** The company's grades by category, searchable by alias and base metal. */
export function useGradeOptions(): PickerOption[] {
  return useGrades().map(buildGradeOption);
}
