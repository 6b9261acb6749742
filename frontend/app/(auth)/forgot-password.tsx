import { teamCommands } from '@tonnebook/shared/commands/team';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignInLink from '../../components/account/SignInLink';
import SubmitSection from '../../components/form/SubmitSection';
import TextField from '../../components/form/TextField';
import AuthScreen from '../../components/session/AuthScreen';
import EmptyState from '../../components/ui/EmptyState';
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
        <EmptyState
          icon="mail-open-outline"
          title={t('team.forgotPassword.sentTitle')}
          message={t('team.forgotPassword.sentMessage', { email: recipientEmail })}
          isCompact
        />
      ) : (
        <>
          <TextField
            control={form.control}
            name="email"
            label={t('common.email')}
            icon="mail-outline"
            kind="email"
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <SubmitSection form={form} submitLabel={t('team.forgotPassword.submit')} />
        </>
      )}
    </AuthScreen>
  );
}
