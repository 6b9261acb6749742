import type { CommandInput } from '@tonnebook/shared/commands/index';
import { teamCommands } from '@tonnebook/shared/commands/team';
import { AppError, hasErrorCode } from '@tonnebook/shared/errors';
import { assertNotLastActiveAdmin } from '@tonnebook/shared/team/admins';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useSession, useSessionController } from '../contexts/SessionContext';
import { requestConfirmation } from '../services/confirmation';
import { showToast } from '../services/toast';
import { useExecuteCommand } from './data/useExecuteCommand';
import { useAppForm, type AppForm } from './forms/useAppForm';
import { useAction, type Action } from './useAction';
import { useMembers } from './useMembers';

export function usePasswordForm(
  onChanged: () => void,
): AppForm<CommandInput<'updateUserPassword'>> {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { email } = useSession().member;
  const controller = useSessionController();
  const executeCommand = useExecuteCommand();
  return useAppForm({
    schema: teamCommands.updateUserPassword.input,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { 'password-incorrect': 'currentPassword' },
    async onSubmit(input) {
      // The command verifies currentPassword too, but only after it has consumed a one-time code.
      await auth.signIn({ email, password: input.currentPassword }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'invalid-credentials')) throw error;
        throw new AppError('password-incorrect', 'Firebase Auth rejected currentPassword');
      });
      await controller.reauthenticate(async () => {
        await executeCommand('updateUserPassword', input);
        await auth.signIn({ email, password: input.newPassword });
        onChanged();
      });
      showToast(t('team.password.changed'));
    },
  });
}

export function useDeleteAccount(): Action<[]> {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  const controller = useSessionController();
  const executeCommand = useExecuteCommand();
  const members = useMembers().data;
  return useAction(async () => {
    if (members) assertNotLastActiveAdmin(member, members);
    await requestConfirmation({
      title: t('team.account.deleteTitle', { email: member.email }),
      message: t('team.account.deleteMessage', { companyName: tenant.name }),
      confirmLabel: t('team.account.delete'),
      isDestructive: true,
    });
    // With revalidation running, the sign-in screen would report the deletion as a deactivation.
    await controller.reauthenticate(async () => {
      await executeCommand('deleteAccount', {}, { otpDescription: member.email });
      await controller.signOut();
    });
    showToast(t('team.account.deleted'));
  });
}
