import { teamCommands } from '@tonnebook/shared/commands/team';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AccountEmailField from '../../components/account/AccountEmailField';
import SignInLink from '../../components/account/SignInLink';
import SubmitSection from '../../components/form/SubmitSection';
import AuthScreen from '../../components/session/AuthScreen';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import IconCircle from '../../components/ui/IconCircle';
import { useServices } from '../../contexts/ServicesContext';
import { useAppForm } from '../../hooks/forms/useAppForm';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { commands } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const form = useAppForm({
    schema: teamCommands.requestPasswordReset.input,
    defaultValues: { email },
    async onSubmit(input) {
      await commands.executeCommand('requestPasswordReset', input);
      setRecipientEmail(input.email);
    },
  });

  return (
    <AuthScreen subtitle={t('team.forgotPassword.subtitle')} links={<SignInLink />}>
      {recipientEmail ? (
        <Column gap="sm" align="center" aria-live="polite">
          <IconCircle icon="mail-open-outline" tone="primary" size={64} />
          <AppText role="heading" variant="heading" align="center">
            {t('team.forgotPassword.sentTitle')}
          </AppText>
          <AppText color="muted" align="center">
            {t('team.forgotPassword.sentMessage', { email: recipientEmail })}
          </AppText>
        </Column>
      ) : (
        <>
          <AccountEmailField
            control={form.control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <SubmitSection form={form} submitLabel={t('team.forgotPassword.submit')} />
        </>
      )}
    </AuthScreen>
  );
}
