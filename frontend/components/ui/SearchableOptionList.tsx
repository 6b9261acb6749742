import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import NoMatchState from './NoMatchState';
import { moveRecentOptionsFirst, searchOptions, type PickerOption } from './pickerOptions';
import PickerRow from './PickerRow';
import SearchInput from './SearchInput';

export type OptionListProps = {
  options: readonly PickerOption[];
  selectedValues: readonly string[];
  onSelect(value: string): void;
  isMultiple?: boolean;
  recentValues?: readonly string[];
  /** Offers the search text itself as a value. */
  allowsCustomValue?: boolean;
};

export default function SearchableOptionList({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  recentValues = [],
  allowsCustomValue,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // Rows keep their order while the user ticks them.
  const [topValues] = useState(() => [...new Set([...selectedValues, ...recentValues])]);
  const typedText = searchText.trim();
  const matches = typedText
    ? searchOptions(options, typedText)
    : moveRecentOptionsFirst(options, topValues, {
        recent: t('common.recent'),
        other: t('common.all'),
      });
  const isCustomValueOffered =
    allowsCustomValue &&
    typedText &&
    !options.some((option) => option.value.toLowerCase() === typedText.toLowerCase());
  const rows: readonly PickerOption[] = isCustomValueOffered
    ? [...matches, { value: typedText, label: t('common.useTypedText', { typedText }) }]
    : matches;

  function renderOption({ item, index }: ListRenderItemInfo<PickerOption>): ReactElement {
    return (
      <>
        {item.section !== rows[index - 1]?.section && (
          <AppText role="heading" variant="label" color="muted" style={styles.section}>
            {item.section}
          </AppText>
        )}
        <PickerRow
          option={item}
          isSelected={selectedValues.includes(item.value)}
          isMultiple={isMultiple}
          onSelect={onSelect}
        />
      </>
    );
  }

  return (
    <>
      <SearchInput
        label={t(allowsCustomValue ? 'common.searchOrType' : 'common.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <BottomSheetFlatList
        data={rows}
        keyExtractor={(option: PickerOption) => option.value}
        renderItem={renderOption}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <NoMatchState searchText={typedText} onClear={() => setSearchText('')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
