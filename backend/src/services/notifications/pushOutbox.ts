/** A trigger delivers each new entry at once. A job retries the entries that remain. */
import { HOUR_MS, MINUTE_MS } from '@tonnebook/shared/dates';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import type { Instant } from '@tonnebook/shared/values';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { firestore } from '../firebase';
import { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';
import { decodeSnapshot, getPrivateCollection } from '../references';
import { sendExpoPush } from './expoPush';
import { listActivePushTokens } from './pushTokens';

/** Longer than any function's timeout, so an expired lease has no request in progress. */
const LEASE_DURATION_MS = 10 * MINUTE_MS;
const RETRY_DELAY_MS = 10_000;
/** After this long the push is abandoned. The notification stays in the app's list. */
const ENTRY_LIFETIME_MS = HOUR_MS;

/** An undelivered push. Its id is the notification's. */
export interface PushOutboxEntry {
  id: string;
  tenantId: string;
  nextAttemptAt: Instant;
  expiresAt: Instant;
  /** After a partly successful attempt, the tokens that have not received the push. */
  remainingTokens: string[] | null;
}

type EntryAddress = Pick<PushOutboxEntry, 'tenantId' | 'id'>;

function getEntryReference({ tenantId, id }: EntryAddress): DocumentReference {
  return getPrivateCollection(tenantId, 'pushOutbox').doc(id);
}

export function queuePush(transaction: RecordTransaction, notificationId: string): void {
  const { tenantId, now } = transaction.context;
  const entry: Omit<PushOutboxEntry, 'id'> = {
    tenantId,
    nextAttemptAt: now,
    expiresAt: now + ENTRY_LIFETIME_MS,
    remainingTokens: null,
  };
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.create(
      getEntryReference({ tenantId, id: notificationId }),
      encodeDocument(entry),
    ),
  );
}

function leaseEntry(
  reference: DocumentReference,
  now: Instant,
): Promise<PushOutboxEntry | undefined> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const entry = snapshot.exists ? decodeSnapshot<PushOutboxEntry>(snapshot) : undefined;
    if (!entry || entry.nextAttemptAt > now) return undefined;
    transaction.update(reference, encodeDocument({ nextAttemptAt: now + LEASE_DURATION_MS }));
    return entry;
  });
}

/** Returns the tokens that need another attempt. */
async function sendEntry(
  { tenantId, id, remainingTokens }: PushOutboxEntry,
  now: Instant,
): Promise<string[]> {
  const records = new RecordReader(tenantId);
  const [tenant, notification] = await Promise.all([
    records.findRecord('tenants', tenantId),
    records.findRecord('notifications', id),
  ]);
  if (tenant?.deletionDueAt !== null || !notification) return [];

  const recipient = await records.getRecord('members', notification.recipientId);
  const tokens = (await listActivePushTokens(recipient)).filter(
    (token) => remainingTokens?.includes(token) ?? true,
  );
  return tokens.length > 0 ? sendExpoPush(notification, tokens, now) : [];
}

/** Does nothing if the entry is delivered, leased by another run, or not due for a retry yet. */
export async function deliverPush(address: EntryAddress, now: Instant): Promise<void> {
  const reference = getEntryReference(address);
  const entry = await leaseEntry(reference, now);
  if (!entry) return;

  const remainingTokens =
    entry.expiresAt <= now
      ? []
      : await sendEntry(entry, now).catch((error: { code?: unknown; statusCode?: number }) => {
          // Expo's error text can quote a push token, so only its codes are logged.
          logger.warn(`Push ${entry.id} failed`, {
            code: error.code,
            statusCode: error.statusCode,
          });
          return entry.remainingTokens;
        });
  if (remainingTokens?.length === 0) await reference.delete();
  else
    await reference.update(
      encodeDocument({ remainingTokens, nextAttemptAt: now + RETRY_DELAY_MS }),
    );
}
