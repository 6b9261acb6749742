import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import AppText from './AppText';
import BareTextInput, { type BareTextInputProps } from './BareTextInput';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';

/** `setFocusTo` reports no result. An input that has not blurred by this time is the last one. */
const FOCUS_CHANGE_TIMEOUT_MS = 250;

export type LabelledTextInputProps = FieldFrameProps &
  BareTextInputProps & { unit?: string; trailing?: ReactNode };

/** The return key moves to the next input or closes the keyboard, unless `onSubmitEditing` is given. */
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
  const dismissTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function focusNextInput(): void {
    KeyboardController.setFocusTo('next');
    clearTimeout(dismissTimerRef.current);
    dismissTimerRef.current = setTimeout(
      () => KeyboardController.dismiss(),
      FOCUS_CHANGE_TIMEOUT_MS,
    );
  }

  const returnKeyProps: BareTextInputProps =
    inputProps.multiline || inputProps.onSubmitEditing
      ? {}
      : {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: focusNextInput,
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
          clearTimeout(dismissTimerRef.current);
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
