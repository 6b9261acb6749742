import { isManager } from '@tonnebook/shared/permissions';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import AppText from '../ui/AppText';
import Sheet from '../ui/Sheet';
import NoteFormSheet from './NoteFormSheet';

type Props = ComponentProps<typeof NoteFormSheet>;

/** The note's form for its author and for Managers, and its full text for anyone else. */
export default function NoteSheet({ buyer, note, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  if (!note || note.authorId === member.id || isManager(member)) {
    return <NoteFormSheet buyer={buyer} note={note} onClose={onClose} />;
  }
  return (
    <Sheet title={t('crm.notes.note')} onClose={onClose}>
      <AppText selectable>{note.text}</AppText>
    </Sheet>
  );
}
