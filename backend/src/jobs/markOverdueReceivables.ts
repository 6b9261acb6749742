import { getBusinessDate } from '@tonnebook/shared/dates';
import { getOverdueStart, getReceivableStatus } from '@tonnebook/shared/deals/receivables';
import { formatDate, formatMoney } from '@tonnebook/shared/format';
import type { Instant } from '@tonnebook/shared/values';
import { notifyOwnerAndManagers } from '../services/notifications/notifyOwnerAndManagers';
import type { RecordTransaction } from '../services/recordTransaction';
import { buildDueQuery, processRecords } from './dueDocuments';

async function checkReceivable(
  transaction: RecordTransaction,
  receivableId: string,
): Promise<void> {
  const { tenantId, now } = transaction.context;
  const receivable = await transaction.findRecord('receivables', receivableId);
  if (!receivable?.overdueCheckAt || receivable.overdueCheckAt > now) return;

  const tenant = await transaction.getRecord('tenants', tenantId);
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
  if (tenant.deletionDueAt !== null) return;
  await notifyOwnerAndManagers(transaction, receivable.traderId, {
    title: 'Invoice overdue',
    body: `${customerName} owes ${formatMoney(balance, currency)} on ${number}, due ${formatDate(dueDate)}.`,
    link: { collection: 'receivables', id: receivableId },
  });
}

/** Stores the Overdue status and notifies once. */
export function markOverdueReceivables(now: Instant): Promise<void> {
  return processRecords(buildDueQuery('receivables', 'overdueCheckAt', now), now, checkReceivable);
}
