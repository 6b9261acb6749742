import { INCOTERMS } from '@tonnebook/shared/reference/incoterms';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField, { type SelectFieldProps } from '../form/SelectField';

type Props<Values extends FieldValues> = Omit<SelectFieldProps<Values>, 'options' | 'label'> & {
  /** Offers "Not set", whose value is the empty string. */
  isOptional?: boolean;
};

export default function IncotermField<Values extends FieldValues>({
  isOptional,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const options = INCOTERMS.map((code) => ({
    value: code,
    label: code,
    description: t(`trade.incotermName.${code}`),
  }));
  return (
    <SelectField
      {...fieldProps}
      label={t('trade.incoterm')}
      options={isOptional ? [...options, { value: '', label: t('trade.notSet') }] : options}
    />
  );
}
