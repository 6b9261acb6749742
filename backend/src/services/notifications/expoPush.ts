import { DAY_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import { NOTIFICATION_CHANNEL_ID } from '@tonnebook/shared/notifications';
import type { UserNotification } from '@tonnebook/shared/records/messaging';
import type { Instant } from '@tonnebook/shared/values';
import type { Expo, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import * as logger from 'firebase-functions/logger';
import { getPrivateCollection } from '../references';
import { removePushTokens } from './pushTokens';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** Expo deletes a receipt after a day. */
const RECEIPT_LIFETIME_MS = DAY_MS;

/** A push that Expo has accepted and whose receipt has not been read. Its id is Expo's. */
export interface PushTicket {
  id: string;
  tenantId: string;
  token: string;
  checkAt: Instant;
  expiresAt: Instant;
}

async function createExpoClient(): Promise<Expo> {
  const { Expo: ExpoClient } = await import('expo-server-sdk');
  return new ExpoClient();
}

async function handleDeliveryError(
  token: string,
  result: ExpoPushTicket | ExpoPushReceipt,
): Promise<void> {
  if (result.status === 'ok') return;
  const errorCode = result.details?.error;
  if (errorCode === 'DeviceNotRegistered') await removePushTokens([{ token }]);
  else logger.warn('Expo reported a push error', { errorCode });
}

/** Sends `notification` to each of `tokens`, and returns those that Expo asked to retry. */
export async function sendExpoPush(
  { id, tenantId, title, body, link }: UserNotification,
  tokens: string[],
  now: Instant,
): Promise<string[]> {
  const expo = await createExpoClient();
  const results = await expo.sendPushNotificationsAsync(
    tokens.map((token) => ({
      to: token,
      title,
      body,
      data: { link, notificationId: id },
      sound: 'default',
      priority: 'high',
      channelId: NOTIFICATION_CHANNEL_ID,
    })),
  );

  // Expo reports each message's error inside an HTTP 200 response, in the order of the request.
  const rateLimitedTokens: string[] = [];
  for (const [index, token] of tokens.entries()) {
    const result = results[index];
    if (result?.status === 'ok') {
      const ticket: Omit<PushTicket, 'id'> = {
        tenantId,
        token,
        checkAt: now + RECEIPT_DELAY_MS,
        expiresAt: now + RECEIPT_LIFETIME_MS,
      };
      await getPrivateCollection(tenantId, 'pushTickets')
        .doc(result.id)
        .set(encodeDocument(ticket));
    } else if (result?.details?.error === 'MessageRateExceeded') {
      rateLimitedTokens.push(token);
    } else if (result) {
      await handleDeliveryError(token, result);
    }
  }
  return rateLimitedTokens;
}

/** Reads the receipts of at most 300 tickets. One that is not ready is checked again later. */
export async function readPushReceipts(tickets: PushTicket[], now: Instant): Promise<void> {
  const expo = await createExpoClient();
  const receipts = await expo.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
  await Promise.all(
    tickets.map(async ({ id, tenantId, token, expiresAt }) => {
      const reference = getPrivateCollection(tenantId, 'pushTickets').doc(id);
      const receipt = receipts[id];
      if (receipt) await handleDeliveryError(token, receipt);
      if (receipt || expiresAt <= now) await reference.delete();
      else await reference.update(encodeDocument({ checkAt: now + RECEIPT_DELAY_MS }));
    }),
  );
}
