import type { Member } from '@tonnebook/shared/records/team';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import MemberBadge from './MemberBadge';

type Props = { member: Member };

export default memo(function MemberRow({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useSession().member.id === member.id;
  return (
    <ListRow
      title={isCurrentUser ? t('team.users.ownName', { name: member.name }) : member.name}
      subtitle={member.email}
      leading={<Avatar name={member.name} />}
      trailing={<MemberBadge member={member} />}
      hasChevron={false}
      onPress={() => router.push(`/users/${member.id}`)}
    />
  );
});
