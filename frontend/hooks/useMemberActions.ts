import type { Member } from '@tonnebook/shared/records/team';
import type { Role } from '@tonnebook/shared/roles';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { showToast } from '../services/toast';
import { useExecuteCommand } from './data/useExecuteCommand';
import { useAction, type Action } from './useAction';

interface MemberActions {
  changeRoleAction: Action<[role: Role]>;
  deactivateAction: Action<[]>;
  reactivateAction: Action<[]>;
}

/** An Admin's actions on a member. Each asks for a one-time code. */
export function useMemberActions(member: Member, onDeactivated: () => void): MemberActions {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const { id: memberId, name } = member;
  const currentRoleName = t(`common.role.${member.role}`);

  const changeRoleAction = useAction(async (role: Role) => {
    if (role === member.role) return;
    const names = { name, previousRole: currentRoleName, role: t(`common.role.${role}`) };
    const otpDescription = t('team.member.roleChange', names);
    await executeCommand('changeMemberRole', { memberId, role }, { otpDescription });
    showToast(t('team.member.roleChanged', names));
  });

  const deactivateAction = useAction(async () => {
    await requestConfirmation({
      title: t('team.member.deactivateTitle', { name }),
      message: t('team.member.deactivateMessage'),
      confirmLabel: t('team.member.deactivate'),
      isDestructive: true,
    });
    const otpDescription = t('team.member.deactivation', { name });
    await executeCommand('deactivateMember', { memberId }, { otpDescription });
    showToast(t('team.member.deactivationDone', { name }));
    onDeactivated();
  });

  const reactivateAction = useAction(async () => {
    const otpDescription = t('team.member.reactivation', { name, role: currentRoleName });
    await executeCommand('reactivateMember', { memberId }, { otpDescription });
    showToast(t('team.member.reactivationDone', { name }));
  });

  return { changeRoleAction, deactivateAction, reactivateAction };
}
