import type { ErrorCode } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { useEffect, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import type * as z from 'zod';
import { getErrorMessage } from '../../services/errorMessages';
import { useAction } from '../useAction';
import { buildSchemaResolver } from './schemaResolver';

/** What `FormScreen` and `FormSheet` need of a form. */
export interface FormStatus {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
  /** Present while the form shows a draft from an earlier visit. */
  discardRestoredDraft?(): void;
}

export interface AppForm<Values extends FieldValues> extends FormStatus {
  control: Control<Values>;
  methods: UseFormReturn<Values>;
}

export interface AppFormOptions<Values extends FieldValues> {
  /** Its input and output types are the same: it validates and trims, and does not convert. */
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Values>;
  /** Shows these error codes under a field instead of above the submit button. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
  onSubmit(values: NoInfer<Values>): unknown;
}

/** A form that keeps no draft, as one with a password must. See also `useDraftForm`. */
export function useAppForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  onSubmit,
}: AppFormOptions<Values>): AppForm<Values> {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const methods = useForm<Values>({
    resolver: buildSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
  });

  const fieldErrorsMessage = t('validation.checkFields');
  const { subscribe } = methods;
  useEffect(() => {
    if (errorMessage !== fieldErrorsMessage) return undefined;
    return subscribe({
      formState: { errors: true },
      callback({ errors }) {
        if (errors && Object.keys(errors).length === 0) setErrorMessage(undefined);
      },
    });
  }, [subscribe, errorMessage, fieldErrorsMessage]);

  useEffect(() => {
    // VoiceOver has no live regions.
    if (errorMessage && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  function showError(error: unknown): void {
    const fieldName = error instanceof AppError ? errorFields?.[error.code] : undefined;
    if (fieldName) methods.setError(fieldName, { type: 'manual', message: getErrorMessage(error) });
    else setErrorMessage(getErrorMessage(error));
  }

  const { run, isRunning } = useAction(() => {
    setErrorMessage(undefined);
    return methods.handleSubmit(
      (values) => onSubmit(values),
      () => setErrorMessage(fieldErrorsMessage),
    )();
  }, showError);

  return {
    control: methods.control,
    methods,
    submit: () => run(),
    isSubmitting: isRunning,
    errorMessage,
  };
}
