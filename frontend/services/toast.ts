import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  toastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(
    options.isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
  );
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
