import type { NotificationTap } from '../../services/notifications/notificationService';

/** A notification centre whose user grants the permission when asked. It has no push token. */
export function createFakeNotifications() {
  const tapListeners = new Set<(tap: NotificationTap) => void>();
  const getPermission = jest.fn(async () => 'undetermined');
  return {
    getPermission,
    requestPermission: jest.fn(async () => void getPermission.mockResolvedValue('granted')),
    openSettings: jest.fn(async () => undefined),
    getPushToken: jest.fn(async () => null),
    replaceLocalReminders: jest.fn(async () => undefined),
    clearNotifications: jest.fn(async () => undefined),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: (tap: NotificationTap) => tapListeners.forEach((listener) => listener(tap)),
  };
}
