import { EMAIL_STATUSES, type EmailStatus } from '@tonnebook/shared/records/messaging';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../../components/data/RecordList';
import EmailLogRow from '../../../components/email/EmailLogRow';
import ListToolbar from '../../../components/layout/ListToolbar';
import StackScreen from '../../../components/layout/StackScreen';
import EmptyState from '../../../components/ui/EmptyState';
import { useEmailLogs } from '../../../hooks/useEmails';
import { useListFilters } from '../../../hooks/useListFilters';
import { useMemberNames } from '../../../hooks/useMembers';

export default function EmailLogScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<EmailStatus>();
  const emails = useEmailLogs(filters.status);
  const getMemberName = useMemberNames();

  return (
    <StackScreen
      title={t('messaging.log.title')}
      toolbar={<ListToolbar filters={filters} statuses={EMAIL_STATUSES} />}
      hasOwnList
    >
      <RecordList
        list={emails}
        filters={filters}
        shape="cards"
        renderRow={(email) => (
          <EmailLogRow email={email} senderName={getMemberName(email.senderId)} />
        )}
        emptyState={
          <EmptyState
            icon="mail-outline"
            title={t('messaging.log.empty.title')}
            message={t('messaging.log.empty.message')}
            action={{
              label: t('messaging.log.empty.action'),
              onPress: () => router.dismissTo('/leads'),
            }}
          />
        }
      />
    </StackScreen>
  );
}
