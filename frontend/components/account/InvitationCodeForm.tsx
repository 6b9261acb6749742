import { teamCommands, type InvitationPreview } from '@tonnebook/shared/commands/team';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { useLatestRef } from '../../hooks/useLatestRef';
import SubmitSection from '../form/SubmitSection';
import TextField from '../form/TextField';
import AuthScreen from '../session/AuthScreen';
import SignInLink from './SignInLink';

export interface VerifiedInvitation extends InvitationPreview {
  code: string;
}

type Props = {
  /** The code of an opened link, which is submitted at once; otherwise the empty string. */
  linkCode: string;
  onVerified(invitation: VerifiedInvitation): void;
};

export default function InvitationCodeForm({ linkCode, onVerified }: Props): ReactElement {
  const { t } = useTranslation();
  const { commands } = useServices();
  const form = useAppForm({
    schema: teamCommands.previewInvitation.input,
    defaultValues: { code: linkCode },
    errorFields: { 'invitation-invalid': 'code', 'invitation-expired': 'code' },
    onSubmit: async (input) =>
      onVerified({ ...input, ...(await commands.executeCommand('previewInvitation', input)) }),
  });

  const formRef = useLatestRef(form);
  useEffect(() => {
    if (linkCode) void formRef.current.submit();
  }, [linkCode, formRef]);

  return (
    <AuthScreen subtitle={t('team.join.subtitle')} links={<SignInLink />}>
      <TextField
        control={form.control}
        name="code"
        label={t('team.join.code')}
        hint={t('team.join.codeHint')}
        icon="ticket-outline"
        kind="code"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitSection form={form} submitLabel={t('common.continue')} />
    </AuthScreen>
  );
}
