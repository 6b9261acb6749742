import { authenticateAsync } from 'expo-local-authentication';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { buildLead } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(500);
}

if (Platform.OS === 'android') {
  it('leaves a screen that has no sheet', async () => {
    await renderApp('/tasks');

    await pressBackButton();

    expect(screen).toHavePathname('/');
  });

  it('closes a sheet and stays on the screen', async () => {
    await renderApp('/tasks');
    await pressButton('Add task');

    await pressBackButton();

    expect(screen.queryByText('Save task')).toBeNull();
    expect(screen).toHavePathname('/tasks');
  });

  it('closes only the top one of two sheets', async () => {
    await renderApp('/exchange-rates');
    await pressButton(/^Add/);
    await pressButton(/^From/);

    await pressBackButton();

    expect(screen.queryByLabelText('Search')).toBeNull();
    expect(screen.getByText('Save rate')).toBeOnTheScreen();
  });

  it('ends the selection of leads', async () => {
    await renderApp('/leads', { records: { leads: [buildLead()] } });
    await pressButton('Select leads');

    await pressBackButton();

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen).toHavePathname('/leads');
  });

  it('leaves a locked app without navigating behind the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false });
    await renderApp('/tasks', {
      prepareServices: ({ storage }) => storage.setItem('isAppLockEnabled', 'true'),
    });

    await pressBackButton();

    expect(exitApp).toHaveBeenCalled();
    expect(screen).toHavePathname('/tasks');
  });
}
