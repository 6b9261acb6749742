import type { NotificationLink } from '@tonnebook/shared/records/messaging';
import { router } from 'expo-router';
import { openRecord } from '../../utils/navigation';

export function openNotificationLink(link: NotificationLink): void {
  if (link.collection === 'emailLogs') router.push(`/email-log/${link.id}`);
  else openRecord(link);
}
