import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from '../../support/renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
