import { teamCommands } from '@tonnebook/shared/commands/team';
import { hasErrorCode } from '@tonnebook/shared/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionController } from '../../contexts/SessionContext';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { createOrResumeAccount, signInMember } from '../../services/session/accounts';
import SubmitSection from '../form/SubmitSection';
import TextField from '../form/TextField';
import AuthScreen from '../session/AuthScreen';
import LabelledTextInput from '../ui/LabelledTextInput';
import Notice from '../ui/Notice';
import type { VerifiedInvitation } from './InvitationCodeForm';
import NewPasswordField from './NewPasswordField';
import SignInLink from './SignInLink';

type Props = { invitation: VerifiedInvitation };

export default function JoinForm({ invitation }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const controller = useSessionController();
  const { code, email, companyName, inviterName, role } = invitation;
  const form = useAppForm({
    schema: teamCommands.redeemInvitation.input,
    defaultValues: { code, userName: '', password: '' },
    async onSubmit(input) {
      const credentials = { email, password: input.password };
      await createOrResumeAccount(services.auth, credentials).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'email-in-use')) throw error;
        // An abandoned sign-up, or someone else's, holds the address with another password.
        await services.commands.executeCommand('releaseInvitedAddress', { code });
        await services.auth.createAccount(credentials);
      });
      await services.commands.executeCommand('redeemInvitation', input);
      await signInMember(services, controller, credentials);
    },
  });

  return (
    <AuthScreen subtitle={t('team.join.companySubtitle', { companyName })} links={<SignInLink />}>
      <Notice
        tone="primary"
        icon="people-outline"
        message={t('team.join.invitedBy', { inviterName, role: t(`common.role.${role}`) })}
      />
      <LabelledTextInput
        label={t('common.email')}
        icon="mail-outline"
        value={email}
        autoComplete="username"
        isDisabled
      />
      <TextField
        control={form.control}
        name="userName"
        label={t('session.signUp.userName')}
        icon="person-outline"
        kind="name"
        autoComplete="name"
      />
      <NewPasswordField form={form} name="password" label={t('common.password')} />
      <SubmitSection form={form} submitLabel={t('team.join.submit')} />
    </AuthScreen>
  );
}
