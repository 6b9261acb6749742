import { getCountryName } from '@tonnebook/shared/reference/countries';
import { getPortCountry, PORTS } from '@tonnebook/shared/reference/ports';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField, { type SelectFieldProps } from '../form/SelectField';

const PORT_OPTIONS = PORTS.map((port) => ({
  value: port.name,
  label: port.name,
  description: `${getCountryName(getPortCountry(port))} · ${port.code}`,
}));

type Props<Values extends FieldValues> = Omit<SelectFieldProps<Values>, 'options'> & {
  /** Offers "Not set", whose value is the empty string. */
  isOptional?: boolean;
};

/** Picks a port's name. Any other place can be typed. */
export default function PortField<Values extends FieldValues>({
  isOptional,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const options = isOptional
    ? [{ value: '', label: t('trade.notSet') }, ...PORT_OPTIONS]
    : PORT_OPTIONS;
  return <SelectField {...fieldProps} options={options} pickerName="port" allowsCustomValue />;
}
