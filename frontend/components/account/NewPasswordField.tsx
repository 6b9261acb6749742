import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../hooks/forms/useAppForm';
import PasswordField from '../form/PasswordField';

type Props<Values extends FieldValues> = {
  form: AppForm<Values>;
  name: FieldPath<Values>;
  label: string;
};

/** The last field of a form that sets a password. Its return key submits `form`. */
export default function NewPasswordField<Values extends FieldValues>({
  form,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...fieldProps}
      control={form.control}
      hint={t('common.passwordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={form.submit}
    />
  );
}
