import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { ActivityEvent, Customer, Lead } from '@tonnebook/shared/records/crm';
import { deleteActivity, saveActivity, type NewActivity } from '../services/crm/activities';
import {
  buildEmailActivity,
  buildQuotationActivity,
  buildTaskActivity,
  listCustomerEvents,
  listLeadEvents,
} from '../services/crm/activityEvents';
import { listBuyerRecords } from '../services/crm/buyers';
import type { WriteContext } from '../services/context';
import { runRecordTransaction, type RecordTransaction } from '../services/recordTransaction';
import { decodeSnapshot } from '../services/references';
import type { RecordWriteEvent } from './audit';

type Change = NonNullable<RecordWriteEvent['data']>;
type ChangeHandler = (context: WriteContext, change: Change) => Promise<void>;

async function renameLinkedTasks(transaction: RecordTransaction, buyerId: string): Promise<void> {
  const [buyer] = await listBuyerRecords(transaction, buyerId);
  if (!buyer) return;
  const tasks = await transaction.listRecords({
    collection: 'tasks',
    filters: [['linkedId', '==', buyerId]],
  });
  for (const { id } of tasks.filter((task) => task.linkedLabel !== buyer.company)) {
    transaction.updateRecord('tasks', id, { linkedLabel: buyer.company });
  }
}

/** Each event's id holds the time and version of its write, so a repeated trigger replaces it. */
function createBuyerHandler<Stored extends Lead | Customer>(
  listEvents: (before: Stored, after: Stored) => ActivityEvent[],
): ChangeHandler {
  return async (context, change) => {
    if (!change.before.exists || !change.after.exists) return;
    const before = decodeSnapshot<Stored>(change.before);
    const after = decodeSnapshot<Stored>(change.after);
    const events = listEvents(before, after);
    const isRenamed = before.company !== after.company;
    if (events.length === 0 && !isRenamed) return;

    const { id, version, updatedAt, updatedBy } = after;
    await runRecordTransaction(context, async (transaction) => {
      if (isRenamed) await renameLinkedTasks(transaction, id);
      for (const event of events) {
        const activity = { linkedId: id, actorId: updatedBy, createdAt: updatedAt, event };
        await saveActivity(transaction, `${event.kind}-${id}-${updatedAt}-${version}`, activity);
      }
    });
  };
}

/**
 * Keeps one activity per record of `collection`. Triggers arrive out of order, so the activity is
 * built from the stored record and not from the event.
 */
function createMirrorHandler<Name extends CollectionName>(
  collection: Name,
  watchedFields: (keyof RecordTypes[Name] & string)[],
  buildActivity: (record: RecordTypes[Name]) => NewActivity | undefined,
): ChangeHandler {
  const hasActivity = (snapshot: Change['after']): boolean =>
    snapshot.exists && buildActivity(decodeSnapshot(snapshot)) !== undefined;

  return async (context, { before, after }) => {
    if (!hasActivity(before) && !hasActivity(after)) return;
    if (watchedFields.every((field) => before.get(field) === after.get(field))) return;

    const activityId = `${collection}-${after.id}`;
    await runRecordTransaction(context, async (transaction) => {
      const record = await transaction.findRecord(collection, after.id);
      const activity = record && buildActivity(record);
      if (activity) await saveActivity(transaction, activityId, activity);
      else deleteActivity(transaction, activityId);
    });
  };
}

const CHANGE_HANDLERS: Partial<Record<string, ChangeHandler>> = {
  leads: createBuyerHandler(listLeadEvents),
  customers: createBuyerHandler(listCustomerEvents),
  tasks: createMirrorHandler('tasks', ['done', 'title', 'linkedId'], buildTaskActivity),
  quotations: createMirrorHandler('quotations', ['status'], buildQuotationActivity),
  emailLogs: createMirrorHandler('emailLogs', ['status'], buildEmailActivity),
};

/** Keeps the timeline of a lead or customer in step with a write to it or to a related record. */
export async function handleTimelineWrite({ params, data }: RecordWriteEvent): Promise<void> {
  if (!data) return;
  const context = { tenantId: params.tenantId, actorId: SYSTEM_ACTOR_ID, now: Date.now() };
  await CHANGE_HANDLERS[data.after.ref.parent.id]?.(context, data);
}
