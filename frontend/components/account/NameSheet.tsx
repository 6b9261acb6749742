import { teamCommands } from '@tonnebook/shared/commands/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';

export const NAME_DRAFT_KEY = 'account:name';

type Props = { onClose(): void };

export default function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const form = useQueuedForm({
    draftKey: NAME_DRAFT_KEY,
    schema: teamCommands.updateUserName.input,
    defaultValues: { name: member.name },
    buildWrite: ({ values }) =>
      buildCommandWrite(
        { collection: 'members', recordId: member.id, label: t('team.account.nameLabel', values) },
        'updateUserName',
        values,
      ),
    successMessage: t('team.account.nameSaved'),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('team.account.name')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('session.signUp.userName')}
        kind="name"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
