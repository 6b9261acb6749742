import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordListState } from '../../hooks/data/useRecords';
import Button from '../ui/Button';
import RowGroup from '../ui/RowGroup';
import QueryView from './QueryView';

type Props<Item> = {
  list: RecordListState<Item>;
  renderRow(record: Item): ReactElement;
  emptyState: ReactElement | null;
};

/** A list inside a detail screen or a sheet: one card of rows, with "Show more". */
export default function RecordGroup<Item extends { id: string }>({
  list,
  renderRow,
  emptyState,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={list} isCompact>
      {(records) =>
        records.length === 0 ? (
          emptyState
        ) : (
          <>
            <RowGroup>
              {records.map((record) => (
                <Fragment key={record.id}>{renderRow(record)}</Fragment>
              ))}
            </RowGroup>
            {list.hasMore && (
              <Button
                label={t('common.showMore')}
                variant="text"
                isCompact
                onPress={list.loadMore}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
