import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NewPasswordField from '../../../components/account/NewPasswordField';
import FormScreen from '../../../components/form/FormScreen';
import PasswordField from '../../../components/form/PasswordField';
import Notice from '../../../components/ui/Notice';
import { usePasswordForm } from '../../../hooks/useAccount';
import { goBack } from '../../../utils/navigation';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordForm(goBack);
  const title = t('team.password.change');
  return (
    <FormScreen title={title} form={form} submitLabel={title}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('team.password.current')}
        autoComplete="current-password"
      />
      <NewPasswordField form={form} name="newPassword" label={t('team.password.new')} />
      <Notice tone="info" icon="shield-checkmark-outline" message={t('team.password.notice')} />
    </FormScreen>
  );
}
