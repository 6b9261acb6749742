import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { SessionControllerContext } from '../../contexts/SessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useDeviceCleanup } from '../../hooks/useDeviceCleanup';
import { useStackOptions } from '../../hooks/useStackOptions';
import { SessionController } from '../../services/session/SessionController';
import AppLockGate from '../account/AppLockGate';

export default function RootNavigator(): ReactElement | null {
  const services = useServices();
  const theme = useTheme();
  const stackOptions = useStackOptions();
  const [controller] = useState(() => new SessionController(services));
  const { isRestored, session } = useStore(controller.store);

  useDeviceCleanup(controller);
  useEffect(() => controller.start(), [controller]);
  useEffect(() => {
    if (isRestored) void hideAsync();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <SessionControllerContext value={controller}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <AppLockGate>
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={session !== null}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={session === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </AppLockGate>
    </SessionControllerContext>
  );
}
