import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import RecordList from '../data/RecordList';
import NotFoundState from '../layout/NotFoundState';
import StackScreen from '../layout/StackScreen';
import AppText from '../ui/AppText';
import MemberPolicyRow from './MemberPolicyRow';

export default function PolicyMemberList(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('reports.policies.title')} hasOwnList>
      <RecordList
        list={useRecords({ collection: 'members', orderBy: [['name', 'asc']] })}
        header={<AppText color="muted">{t('reports.policies.introduction')}</AppText>}
        renderRow={(member) => <MemberPolicyRow member={member} />}
        emptyState={<NotFoundState />}
      />
    </StackScreen>
  );
}
