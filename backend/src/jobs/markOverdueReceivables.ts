import { getBusinessDate } from '@tonnebook/shared/dates';
import { getOverdueStart, getReceivableStatus } from '@tonnebook/shared/deals/receivables';
import { formatDate, formatMoney } from '@tonnebook/shared/format';
import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { Instant } from '@tonnebook/shared/values';
import * as logger from 'firebase-functions/logger';
import { notifyDealMembers } from '../services/deals/notifications';
import { firestore } from '../services/firebase';
import { runRecordTransaction, type RecordTransaction } from '../services/recordTransaction';

const BATCH_SIZE = 200;

async function checkReceivable(
  transaction: RecordTransaction,
  receivableId: string,
): Promise<void> {
  const { tenantId, now } = transaction.context;
  const receivable = await transaction.findRecord('receivables', receivableId);
  if (!receivable?.overdueCheckAt || receivable.overdueCheckAt > now) return;

  const tenant = await transaction.findRecord('tenants', tenantId);
  if (!tenant || tenant.deletionDueAt) {
    transaction.updateRecord('receivables', receivableId, { overdueCheckAt: null });
    return;
  }
  const { number, customerName, balance, currency, dueDate } = receivable;
  if (getReceivableStatus(receivable, getBusinessDate(now, tenant.timeZone)) !== 'Overdue') {
    // The company's time zone has changed since `overdueCheckAt` was calculated.
    transaction.updateRecord('receivables', receivableId, {
      overdueCheckAt: getOverdueStart(dueDate, tenant.timeZone),
    });
    return;
  }
  transaction.updateRecord('receivables', receivableId, {
    status: 'Overdue',
    overdueCheckAt: null,
  });
  await notifyDealMembers(transaction, receivable.traderId, {
    title: 'Invoice overdue',
    body: `${customerName} owes ${formatMoney(balance, currency)} on ${number}, due ${formatDate(dueDate)}.`,
    link: { collection: 'receivables', id: receivableId },
  });
}

/** Stores the Overdue status and notifies once. A later run takes what exceeds `BATCH_SIZE`. */
export async function markOverdueReceivables(now: Instant): Promise<void> {
  const { docs } = await firestore
    .collectionGroup('receivables')
    .where('overdueCheckAt', '<=', new Date(now))
    .select('tenantId')
    .limit(BATCH_SIZE)
    .get();
  for (const document of docs) {
    const context = { tenantId: document.get('tenantId'), actorId: SYSTEM_ACTOR_ID, now };
    await runRecordTransaction(context, (transaction) =>
      checkReceivable(transaction, document.id),
    ).catch((error: unknown) =>
      logger.error(`The overdue check of ${document.ref.path} failed`, error),
    );
  }
}
