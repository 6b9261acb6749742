import type { Buyer } from '@tonnebook/shared/crm/buyers';
import type { Note } from '@tonnebook/shared/records/crm';
import type { Instant } from '@tonnebook/shared/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMembers';
import { getNoteDraftKey } from '../../hooks/useNotes';
import { useEditedDraftKey } from '../../hooks/useSheetState';
import { useTimeline, type TimelineEntry } from '../../hooks/useTimeline';
import QueryView from '../data/QueryView';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import { getActivityAppearance } from './entryAppearance';
import NoteSheet from './NoteSheet';
import TimelineRow from './TimelineRow';

type Props = {
  buyer: Buyer;
  /** Ends the timeline with "Lead added" or "Customer added" at this time. */
  addedAt?: Instant;
};

function isNote(entry: TimelineEntry): entry is Note {
  return 'text' in entry;
}

export default function Timeline({ buyer, addedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const timeline = useTimeline(buyer.id);
  const [openDraftKey, setOpenDraftKey] = useState(useEditedDraftKey());
  const newNoteKey = getNoteDraftKey(buyer.id);
  const openNote = timeline.data
    ?.filter(isNote)
    .find(({ id }) => getNoteDraftKey(id) === openDraftKey);

  function renderEntry(entry: TimelineEntry): ReactElement {
    const { id, createdAt } = entry;
    return isNote(entry) ? (
      <TimelineRow
        key={id}
        icon="document-text-outline"
        tone="info"
        title={entry.text}
        caption={t('crm.notes.note')}
        authorName={getMemberName(entry.authorId)}
        createdAt={createdAt}
        onPress={() => setOpenDraftKey(getNoteDraftKey(id))}
      />
    ) : (
      <TimelineRow
        key={id}
        {...getActivityAppearance(entry.event, getMemberName)}
        authorName={getMemberName(entry.actorId)}
        createdAt={createdAt}
      />
    );
  }

  return (
    <>
      <Card onPress={() => setOpenDraftKey(newNoteKey)}>
        <Row>
          <Icon name="create-outline" color="muted" />
          <AppText color="muted">{t('crm.notes.add')}</AppText>
        </Row>
      </Card>
      <QueryView query={timeline} isCompact>
        {(entries) => (
          <RowGroup>
            {entries.map(renderEntry)}
            {addedAt !== undefined && !timeline.hasMore && (
              <TimelineRow
                icon="person-add-outline"
                tone="neutral"
                title={t(`crm.timeline.created.${buyer.type}`)}
                createdAt={addedAt}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {timeline.hasMore && (
        <Button label={t('common.showMore')} variant="text" isCompact onPress={timeline.loadMore} />
      )}
      {(openNote !== undefined || openDraftKey === newNoteKey) && (
        <NoteSheet buyer={buyer} note={openNote} onClose={() => setOpenDraftKey(undefined)} />
      )}
    </>
  );
}
