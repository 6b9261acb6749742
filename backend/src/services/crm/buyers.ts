import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { AppError } from '@tonnebook/shared/errors';
import type { RecordReader } from '../recordReader';

/** Returns the records whose id is `buyerId`: a customer, a lead, or both with the customer first. */
export async function listBuyerRecords(records: RecordReader, buyerId: string): Promise<Buyer[]> {
  const [customer, lead] = await Promise.all([
    records.findRecord('customers', buyerId),
    records.findRecord('leads', buyerId),
  ]);
  const buyers: (Buyer | undefined)[] = [
    customer && { ...customer, type: 'Customer' },
    lead && { ...lead, type: 'Lead' },
  ];
  return buyers.filter((buyer) => buyer !== undefined);
}

/** Like `listBuyerRecords`, but throws `not-found` if there is none. It does not check ownership. */
export async function getBuyerRecords(
  records: RecordReader,
  buyerId: string,
): Promise<[Buyer, ...Buyer[]]> {
  const [buyer, ...otherRecords] = await listBuyerRecords(records, buyerId);
  if (!buyer) throw new AppError('not-found', `No lead or customer has the id ${buyerId}`);
  return [buyer, ...otherRecords];
}
