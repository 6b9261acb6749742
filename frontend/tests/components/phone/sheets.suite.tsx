import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { requestConfirmation } from '../../../services/confirmation';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const TITLE_LABEL = 'What needs doing';
const CONFIRMATION = { title: 'Are you sure?', message: '', confirmLabel: 'Yes' };

async function openTaskSheet() {
  await renderApp('/tasks');
  await pressButton('Add task');
}

async function openConfirmationSheet() {
  act(() => void requestConfirmation(CONFIRMATION).catch(() => undefined));
  await advanceTime();
}

function listSheets() {
  return screen.UNSAFE_queryAllByType(BottomSheet);
}

it('hides a sheet while another screen covers its own', async () => {
  await openTaskSheet();

  act(() => router.push('/notifications'));
  await advanceTime();

  expect(listSheets()).toHaveLength(0);
});

it('shows the sheet with its input again on return', async () => {
  await openTaskSheet();
  fireEvent.changeText(screen.getByLabelText(TITLE_LABEL), 'Call back');

  act(() => router.push('/notifications'));
  act(() => router.back());

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Call back');
});

it('exposes only the top sheet to screen readers', async () => {
  await openTaskSheet();

  await openConfirmationSheet();

  expect(screen.getByText(CONFIRMATION.confirmLabel)).toBeOnTheScreen();
  expect(screen.queryByLabelText(TITLE_LABEL)).toBeNull();
});

it('keeps the state of the top sheet when the one below it closes', async () => {
  await openTaskSheet();
  await openConfirmationSheet();
  const [lowerSheet, { instance: expectedInstance }] = listSheets();

  act(() => lowerSheet.props.onClose());
  await advanceTime();

  expect(listSheets().map(({ instance }) => instance === expectedInstance)).toEqual([true]);
});

it('removes a sheet whose closing animation is interrupted', async () => {
  await openTaskSheet();

  act(() => listSheets()[0].props.onAnimate(0, -1));
  await advanceTime(500);

  expect(listSheets()).toHaveLength(0);
});

it('scrolls to the focused input when the keyboard shortens a sheet', async () => {
  await openTaskSheet();
  const scrollView = listSheets()[0].findAllByType(BottomSheetScrollView)[0];
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onMeasured) => onMeasured(0, 400, 300, 48),
  });

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 180, animated: false });
});
