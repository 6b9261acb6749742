import { buildLeadPatch, isClosedStatus } from '@tonnebook/shared/crm/leads';
import { AppError } from '@tonnebook/shared/errors';
import { getQuotationStatus, isIssued } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { IsoDate } from '@tonnebook/shared/values';
import type { RecordTransaction } from '../recordTransaction';

export function assertNotExpired(quotation: Quotation, today: IsoDate): void {
  const { number, validUntil } = quotation;
  if (getQuotationStatus(quotation, today) === 'Expired') {
    throw new AppError('quotation-expired', `Quotation ${number} expired after ${validUntil}`, {
      number,
      validUntil,
    });
  }
}

export function assertNotIssued(quotation: Quotation): void {
  const { number, status } = quotation;
  if (isIssued(quotation)) {
    throw new AppError('quotation-not-draft', `Quotation ${number} has status ${status}`, {
      number,
    });
  }
}

/** Moves the quotation's lead to Quoted, unless it is Won or Lost. */
export async function markLeadQuoted(
  transaction: RecordTransaction,
  { leadId }: Quotation,
): Promise<void> {
  const lead = leadId ? await transaction.findRecord('leads', leadId) : undefined;
  if (!lead || lead.status === 'Quoted' || isClosedStatus(lead.status)) return;
  transaction.updateRecord(
    'leads',
    lead.id,
    buildLeadPatch(lead, { status: 'Quoted' }, transaction.context.now),
  );
}
