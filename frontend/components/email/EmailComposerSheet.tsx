import { composedEmailSchema, type ComposedEmail } from '@tonnebook/shared/commands/messaging';
import type { EncodedFile } from '@tonnebook/shared/files';
import type { RecordLink } from '@tonnebook/shared/records/base';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { getEmailDraftKey, useEmailWrite, useSenderVerification } from '../../hooks/useEmails';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import AttachmentRow from './AttachmentRow';

type Props = {
  related: RecordLink;
  defaults: ComposedEmail;
  /** A PDF. `createFile` runs when the user sends the email. */
  attachment?: { fileName: string; createFile(): Promise<EncodedFile> };
  /** Called once the server or the write queue holds the email. */
  onSent?(): void;
  onClose(): void;
};

/** Open it through `useSheetState(getEmailDraftKey(related))`. */
export default function EmailComposerSheet({
  related,
  defaults,
  attachment,
  onSent,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const verifySender = useSenderVerification();
  const buildEmailWrite = useEmailWrite();
  const form = useQueuedForm({
    draftKey: getEmailDraftKey(related),
    schema: composedEmailSchema,
    defaultValues: defaults,
    async buildWrite({ values, newRecordId }) {
      await verifySender();
      return buildEmailWrite(newRecordId, { ...values, related }, await attachment?.createFile());
    },
    successMessage: t('messaging.composer.accepted'),
    onSaved() {
      onSent?.();
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('messaging.composer.title')}
      onClose={onClose}
      form={form}
      submitLabel={t('messaging.composer.send')}
    >
      <TextField control={control} name="to" label={t('messaging.fields.to')} kind="email" />
      <TextField control={control} name="subject" label={t('messaging.fields.subject')} />
      <TextField
        control={control}
        name="body"
        label={t('messaging.fields.body')}
        hint={t('messaging.composer.replyHint', { email: member.email })}
        multiline
        style={styles.body}
      />
      {attachment && <AttachmentRow fileName={attachment.fileName} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
