import { getOtpPurpose } from '@tonnebook/shared/commands/index';
import type { Invitation } from '@tonnebook/shared/records/team';
import { invitationInputSchema, type InvitationInput } from '@tonnebook/shared/team/invitations';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { showToast } from '../services/toast';
import { buildCommandWrite } from '../services/writeQueue/writeRequests';
import { useExecuteCommand } from './data/useExecuteCommand';
import { useRecords, type RecordListState } from './data/useRecords';
import { useSubmitWrite } from './data/useSubmitWrite';
import type { AppForm } from './forms/useAppForm';
import { useDraftForm } from './forms/useDraftForm';
import { useAction, type Action } from './useAction';
import { useSenderVerification } from './useEmails';

export const INVITATION_DRAFT_KEY = 'invitation:new';

export function usePendingInvitations(): RecordListState<Invitation> {
  return useRecords({
    collection: 'invitations',
    filters: [['status', '==', 'Pending']],
    orderBy: [['createdAt', 'desc']],
  });
}

/** A Trader's invitation goes through the write queue. The others need a one-time code now. */
export function useInvitationForm(onSent: () => void): AppForm<InvitationInput> {
  const { t } = useTranslation();
  const pathname = usePathname();
  const executeCommand = useExecuteCommand();
  const submitWrite = useSubmitWrite();
  const verifySender = useSenderVerification();
  return useDraftForm({
    draftKey: INVITATION_DRAFT_KEY,
    schema: invitationInputSchema,
    defaultValues: { email: '', role: 'Trader' },
    errorFields: { 'already-member': 'email', 'already-invited': 'email' },
    async onSubmit({ values: { email, role }, newRecordId, draft }) {
      const input = { email, role, invitationId: newRecordId };
      const label = t('team.invitation.description', { email, role: t(`common.role.${role}`) });
      await verifySender();
      if (getOtpPurpose('inviteMember', input)) {
        await executeCommand('inviteMember', input, { otpDescription: label });
        showToast(t('team.invitation.sent'));
      } else {
        const target = { collection: 'invitations', recordId: newRecordId, label } as const;
        const form = { draftKey: INVITATION_DRAFT_KEY, draft, pathname, params: {} };
        await submitWrite(
          { ...buildCommandWrite(target, 'inviteMember', input), form },
          t('team.invitation.sent'),
        );
      }
      onSent();
    },
  });
}

export function useInvitationActions({ id, email }: Invitation): {
  resendAction: Action<[]>;
  revokeAction: Action<[]>;
} {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const verifySender = useSenderVerification();
  const address = { collection: 'invitations', recordId: id } as const;
  const input = { invitationId: id };

  const resendAction = useAction(async () => {
    await verifySender();
    const label = t('team.invitation.resendLabel', { email });
    await submitWrite(
      buildCommandWrite({ ...address, label }, 'resendInvitation', input),
      t('team.invitation.sent'),
    );
  });

  const revokeAction = useAction(async () => {
    await requestConfirmation({
      title: t('team.invitation.revokeTitle', { email }),
      message: t('team.invitation.revokeMessage'),
      confirmLabel: t('team.invitation.revoke'),
      isDestructive: true,
    });
    const label = t('team.invitation.revokeLabel', { email });
    await submitWrite(
      buildCommandWrite({ ...address, label }, 'revokeInvitation', input),
      t('team.invitation.revoked'),
    );
  });

  return { resendAction, revokeAction };
}
