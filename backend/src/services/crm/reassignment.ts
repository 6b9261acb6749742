import { splitIntoBatches } from '@tonnebook/shared/batches';
import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { OPEN_QUOTATION_STATUSES } from '@tonnebook/shared/crm/openWork';
import { MAX_IN_FILTER_VALUES } from '@tonnebook/shared/query';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import type { RecordTransaction } from '../recordTransaction';
import { getBuyerRecords } from './buyers';

async function moveLinkedRecords(
  transaction: RecordTransaction,
  buyerIds: string[],
  ownerId: string,
): Promise<void> {
  const linkFilter = ['linkedId', 'in', buyerIds] as const;
  for (const collection of ['notes', 'activities'] as const) {
    const records = await transaction.listRecords({ collection, filters: [linkFilter] });
    for (const { id } of records) transaction.updateRecord(collection, id, { ownerId });
  }

  const openTasks = await transaction.listRecords({
    collection: 'tasks',
    filters: [linkFilter, ['done', '==', false]],
  });
  for (const { id } of openTasks) transaction.updateRecord('tasks', id, { assigneeId: ownerId });

  const quotationIds = new Set<string>();
  for (const buyerField of ['leadId', 'customerId'] as const) {
    const quotations = await transaction.listRecords({
      collection: 'quotations',
      filters: [
        [buyerField, 'in', buyerIds],
        ['contractId', '==', null],
      ],
    });
    for (const { id, status } of quotations) {
      if (OPEN_QUOTATION_STATUSES.includes(status)) quotationIds.add(id);
    }
  }
  for (const id of quotationIds) transaction.updateRecord('quotations', id, { traderId: ownerId });
}

/**
 * Gives `ownerId` the buyers with their timelines, open tasks and open quotations. A converted
 * lead and its customer move together. Returns the buyers whose owner changed.
 */
export async function moveBuyers(
  transaction: RecordTransaction,
  buyerIds: string[],
  ownerId: string,
): Promise<Buyer[]> {
  const recordGroups = await Promise.all(
    [...new Set(buyerIds)].map((buyerId) => getBuyerRecords(transaction, buyerId)),
  );
  const movedGroups = recordGroups.filter((records) =>
    records.some((record) => record.ownerId !== ownerId),
  );
  for (const { type, id } of movedGroups.flat()) {
    transaction.updateRecord(LINKED_COLLECTIONS[type], id, { ownerId });
  }

  const movedBuyers = movedGroups.map(([buyer]) => buyer);
  const movedIds = movedBuyers.map(({ id }) => id);
  for (const batchIds of splitIntoBatches(movedIds, MAX_IN_FILTER_VALUES))
    await moveLinkedRecords(transaction, batchIds, ownerId);
  return movedBuyers;
}
