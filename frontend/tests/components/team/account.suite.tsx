import { AppError } from '@tonnebook/shared/errors';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const appStateListeners = new Set<(appState: string) => void>();

function setBiometricResult(success: boolean) {
  jest.mocked(authenticateAsync).mockResolvedValue({ success, error: 'user_cancel' });
}

async function setAppState(appState: string) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

beforeEach(() => {
  setBiometricResult(true);
  jest.mocked(isEnrolledAsync).mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('account', () => {
  it('stores the chosen theme', async () => {
    const { storage } = await renderApp('/account');

    fireEvent.press(await screen.findByText('Dark'));
    await advanceTime();

    expect(storage.entries.get('themePreference')).toBe('dark');
  });

  it('reports a wrong current password before it asks for a code', async () => {
    const requestOtp = jest.fn();
    const { auth } = await renderApp('/account/password', { commands: { requestOtp } });
    auth.signIn.mockRejectedValue(new AppError('invalid-credentials', ''));
    fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong');
    fireEvent.changeText(screen.getByLabelText('New password'), 'zorba-to-mundra');

    await pressButton('Change password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
    expect(requestOtp).not.toHaveBeenCalled();
  });
});

describe('app lock', () => {
  const renderWithLock = () =>
    renderApp('/account', {
      prepareServices: ({ storage }) => storage.setItem('isAppLockEnabled', 'true'),
    });

  it.each([
    [true, 'true'],
    [false, undefined],
  ])('with the biometric result %s, stores %s', async (success, expected) => {
    setBiometricResult(success);
    const { storage } = await renderApp('/account');

    fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true);
    await advanceTime();

    expect(storage.entries.get('isAppLockEnabled')).toBe(expected);
  });

  it('explains why it is unavailable without enrolled biometrics', async () => {
    jest.mocked(isEnrolledAsync).mockResolvedValue(false);

    await renderApp('/account');

    expect(await screen.findByText(/Needs a phone with face or fingerprint/)).toBeOnTheScreen();
  });

  it('hides a restored session until the owner is verified', async () => {
    setBiometricResult(false);
    await renderWithLock();
    expect(screen.queryByText('Appearance')).toBeNull();
    setBiometricResult(true);

    await pressButton(/Unlock/);

    expect(screen.getByText('Appearance')).toBeOnTheScreen();
  });

  it('can be turned off after biometrics were removed from the device', async () => {
    const { storage } = await renderWithLock();
    const toggle = await screen.findByLabelText('App lock');
    setBiometricResult(false);

    fireEvent(toggle, 'valueChange', false);
    await advanceTime();

    expect(storage.entries.get('isAppLockEnabled')).toBe('false');
  });

  it('hides the content in the app switcher', async () => {
    await renderWithLock();
    await screen.findByText('Appearance');

    await setAppState('inactive');

    expect(screen.queryByText('Appearance')).toBeNull();
  });

  it.each([
    [30_000, 'Appearance'],
    [60_000, 'Tonnebook is locked'],
    [-60_000, 'Tonnebook is locked'],
  ])('after the clock moves %i ms in the background, shows "%s"', async (elapsedMs, expected) => {
    await renderWithLock();
    await screen.findByText('Appearance');
    setBiometricResult(false);

    await setAppState('background');
    jest.setSystemTime(Date.now() + elapsedMs);
    await setAppState('active');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers a password sign-in instead', async () => {
    setBiometricResult(false);
    const { auth } = await renderWithLock();
    auth.signOut.mockImplementation(async () => auth.subscribeToUser.mock.calls[0][0](null));

    await pressButton('Sign in with my password');

    expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
  });
});

describe('signed-out screens', () => {
  it('confirms a password reset request without saying that the account exists', async () => {
    await renderApp('/forgot-password?email=omar@test.example', {
      member: null,
      commands: { requestPasswordReset: () => null },
    });

    await pressButton('Send reset link');

    expect(await screen.findByText(/If omar@test.example has an account/)).toBeOnTheScreen();
  });

  it('joins by a link although an abandoned account holds the invited address', async () => {
    const email = 'yusuf@test.example';
    const preview = { companyName: 'Gulf Metals FZE', inviterName: 'Asha', email, role: 'Trader' };
    const redeemInvitation = jest.fn();
    const { auth } = await renderApp('/join?code=ABCD-EFGH-2345', {
      member: null,
      commands: {
        previewInvitation: () => preview,
        releaseInvitedAddress: () => auth.createAccount.mockResolvedValue(undefined),
        redeemInvitation,
      },
    });
    auth.createAccount.mockRejectedValue(new AppError('email-in-use', ''));
    auth.signIn.mockRejectedValueOnce(new AppError('invalid-credentials', ''));
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Yusuf Kaya');
    fireEvent.changeText(screen.getByLabelText('Password'), 'zorba-to-mundra');

    await pressButton('Join company');

    expect(auth.createAccount).toHaveBeenLastCalledWith({ email, password: 'zorba-to-mundra' });
    expect(redeemInvitation).toHaveBeenCalledTimes(1);
  });
});
