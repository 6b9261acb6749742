import { PORTAL_ACTOR_ID, SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { Member } from '@tonnebook/shared/records/team';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords, type RecordListState } from './data/useRecords';

const MEMBER_PAGE_SIZE = 200;

/** Every member of the company, deactivated ones included, by name. */
export function useMembers(): RecordListState<Member> {
  const members = useRecords(
    { collection: 'members', orderBy: [['name', 'asc']] },
    { pageSize: MEMBER_PAGE_SIZE },
  );
  const { data, hasMore, loadMore } = members;
  useEffect(() => {
    if (hasMore) loadMore();
  }, [data, hasMore, loadMore]);
  return members;
}

/** Returns a function from a member id, or an `updatedBy` value, to a display name. */
export function useMemberNames(): (memberId: string) => string {
  const { t } = useTranslation();
  const members = useMembers().data;
  return useCallback(
    (memberId) => {
      if (memberId === SYSTEM_ACTOR_ID) return t('common.appName');
      if (memberId === PORTAL_ACTOR_ID) return t('common.portalActor');
      if (!members) return '';
      return members.find((member) => member.id === memberId)?.name ?? t('common.formerMember');
    },
    [members, t],
  );
}
