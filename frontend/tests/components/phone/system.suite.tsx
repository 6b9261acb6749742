import { getCurrentPositionAsync } from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Appearance } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { translateErrorCode } from '../../../services/errorMessages';
import { buildLead } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const records = { leads: [buildLead({ id: 'lead-1' })] };

describe('the Next key', () => {
  it('keeps the keyboard open when the focus moves on', async () => {
    await renderApp('/sign-in', { member: null });

    fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    fireEvent(screen.getByLabelText('Email'), 'blur');
    await advanceTime(500);

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
    expect(KeyboardController.dismiss).not.toHaveBeenCalled();
  });

  it('closes the keyboard when no input takes the focus', async () => {
    await renderApp('/sign-in', { member: null });

    fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    await advanceTime(500);

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });
});

describe('a cold start', () => {
  it('opens the record of the notification that launched the app', async () => {
    await renderApp('/', {
      records,
      prepareServices({ notifications }) {
        jest.spyOn(notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
          listener({ link: { collection: 'leads', id: 'lead-1' } });
        });
      },
    });

    expect(screen).toHavePathname('/leads/lead-1');
  });

  it('returns from a deep link to the Dashboard', async () => {
    await renderApp('/leads/lead-1', { records });

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('asks a signed-out user to sign in instead of opening a deep link', async () => {
    await renderApp('/leads/lead-1', { member: null, records });

    expect(screen).toHavePathname('/sign-in');
  });

  it('removes a token that the keychain kept through a reinstall', async () => {
    const { auth } = await renderApp('/', { member: null });

    expect(auth.signOut).toHaveBeenCalled();
  });
});

it('applies the chosen theme to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await renderApp('/sign-in', {
    member: null,
    prepareServices: ({ storage }) => storage.setItem('themePreference', 'dark'),
  });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('times out a location request that never answers', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => undefined));
  await renderApp('/leads/new');

  await pressButton('Use my location');
  await advanceTime(15_000);

  expect(screen.getByText(translateErrorCode('location-unavailable'))).toBeOnTheScreen();
});
