import type { ParseKeys } from 'i18next';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { i18n } from '../../services/i18n';

export type FieldBinding<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A schema's message is a locale key. A `manual` error already holds the user's words. */
function translateFieldError(error: FieldError | undefined): string | undefined {
  if (!error || error.type === 'manual') return error?.message;
  return i18n.t([error.message as ParseKeys, 'validation.invalid']);
}

export function useField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ControllerRenderProps<Values> & { errorMessage: string | undefined } {
  const { field, fieldState } = useController(binding);
  return { ...field, errorMessage: translateFieldError(fieldState.error) };
}
