import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import type { Member } from '@tonnebook/shared/records/team';
import type { Role } from '@tonnebook/shared/roles';
import { isLastActiveAdmin } from '@tonnebook/shared/team/admins';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useMembers } from '../../hooks/useMembers';
import { useSheetState } from '../../hooks/useSheetState';
import ReassignWorkSheet from '../crm/ReassignWorkSheet';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import Button from '../ui/Button';
import DetailRow from '../ui/DetailRow';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import PickerSheet from '../ui/PickerSheet';
import RowGroup from '../ui/RowGroup';
import MemberHeader from './MemberHeader';
import { useRoleOptions } from './useRoleOptions';

type Props = { member: Member };

export default function MemberDetail({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().tenant;
  const members = useMembers().data;
  const roleOptions = useRoleOptions();
  const roleSheet = useSheetState();
  const reassignSheet = useSheetState();
  const { changeRoleAction, deactivateAction, reactivateAction } = useMemberActions(
    member,
    reassignSheet.open,
  );
  const isLastAdmin = members !== undefined && isLastActiveAdmin(member, members);

  function renderPrimaryButton(): ReactNode {
    if (isLastAdmin || member.deletedAt) return null;
    return member.active ? (
      <Button label={t('team.member.changeRole')} icon="key-outline" onPress={roleSheet.open} />
    ) : (
      <Button
        label={t('team.member.reactivate')}
        icon="refresh-outline"
        onPress={reactivateAction.run}
      />
    );
  }

  return (
    <StackScreen title={t('team.member.title')} footer={renderPrimaryButton()}>
      <RelatedWrites recordId={member.id} />
      <MemberHeader member={member} />
      {isLastAdmin && <Notice tone="info" message={t('team.member.lastAdminNotice')} />}
      {member.deletedAt !== undefined && (
        <Notice tone="info" message={t('team.member.deletedNotice')} />
      )}
      <RowGroup>
        <ListRow
          title={t(`common.role.${member.role}`)}
          subtitle={t(`team.roleDescription.${member.role}`)}
        />
        <DetailRow
          label={t('team.member.joined')}
          value={formatDate(getBusinessDate(member.createdAt, timeZone))}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('team.member.activity')}
          subtitle={t('team.member.activityHint')}
          leading={<IconCircle icon="shield-checkmark-outline" tone="info" />}
          onPress={() => router.push({ pathname: '/audit-log', params: { userId: member.id } })}
        />
        <ListRow
          title={t('team.member.reassign')}
          subtitle={t('team.member.reassignHint')}
          leading={<IconCircle icon="swap-horizontal-outline" tone="copper" />}
          onPress={reassignSheet.open}
        />
        {member.active && !isLastAdmin && (
          <ListRow
            title={t('team.member.deactivate')}
            titleColor="danger"
            subtitle={t('team.member.deactivateHint')}
            leading={<IconCircle icon="person-remove-outline" tone="danger" />}
            onPress={deactivateAction.run}
          />
        )}
      </RowGroup>
      {roleSheet.isOpen && (
        <PickerSheet
          title={t('team.member.changeRole')}
          options={roleOptions}
          selectedValues={[member.role]}
          onSelect={(role) => changeRoleAction.run(role as Role)}
          onClose={roleSheet.close}
        />
      )}
      {reassignSheet.isOpen && <ReassignWorkSheet member={member} onClose={reassignSheet.close} />}
    </StackScreen>
  );
}
