import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@tonnebook/shared/format';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import Button from './Button';
import Column from './Column';
import type { FieldFrameProps } from './FieldFrame';
import SelectBox from './SelectBox';
import Sheet from './Sheet';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const BROWSER_INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export type DateInputProps = FieldFrameProps & {
  /** `YYYY-MM-DD`, or `HH:mm` in time mode; the empty string when not set. */
  value: string;
  onChange(value: string): void;
  mode?: 'date' | 'time';
  isClearable?: boolean;
};

function parseValue(value: string, mode: 'date' | 'time'): Date {
  if (!value) return new Date();
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-01T${value}`);
}

/** Opens the platform's picker: a dialog on Android, a sheet on iOS, the browser's own on the web. */
export default function DateInput({
  value,
  onChange,
  mode = 'date',
  isClearable,
  ...frameProps
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [sheetDate, setSheetDate] = useState<Date>();
  const boxProps = {
    ...frameProps,
    valueText: value && mode === 'date' ? formatDate(value) : value,
    trailingIcon: mode === 'date' ? 'calendar-outline' : 'time-outline',
  } as const;

  function commitDate(date: Date | undefined): void {
    setSheetDate(undefined);
    onChange(date ? format(date, VALUE_PATTERNS[mode]) : '');
  }

  function openPicker(): void {
    if (Platform.OS === 'ios') return setSheetDate(parseValue(value, mode));
    // Android reopens the keyboard after a dialog if an input still has the focus.
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      onValueChange: (_event, date) => commitDate(date),
      ...(isClearable && {
        neutralButton: { label: t('common.clear') },
        onNeutralButtonPress: () => commitDate(undefined),
      }),
    });
  }

  if (Platform.OS === 'web') {
    return (
      <View>
        <SelectBox {...boxProps} />
        <input
          type={mode}
          max={mode === 'date' ? '2099-12-31' : undefined}
          aria-label={frameProps.label}
          disabled={frameProps.isDisabled}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          style={BROWSER_INPUT_STYLE}
        />
      </View>
    );
  }
  return (
    <>
      <SelectBox {...boxProps} onPress={openPicker} />
      {sheetDate && (
        <Sheet title={frameProps.label} onClose={() => setSheetDate(undefined)} hasOwnGestures>
          <Column align="center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={sheetDate}
              onValueChange={(_event, date) => setSheetDate(date)}
              themeVariant={theme.scheme}
              accentColor={theme.tones.primary.text}
            />
          </Column>
          <Button label={t('common.done')} onPress={() => commitDate(sheetDate)} />
          {isClearable && (
            <Button
              label={t('common.clear')}
              variant="text"
              isCompact
              onPress={() => commitDate(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
