import './services/i18n';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import MissingSettingsScreen from './components/session/MissingSettingsScreen';
import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/createServices';

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the stored session has been read.
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  });
}

export function registerSettingsError(settingNames: string[]): void {
  registerRootComponent(function App(): ReactElement {
    return <MissingSettingsScreen settingNames={settingNames} />;
  });
}
