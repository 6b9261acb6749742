import type { RecordTypes } from '@tonnebook/shared/collections';
import type { QueryDefinition } from '@tonnebook/shared/query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import RecordGroup from '../data/RecordGroup';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import Sheet from '../ui/Sheet';
import { ROW_RENDERERS, type ListedCollection } from './rowRenderers';

type Props<Name extends ListedCollection> = {
  title: string;
  /** How the figure is calculated. */
  explanation: string;
  query: QueryDefinition<Name>;
  renderRow?(record: RecordTypes[Name]): ReactElement;
  onClose(): void;
};

/** Lists the records behind a figure. It hides while a row's screen is open, and returns after. */
export default function DrillDownSheet<Name extends ListedCollection>({
  title,
  explanation,
  query,
  renderRow,
  onClose,
}: Props<Name>): ReactElement | null {
  const { t } = useTranslation();
  const list = useRecords(query);
  if (!useIsFocused()) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="caption" color="muted">
        {explanation}
      </AppText>
      <RecordGroup
        list={list}
        renderRow={renderRow ?? ROW_RENDERERS[query.collection]}
        emptyState={
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title={t('dashboard.noRecords.title')}
            message={t('dashboard.noRecords.message')}
            isCompact
          />
        }
      />
    </Sheet>
  );
}
