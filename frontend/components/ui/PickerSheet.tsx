import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import Button from './Button';
import PickerRow from './PickerRow';
import SearchableOptionList, { type OptionListProps } from './SearchableOptionList';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

type Props = OptionListProps & { title: string; onClose(): void };

/** A single choice closes the sheet. A multiple choice calls `onSelect` for each toggled value. */
export default function PickerSheet({ title, onClose, ...listProps }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { options, selectedValues, isMultiple, allowsCustomValue } = listProps;
  const doneButton = isMultiple && <Button label={t('common.done')} onPress={onClose} />;

  function handleSelect(value: string): void {
    listProps.onSelect(value);
    if (!isMultiple) onClose();
  }

  if (allowsCustomValue || options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} hasOwnList>
        <View style={[styles.list, { paddingBottom: insets.bottom + SPACING.sm }]}>
          <SearchableOptionList {...listProps} onSelect={handleSelect} />
          {doneButton}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option) => (
          <PickerRow
            key={option.value}
            option={option}
            isSelected={selectedValues.includes(option.value)}
            isMultiple={isMultiple}
            onSelect={handleSelect}
          />
        ))}
      </View>
      {doneButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
