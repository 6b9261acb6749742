import { buildDocumentSearchTokens } from '@tonnebook/shared/documentSearch';
import { AppError } from '@tonnebook/shared/errors';
import type { Viewer } from '@tonnebook/shared/permissions';
import { priceLines } from '@tonnebook/shared/pricing';
import { getExpiryInstant, type QuotationInput } from '@tonnebook/shared/quotations';
import type { Customer, Lead } from '@tonnebook/shared/records/crm';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { MemberContext } from '../context';
import { loadMarketData } from '../marketData';
import type { RecordReader } from '../recordReader';

type BuyerFields = Pick<
  Quotation,
  'traderId' | 'leadId' | 'customerId' | 'buyerName' | 'buyerContact' | 'searchTokens'
>;
type TermFields = Pick<
  Quotation,
  Exclude<keyof QuotationInput, 'buyerId'> | 'total' | 'issueDate' | 'expiresAt'
>;

/** A converted lead and its customer share one id; the customer's details are the current ones. */
export async function getAccessibleBuyer(
  records: RecordReader,
  viewer: Viewer,
  buyerId: string,
): Promise<Lead | Customer> {
  const collection = (await records.findRecord('customers', buyerId)) ? 'customers' : 'leads';
  return records.getAccessibleRecord(viewer, collection, buyerId);
}

/** A quotation belongs to its buyer's owner, also when a Manager writes it. */
export function buildBuyerFields(buyer: Lead | Customer, quotationNumber: string): BuyerFields {
  const { contactName, email, phone, country } = buyer;
  const isLead = 'customerId' in buyer;
  return {
    traderId: buyer.ownerId,
    leadId: isLead ? buyer.id : buyer.leadId,
    customerId: isLead ? buyer.customerId : buyer.id,
    buyerName: buyer.company,
    buyerContact: { contactName, email, phone, country, address: isLead ? '' : buyer.address },
    searchTokens: buildDocumentSearchTokens([quotationNumber], [buyer.company]),
  };
}

/** Checks the validity date of `input` and prices its lines as of `context.today`. */
export async function buildTermFields(
  records: RecordReader,
  { today, tenant }: MemberContext,
  { buyerId, ...terms }: QuotationInput,
): Promise<TermFields> {
  if (terms.validUntil < today) {
    throw new AppError('validity-in-past', `validUntil ${terms.validUntil} is before ${today}`);
  }
  return {
    ...terms,
    ...priceLines(terms.lines, await loadMarketData(records, terms.currency, today)),
    paymentDays: Number(terms.paymentDays),
    issueDate: today,
    expiresAt: getExpiryInstant(terms.validUntil, tenant.timeZone),
  };
}
