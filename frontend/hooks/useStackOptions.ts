import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../contexts/ThemeContext';

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().gradient[0] } };
}
