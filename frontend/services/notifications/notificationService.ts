import type { NotificationContent } from '@tonnebook/shared/notifications';
import type { Instant } from '@tonnebook/shared/values';

export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface LocalReminder extends NotificationContent {
  dueAt: Instant;
}

/** What a tapped notification carries. A local reminder has no `notificationId`. */
export interface NotificationTap extends Pick<NotificationContent, 'link'> {
  notificationId?: string;
}

/** The platform's notification centre. */
export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<unknown>;
  /** Absent where the app cannot open the permission's settings. */
  openSettings?(): Promise<void>;
  /** Returns `null` where remote push is not configured. Throws without a connection. */
  getPushToken(): Promise<string | null>;
  replaceLocalReminders(reminders: LocalReminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
  /** Removes the scheduled and the displayed notifications. */
  clearNotifications(): Promise<void>;
}
