import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { RecordLink } from '@tonnebook/shared/records/base';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import { openRecord } from '../../utils/navigation';
import RecordGroup from '../data/RecordGroup';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';

type Props<Name extends CollectionName> = {
  query: QueryDefinition<Name>;
  getRowProps(record: RecordTypes[Name]): ComponentProps<typeof ListRow>;
  onNavigate(): void;
};

export default function ComponentRecords<Name extends RecordLink['collection']>({
  query,
  getRowProps,
  onNavigate,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();

  function handlePress(id: string): void {
    onNavigate();
    openRecord({ collection: query.collection, id });
  }

  return (
    <RecordGroup
      list={useRecords(query)}
      renderRow={(record) => (
        <ListRow {...getRowProps(record)} onPress={() => handlePress(record.id)} />
      )}
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          tone="neutral"
          title={t('reports.performance.nothingToMeasure')}
          message={t('reports.performance.noRecords')}
          isCompact
        />
      }
    />
  );
}
