import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate, formatMoney } from '@tonnebook/shared/format';
import { getExpiryInstant, getQuotationStatus } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { Instant, IsoDate } from '@tonnebook/shared/values';
import { createNotification } from '../services/notifications/createNotification';
import type { RecordTransaction } from '../services/recordTransaction';
import { buildDueQuery, processRecords } from './dueDocuments';

const DUE_FIELDS = ['expiresAt', 'expiryNoticeAt'] as const;

function notifyOfExpiry(
  transaction: RecordTransaction,
  quotation: Quotation,
  today: IsoDate,
): void {
  const { id, traderId, number, buyerName, total, currency, validUntil } = quotation;
  createNotification(transaction, {
    recipientId: traderId,
    title: validUntil === today ? 'Quotation expires today' : 'Quotation expires tomorrow',
    body: `${number} to ${buyerName} for ${formatMoney(total, currency)} is valid until ${formatDate(validUntil)}.`,
    link: { collection: 'quotations', id },
  });
}

async function checkQuotation(transaction: RecordTransaction, quotationId: string): Promise<void> {
  const { tenantId, now } = transaction.context;
  const quotation = await transaction.findRecord('quotations', quotationId);
  if (!quotation?.expiresAt) return;

  const { timeZone, deletionDueAt } = await transaction.getRecord('tenants', tenantId);
  const today = getBusinessDate(now, timeZone);
  if (getQuotationStatus(quotation, today) === 'Expired') {
    transaction.updateRecord('quotations', quotationId, {
      status: 'Expired',
      expiresAt: null,
      expiryNoticeAt: null,
    });
  } else if (quotation.expiresAt <= now) {
    // The company's time zone has changed since `expiresAt` was calculated.
    transaction.updateRecord('quotations', quotationId, {
      expiresAt: getExpiryInstant(quotation.validUntil, timeZone),
    });
  } else if (quotation.expiryNoticeAt !== null && quotation.expiryNoticeAt <= now) {
    transaction.updateRecord('quotations', quotationId, { expiryNoticeAt: null });
    if (deletionDueAt === null) notifyOfExpiry(transaction, quotation, today);
  }
}

/** Stores the Expired status, and notifies the trader of a Sent quotation once, the day before. */
export async function expireQuotations(now: Instant): Promise<void> {
  for (const dueField of DUE_FIELDS)
    await processRecords(buildDueQuery('quotations', dueField, now), now, checkQuotation);
}
