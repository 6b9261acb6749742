import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import AppText from './AppText';
import BareTextInput, { type BareTextInputProps } from './BareTextInput';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';

export type LabelledTextInputProps = FieldFrameProps &
  BareTextInputProps & { unit?: string; trailing?: ReactNode };

/** The return key moves to the next input, unless `onSubmitEditing` is given. */
export default function LabelledTextInput({
  label,
  errorMessage,
  hint,
  icon,
  isDisabled,
  unit,
  trailing,
  ...inputProps
}: LabelledTextInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: BareTextInputProps =
    inputProps.multiline || inputProps.onSubmitEditing
      ? {}
      : {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        };
  return (
    <FieldFrame
      label={label}
      errorMessage={errorMessage}
      hint={hint}
      icon={icon}
      isDisabled={isDisabled}
      isFocused={isFocused}
    >
      <BareTextInput
        aria-label={label}
        readOnly={isDisabled}
        {...inputProps}
        {...returnKeyProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {Boolean(unit) && (
        <AppText variant="caption" color="muted">
          {unit}
        </AppText>
      )}
      {trailing}
    </FieldFrame>
  );
}
