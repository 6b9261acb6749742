import { deliverPush } from '../services/notifications/pushOutbox';

interface PushQueuedEvent {
  params: { tenantId: string; notificationId: string };
}

/** Delivers a new outbox entry without waiting for the next scheduled run. */
export function handlePushQueued({ params }: PushQueuedEvent): Promise<void> {
  return deliverPush({ tenantId: params.tenantId, id: params.notificationId }, Date.now());
}
