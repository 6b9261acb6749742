import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { noteInputSchema } from '@tonnebook/shared/crm/notes';
import type { Note } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useAction } from '../../hooks/useAction';
import { getNoteDraftKey, useNoteWrites } from '../../hooks/useNotes';
import { requestConfirmation } from '../../services/confirmation';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import IconButton from '../ui/IconButton';

type Props = { buyer: Buyer; note?: Note; onClose(): void };

export default function NoteFormSheet({ buyer, note, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildCreateWrite, buildUpdateWrite, buildDeleteWrite } = useNoteWrites(buyer);
  const form = useQueuedForm({
    draftKey: getNoteDraftKey(note?.id ?? buyer.id),
    schema: noteInputSchema,
    defaultValues: { text: note?.text ?? '' },
    version: note?.version,
    buildWrite: ({ values: { text }, newRecordId, version }) =>
      note ? buildUpdateWrite(note, text, version) : buildCreateWrite(newRecordId, text),
    successMessage: t('crm.notes.saved'),
    onSaved: onClose,
  });
  const deleteAction = useAction(async (noteId: string) => {
    await requestConfirmation({
      title: t('crm.notes.deleteTitle', { company: buyer.company }),
      message: t('crm.notes.deleteMessage'),
      confirmLabel: t('crm.notes.delete'),
      isDestructive: true,
    });
    onClose();
    await submitWrite(buildDeleteWrite(noteId), t('crm.notes.deleted'));
  });

  return (
    <FormSheet
      title={t(note ? 'crm.notes.edit' : 'crm.notes.add')}
      form={form}
      submitLabel={t('crm.notes.save')}
      summary={
        note && (
          <IconButton
            icon="trash-outline"
            label={t('crm.notes.delete')}
            onPress={() => deleteAction.run(note.id)}
          />
        )
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('crm.notes.note')}
        placeholder={t('crm.notes.placeholder')}
        multiline
      />
    </FormSheet>
  );
}
