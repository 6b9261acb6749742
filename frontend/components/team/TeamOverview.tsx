import type { Member } from '@tonnebook/shared/records/team';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITATION_DRAFT_KEY, usePendingInvitations } from '../../hooks/useInvitations';
import { useMembers } from '../../hooks/useMembers';
import { useSheetState } from '../../hooks/useSheetState';
import QueryView from '../data/QueryView';
import RecordGroup from '../data/RecordGroup';
import StackScreen from '../layout/StackScreen';
import UnlistedWrites from '../offline/UnlistedWrites';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import LabelledSection from '../ui/LabelledSection';
import RowGroup from '../ui/RowGroup';
import InvitationRow from './InvitationRow';
import InvitationSheet from './InvitationSheet';
import MemberRow from './MemberRow';

export default function TeamOverview(): ReactElement {
  const { t } = useTranslation();
  const memberList = useMembers();
  const invitationList = usePendingInvitations();
  const invitationSheet = useSheetState(INVITATION_DRAFT_KEY);
  const invitations = invitationList.data ?? [];

  function renderMembers(allMembers: Member[], isActive: boolean): ReactNode {
    const members = allMembers.filter((member) => member.active === isActive);
    const labelKey = isActive ? 'team.users.active' : 'team.users.inactive';
    return (
      members.length > 0 && (
        <LabelledSection label={t(labelKey, { count: members.length })}>
          <RowGroup>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        </LabelledSection>
      )
    );
  }

  return (
    <StackScreen
      title={t('team.users.title')}
      footer={
        <Button
          label={t('team.invitation.invite')}
          icon="person-add-outline"
          onPress={invitationSheet.open}
        />
      }
    >
      <UnlistedWrites collection="invitations" listedRecords={invitations} />
      <QueryView query={memberList}>
        {(members) => (
          <>
            {(invitations.length > 0 || Boolean(invitationList.error)) && (
              <LabelledSection label={t('team.users.invited', { count: invitations.length })}>
                <RecordGroup
                  list={invitationList}
                  renderRow={(invitation) => <InvitationRow invitation={invitation} />}
                  emptyState={null}
                />
              </LabelledSection>
            )}
            {renderMembers(members, true)}
            {renderMembers(members, false)}
            {members.length === 1 && invitationList.data?.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={t('team.users.alone.title')}
                message={t('team.users.alone.message')}
              />
            )}
          </>
        )}
      </QueryView>
      {invitationSheet.isOpen && <InvitationSheet onClose={invitationSheet.close} />}
    </StackScreen>
  );
}
