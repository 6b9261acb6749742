import { getBusinessDate } from '@tonnebook/shared/dates';
import type { Invitation } from '@tonnebook/shared/records/team';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useCurrentMinute } from '../../hooks/useClock';
import { useInvitationActions } from '../../hooks/useInvitations';
import { useSheetState } from '../../hooks/useSheetState';
import PendingBadge from '../offline/PendingBadge';
import ActionSheet from '../ui/ActionSheet';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

type Props = { invitation: Invitation };

export default memo(function InvitationRow({ invitation }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().tenant;
  const actionSheet = useSheetState();
  const { resendAction, revokeAction } = useInvitationActions(invitation);
  const isExpired = invitation.expiresAt <= useCurrentMinute();
  return (
    <>
      <ListRow
        title={invitation.email}
        subtitle={t(isExpired ? 'team.invitation.expired' : 'team.invitation.expires', {
          role: t(`common.role.${invitation.role}`),
          date: getBusinessDate(invitation.expiresAt, timeZone),
        })}
        subtitleColor={isExpired ? 'danger' : 'muted'}
        leading={<IconCircle icon="mail-outline" tone={isExpired ? 'danger' : 'warning'} />}
        trailing={<PendingBadge recordId={invitation.id} />}
        onPress={actionSheet.open}
      />
      {actionSheet.isOpen && (
        <ActionSheet
          title={invitation.email}
          onClose={actionSheet.close}
          actions={[
            {
              label: t('team.invitation.resend'),
              description: t('team.invitation.resendHint'),
              icon: 'paper-plane-outline',
              onPress: resendAction.run,
            },
            {
              label: t('team.invitation.revoke'),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: revokeAction.run,
            },
          ]}
        />
      )}
    </>
  );
});
