import { useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext';
import type { WriteOutcome } from '../../services/writeQueue/submitWrite';
import type { WriteRequest } from '../../services/writeQueue/writeRequests';
import { useSubmitWrite } from '../data/useSubmitWrite';
import type { AppForm } from './useAppForm';
import { useDraftForm, type DraftFormOptions, type Submission } from './useDraftForm';

interface QueuedFormOptions<Values extends FieldValues> extends Omit<
  DraftFormOptions<Values>,
  'onSubmit'
> {
  /** May ask for confirmation, and may throw an `AppError` or a `CancellationError`. */
  buildWrite(submission: Submission<NoInfer<Values>>): WriteRequest | Promise<WriteRequest>;
  successMessage: string;
  onSaved(outcome: WriteOutcome & { recordId: string }): void;
}

/** The default form: it keeps a draft and submits through the write queue, so it works offline. */
export function useQueuedForm<Values extends FieldValues>({
  buildWrite,
  successMessage,
  onSaved,
  ...options
}: QueuedFormOptions<Values>): AppForm<Values> {
  const { drafts } = useSession().workspace;
  const submitWrite = useSubmitWrite();
  const pathname = usePathname();
  const params = useLocalSearchParams();
  const navigation = useNavigation();
  const { draftKey } = options;
  // On a slow network the user can leave before the server answers.
  const mountStateRef = useRef<'mounted' | 'formClosed' | 'screenClosed'>('mounted');

  useEffect(() => {
    mountStateRef.current = 'mounted';
    return () => {
      mountStateRef.current = navigation.isFocused() ? 'formClosed' : 'screenClosed';
    };
  }, [navigation]);

  return useDraftForm({
    ...options,
    async onSubmit(submission) {
      const { draft } = submission;
      const request = await buildWrite(submission);
      const outcome = await submitWrite(
        { ...request, form: { draftKey, draft, pathname, params } },
        successMessage,
        {
          removeDraft: () => drafts.removeDraft(draftKey),
          async restoreDraft() {
            if (mountStateRef.current !== 'mounted') return false;
            await drafts.saveDraft(draftKey, draft);
            return true;
          },
        },
      );
      // `onSaved` navigates, and would close whichever screen the user has opened since.
      if (mountStateRef.current !== 'screenClosed')
        onSaved({ ...outcome, recordId: request.recordId });
    },
  });
}
