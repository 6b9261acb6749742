import type { ComposedEmail } from '@tonnebook/shared/commands/messaging';
import type { EncodedFile } from '@tonnebook/shared/files';
import type { RecordLink } from '@tonnebook/shared/records/base';
import type { EmailLog, EmailStatus } from '@tonnebook/shared/records/messaging';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { showToast } from '../services/toast';
import { buildCommandWrite, type WriteRequest } from '../services/writeQueue/writeRequests';
import { useExecuteCommand } from './data/useExecuteCommand';
import { useRecords, type RecordListState } from './data/useRecords';
import { useAction, type Action } from './useAction';

export function getEmailDraftKey(related: RecordLink): string {
  return `email:${related.id}`;
}

export function useEmailLogs(status: EmailStatus | undefined): RecordListState<EmailLog> {
  return useRecords({
    collection: 'emailLogs',
    filters: [['status', '==', status]],
    orderBy: [['createdAt', 'desc']],
  });
}

/**
 * Returns a function to await before any email to someone else. For an unverified user it opens
 * the code dialog; dismissing that throws `CancellationError`.
 */
export function useSenderVerification(): () => Promise<void> {
  const { t } = useTranslation();
  const { member } = useSession();
  const executeCommand = useExecuteCommand();
  return async () => {
    if (member.isEmailVerified) return;
    await executeCommand('verifyEmail', {}, { otpDescription: t('messaging.verifySender') });
  };
}

type BuildEmailWrite = (
  recordId: string,
  email: ComposedEmail & { related: RecordLink },
  file: EncodedFile | undefined,
) => WriteRequest;

export function useEmailWrite(): BuildEmailWrite {
  const { t } = useTranslation();
  const { localFiles } = useServices();
  return (recordId, email, file) => ({
    ...buildCommandWrite(
      {
        collection: 'emailLogs',
        recordId,
        parentIds: [email.related.id],
        label: t('messaging.composer.writeLabel', { recipient: email.to }),
      },
      'sendComposedEmail',
      // The write queue fills `base64` from `files` when it sends the command.
      { ...email, attachment: file && { fileName: file.fileName, base64: '' } },
    ),
    files: file && { kind: 'attachment', localUri: localFiles.saveFile(file) },
  });
}

export function useRetryEmail(emailId: string): Action<[]> {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const verifySender = useSenderVerification();
  return useAction(async () => {
    await verifySender();
    const { status } = await executeCommand('retryEmail', { emailId });
    showToast(t(`messaging.log.retryOutcome.${status}`), { isError: status === 'Failed' });
  });
}
