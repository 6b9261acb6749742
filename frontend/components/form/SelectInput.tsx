import { useState, type ReactElement } from 'react';
import { useRecentChoices } from '../../hooks/useRecentChoices';
import type { FieldFrameProps } from '../ui/FieldFrame';
import type { PickerOption } from '../ui/pickerOptions';
import PickerSheet from '../ui/PickerSheet';
import SelectBox from '../ui/SelectBox';

export type SelectProps = FieldFrameProps & {
  options: readonly PickerOption[];
  placeholder?: string;
  allowsCustomValue?: boolean;
  /** Pickers with the same name share their recent choices. */
  pickerName?: string;
};

type Props<Value extends string | string[]> = SelectProps & {
  value: Value;
  onChange(value: Value): void;
};

/** A picker outside a form, as in a filter sheet. An array `value` allows several choices. */
export default function SelectInput<Value extends string | string[]>({
  value,
  onChange,
  options,
  allowsCustomValue,
  pickerName,
  ...boxProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { recentValues, rememberValue } = useRecentChoices(pickerName);
  const isMultiple = Array.isArray(value);
  const selectedValues: string[] = isMultiple ? value : [value];
  const customValues = allowsCustomValue
    ? [...new Set([...selectedValues, ...recentValues])].filter(
        (candidate) => candidate && !options.some((option) => option.value === candidate),
      )
    : [];
  const allOptions = [
    ...options,
    ...customValues.map((customValue) => ({ value: customValue, label: customValue })),
  ];
  const valueText = selectedValues
    .flatMap((selected) => allOptions.find((option) => option.value === selected)?.label ?? [])
    .join(', ');

  function handleSelect(pickedValue: string): void {
    const isDeselection = isMultiple && selectedValues.includes(pickedValue);
    if (!isDeselection) rememberValue(pickedValue);
    const toggledValues = isDeselection
      ? selectedValues.filter((selected) => selected !== pickedValue)
      : [...selectedValues, pickedValue];
    onChange((isMultiple ? toggledValues : pickedValue) as Value);
  }

  return (
    <>
      <SelectBox {...boxProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={boxProps.label}
          options={allOptions}
          selectedValues={selectedValues}
          recentValues={recentValues}
          isMultiple={isMultiple}
          allowsCustomValue={allowsCustomValue}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
