import { parseAmountInput, parseQuantityInput } from '@tonnebook/shared/decimalInput';
import { formatAmount } from '@tonnebook/shared/format';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getDeviceDecimalSeparator } from '../../services/deviceLocale';
import LabelledTextInput, { type LabelledTextInputProps } from '../ui/LabelledTextInput';
import { useField, type FieldBinding } from './useField';

/** `quantity` is for tonnes, rates and percentages, which follow the device's decimal separator. */
type DecimalKind = 'money' | 'quantity';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  LabelledTextInputProps & { kind: DecimalKind };

/** Text that is not a number is returned as it is, for the schema to reject. */
function parseText(text: string, kind: DecimalKind): string {
  return (
    (kind === 'money'
      ? parseAmountInput(text)
      : parseQuantityInput(text, getDeviceDecimalSeparator())) ?? text.trim()
  );
}

function formatValue(value: string, kind: DecimalKind): string {
  if (kind === 'quantity') return value.replace('.', getDeviceDecimalSeparator());
  return /^-?\d+(\.\d{1,2})?$/.test(value) ? formatAmount(value) : value;
}

/** The form value is a decimal string, or the empty string. The parsed value is shown on blur. */
export default function DecimalField<Values extends FieldValues>({
  control,
  name,
  kind,
  ...inputProps
}: Props<Values>): ReactElement {
  const { ref, value, onChange, onBlur, errorMessage } = useField({ control, name });
  const [typedText, setTypedText] = useState<string>();
  const isTyping = typedText !== undefined && parseText(typedText, kind) === value;
  return (
    <LabelledTextInput
      inputMode="decimal"
      selectTextOnFocus
      {...inputProps}
      ref={ref}
      value={isTyping ? typedText : formatValue(value, kind)}
      errorMessage={errorMessage}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseText(text, kind));
      }}
      onBlur={() => {
        setTypedText(undefined);
        onBlur();
      }}
    />
  );
}
