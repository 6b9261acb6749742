import { existingPasswordSchema } from '@tonnebook/shared/commands/session';
import { emailSchema } from '@tonnebook/shared/fieldSchemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useStore } from 'zustand';
import AccountEmailField from '../../components/account/AccountEmailField';
import PasswordField from '../../components/form/PasswordField';
import SubmitSection from '../../components/form/SubmitSection';
import AuthScreen from '../../components/session/AuthScreen';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionController } from '../../contexts/SessionContext';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { usePendingSignUp } from '../../hooks/usePendingSignUp';
import { translateErrorCode } from '../../services/errorMessages';
import { signInMember } from '../../services/session/accounts';

const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const controller = useSessionController();
  const endReason = useStore(controller.store, (state) => state.endReason);
  const pendingSignUp = usePendingSignUp();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      const hasCompany = await signInMember(services, controller, credentials);
      if (!hasCompany) router.push({ pathname: '/sign-up', params: { email: credentials.email } });
    },
  });

  function openForgotPassword(): void {
    const email = form.methods.getValues('email');
    router.push({ pathname: '/forgot-password', params: { email } });
  }

  return (
    <AuthScreen
      subtitle={t('session.signIn.subtitle')}
      links={
        <>
          <Button
            label={t('session.signIn.signUpLink')}
            variant="text"
            isCompact
            onPress={() => router.push('/sign-up')}
          />
          <Button
            label={t('team.join.link')}
            variant="text"
            isCompact
            onPress={() => router.push('/join')}
          />
        </>
      }
    >
      {endReason && <Notice message={translateErrorCode(endReason)} />}
      {pendingSignUp && (
        <Notice
          tone="info"
          message={t('session.signIn.pendingSignUp', { companyName: pendingSignUp.companyName })}
          action={{ label: t('common.continue'), onPress: () => router.push('/sign-up') }}
        />
      )}
      <AccountEmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('common.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitSection form={form} submitLabel={t('session.signIn.submit')} />
      <Button
        label={t('team.forgotPassword.link')}
        variant="text"
        isCompact
        onPress={openForgotPassword}
      />
    </AuthScreen>
  );
}
