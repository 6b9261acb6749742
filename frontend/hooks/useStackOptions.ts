import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../contexts/ThemeContext';

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back by default, which conflicts with scrubbing a chart.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useTheme().gradient[0] },
  };
}
