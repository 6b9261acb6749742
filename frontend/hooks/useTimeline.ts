import { mergeTimelinePages } from '@tonnebook/shared/crm/timeline';
import type { Activity, Note } from '@tonnebook/shared/records/crm';
import { combineQueryStates } from './data/queryState';
import { useRecords, type RecordListState } from './data/useRecords';

const PAGE_SIZE = 10;

export type TimelineEntry = Note | Activity;

/** The notes and server-written activities of a lead or customer as one list, newest first. */
export function useTimeline(buyerId: string): Omit<RecordListState<TimelineEntry>, 'collection'> {
  const query = {
    filters: [['linkedId', '==', buyerId]],
    orderBy: [['createdAt', 'desc']],
  } as const;
  const lists: RecordListState<TimelineEntry>[] = [
    useRecords({ ...query, collection: 'notes' }, { pageSize: PAGE_SIZE }),
    useRecords({ ...query, collection: 'activities' }, { pageSize: PAGE_SIZE }),
  ];
  const entries = mergeTimelinePages(
    lists.map(({ data = [], hasMore }) => ({ records: data, hasMore })),
  );
  return {
    ...combineQueryStates(lists),
    // Offline, one cached list is enough to show.
    data: entries.length > 0 || lists.every((list) => list.data) ? entries : undefined,
    hasMore: lists.some((list) => list.hasMore),
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}
