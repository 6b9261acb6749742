import { formatDate } from '@tonnebook/shared/format';
import { parseDateCell } from '@tonnebook/shared/imports/dateCells';
import { parseNumberCell } from '@tonnebook/shared/imports/numberCells';
import type { ImportOptions } from '@tonnebook/shared/imports/options';
import { hasUnansweredQuestion, type ImportQuestion } from '@tonnebook/shared/imports/preview';
import { METALS } from '@tonnebook/shared/reference/metals';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from '../form/referenceOptions';
import SelectInput from '../form/SelectInput';
import type { PickerOption } from '../ui/pickerOptions';

type Props = {
  question: ImportQuestion;
  options: ImportOptions;
  /** Marks a required question that has no answer. */
  showsError: boolean;
  onChange(changes: ImportOptions): void;
};

/** An answer about a format shows how it reads the ambiguous cell. */
function listAnswers({ name, example = '' }: ImportQuestion, t: TFunction): PickerOption[] {
  if (name === 'dateOrder') {
    return (['dayFirst', 'monthFirst'] as const).map((value) => {
      const date = parseDateCell(example, value);
      return {
        value,
        label: t(`imports.question.${value}`),
        description: date && formatDate(date),
      };
    });
  }
  if (name === 'decimalSeparator') {
    return (['.', ','] as const).map((value) => ({
      value,
      label: t(value === '.' ? 'imports.question.decimalPoint' : 'imports.question.decimalComma'),
      description: parseNumberCell(example, value),
    }));
  }
  if (name === 'metal')
    return METALS.map((value) => ({ value, label: t(`common.metal.${value}`) }));
  return name === 'defaultCountry' ? COUNTRY_OPTIONS : CURRENCY_OPTIONS;
}

export default function QuestionInput({
  question,
  options,
  showsError,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { name, example } = question;
  const hasError = showsError && hasUnansweredQuestion([question], options);
  return (
    <SelectInput<string>
      label={t(`imports.question.${name}`, { example })}
      options={listAnswers(question, t)}
      value={options[name] ?? ''}
      errorMessage={hasError ? t('validation.required') : undefined}
      onChange={(value) => onChange({ [name]: value })}
    />
  );
}
