import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationForm } from '../../hooks/useInvitations';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import RoleField from './RoleField';

type Props = { onClose(): void };

export default function InvitationSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useInvitationForm(onClose);
  return (
    <FormSheet
      title={t('team.invitation.invite')}
      form={form}
      submitLabel={t('team.invitation.send')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('common.email')}
        hint={t('team.invitation.emailHint')}
        icon="mail-outline"
        kind="email"
      />
      <RoleField control={form.control} name="role" />
    </FormSheet>
  );
}
