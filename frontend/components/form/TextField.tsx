import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import LabelledTextInput, { type LabelledTextInputProps } from '../ui/LabelledTextInput';
import { useField, type FieldBinding } from './useField';

const KEYBOARD_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  LabelledTextInputProps & { kind?: keyof typeof KEYBOARD_PRESETS };

export default function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { ref, value, onChange, onBlur, errorMessage } = useField({ control, name });
  return (
    <LabelledTextInput
      {...KEYBOARD_PRESETS[kind]}
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorMessage}
    />
  );
}
