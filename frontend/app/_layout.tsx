import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import RootNavigator from '../components/session/RootNavigator';
import ToastHost from '../components/ui/ToastHost';
import { ThemeProvider } from '../contexts/ThemeContext';

export { default as ErrorBoundary } from '../components/layout/RecoveryScreen';

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <RootNavigator />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
