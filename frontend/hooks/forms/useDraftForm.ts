import { pickChangedFields } from '@tonnebook/shared/changedFields';
import { hasErrorCode } from '@tonnebook/shared/errors';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext';
import type { Draft } from '../../services/drafts';
import { useLatestRef } from '../useLatestRef';
import { useAppForm, type AppForm, type AppFormOptions } from './useAppForm';

export interface Submission<Values> {
  values: Values;
  /** The fields that the user changed from `defaultValues`. */
  changes: Partial<Values>;
  /** The id for a record that the form creates. */
  newRecordId: string;
  /** The `version` option at the time the edit started. */
  version: number;
  draft: Draft;
}

export interface DraftFormOptions<Values extends FieldValues> extends Omit<
  AppFormOptions<Values>,
  'onSubmit'
> {
  /** Unique per form and record, such as `lead:new` or `payment:${receivableId}`. Fixed while mounted. */
  draftKey: string;
  /** The live version of the edited record, from which `defaultValues` are also taken. */
  version?: number;
  onSubmit(submission: Submission<NoInfer<Values>>): Promise<unknown>;
}

/** react-hook-form mutates its values in place, so a draft holds a deep copy. */
function copyChanges<Values extends FieldValues>(
  defaultValues: Values,
  values: Values,
): Partial<Values> {
  return JSON.parse(JSON.stringify(pickChangedFields(defaultValues, values)));
}

/** A form whose input survives leaving the screen and restarting the app, until it is submitted. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  version = 1,
  onSubmit,
  ...options
}: DraftFormOptions<Values>): AppForm<Values> {
  const { drafts } = useSession().workspace;
  const [restoredDraft, setRestoredDraft] = useState(() => drafts.getDraft(draftKey));
  const [newRecordId, setNewRecordId] = useState(() => restoredDraft?.newRecordId ?? randomUUID());
  const replacedOperationId = restoredDraft?.replacedOperationId;
  const latest = { defaultValues: options.defaultValues, version };
  const baselineRef = useRef(latest);
  const latestRef = useLatestRef(latest);

  /** Restarts the edit from the latest record, with `changes` applied. */
  function rebaseForm(changes: Partial<Values>): void {
    baselineRef.current = latestRef.current;
    form.methods.reset({ ...latestRef.current.defaultValues, ...changes });
  }

  async function clearDraft(): Promise<void> {
    setRestoredDraft(undefined);
    setNewRecordId(randomUUID());
    // The user may have reopened the form and started another draft during the submission.
    if (drafts.getDraft(draftKey)?.newRecordId === newRecordId) await drafts.removeDraft(draftKey);
  }

  const form: AppForm<Values> = useAppForm({
    ...options,
    defaultValues: { ...options.defaultValues, ...restoredDraft?.changes },
    async onSubmit(values) {
      const baseline = baselineRef.current;
      const changes = copyChanges(baseline.defaultValues, values);
      const draft = { changes, newRecordId, replacedOperationId };
      try {
        await onSubmit({ values, changes, newRecordId, version: baseline.version, draft });
      } catch (error) {
        if (hasErrorCode(error, 'stale-version')) rebaseForm(changes);
        throw error;
      }
      await clearDraft();
    },
  });

  const { subscribe } = form.methods;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = copyChanges(baselineRef.current.defaultValues, values);
          const request =
            Object.keys(changes).length > 0
              ? drafts.saveDraft(draftKey, { changes, newRecordId, replacedOperationId })
              : drafts.removeDraft(draftKey);
          // The draft stays in memory, and submitting reports full storage.
          request.catch(() => undefined);
        },
      }),
    [subscribe, drafts, draftKey, newRecordId, replacedOperationId],
  );

  function discardRestoredDraft(): void {
    rebaseForm({});
    void clearDraft();
  }

  return { ...form, discardRestoredDraft: restoredDraft && discardRestoredDraft };
}
