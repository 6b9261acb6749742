import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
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
  const isDark = theme.scheme === 'dark';
  const stackOptions = useStackOptions();
  const [controller] = useState(() => new SessionController(services));
  const { isRestored, session } = useStore(controller.store);

  useDeviceCleanup(controller);
  useEffect(() => controller.start(), [controller]);
  useEffect(() => {
    if (isRestored) void hideAsync();
  }, [isRestored]);
  // The root view is visible during transitions, and is white by default.
  useEffect(() => void setBackgroundColorAsync(theme.gradient[0]), [theme]);

  if (!isRestored) return null;
  return (
    <SessionControllerContext value={controller}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppLockGate>
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={session !== null}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={session === null}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </AppLockGate>
    </SessionControllerContext>
  );
}
