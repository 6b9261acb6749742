import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import DateInput from '../../../components/ui/DateInput';
import SheetHost from '../../../components/ui/SheetHost';
import { pressButton } from '../../support/renderApp';

const PICKERS = {
  ios: {
    getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    confirmValue: () => pressButton('Done'),
    clearValue: () => pressButton('Clear'),
  },
  android: {
    getProps: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
    // The dialog reports a value only after its own OK button.
    confirmValue: () => undefined,
    clearValue: () => act(async () => PICKERS.android.getProps().onNeutralButtonPress()),
  },
};
const picker = PICKERS[Platform.OS];

async function openPicker(props) {
  const onChange = jest.fn();
  renderRouter({
    index: () => (
      <SheetHost>
        <DateInput label="Due" onChange={onChange} {...props} />
      </SheetHost>
    ),
  });
  await pressButton(/^Due/);
  return onChange;
}

it('opens on the current date', async () => {
  await openPicker({ value: '2027-03-31' });

  expect(picker.getProps().value.toDateString()).toBe('Wed Mar 31 2027');
});

it.each([
  ['date', '2027-04-01'],
  ['time', '23:45'],
])('reports the local %s that was picked', async (mode, expected) => {
  const onChange = await openPicker({ mode, value: '' });

  act(() => picker.getProps().onValueChange({}, new Date(2027, 3, 1, 23, 45)));
  await picker.confirmValue();

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('clears an optional date', async () => {
  const onChange = await openPicker({ value: '2027-03-31', isClearable: true });

  await picker.clearValue();

  expect(onChange.mock.calls).toEqual([['']]);
});
