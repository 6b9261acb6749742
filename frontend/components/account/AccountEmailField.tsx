import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField, { type TextFieldProps } from '../form/TextField';

/** The user's own address, which the device can autofill. */
export default function AccountEmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactElement {
  const label = useTranslation().t('common.email');
  return (
    <TextField {...props} label={label} icon="mail-outline" kind="email" autoComplete="email" />
  );
}
