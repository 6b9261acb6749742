import type { CollectionName } from '@tonnebook/shared/collections';
import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildOpenWorkQueries } from '@tonnebook/shared/crm/openWork';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { MemberContext } from '../../services/context';
import { assertActiveAssignee } from '../../services/crm/assignments';
import { moveBuyers } from '../../services/crm/reassignment';
import { createNotification } from '../../services/notifications/createNotification';
import { findCommittedOperation, runOperation } from '../../services/operations';
import { runRecordTransaction, type RecordTransaction } from '../../services/recordTransaction';

const REASSIGNMENT_BATCH_SIZE = 30;

type BatchMover = (transaction: RecordTransaction, recordIds: string[]) => unknown;

/** Calls `moveBatch`, in one transaction per batch, until no record matches `query`. */
async function moveAllMatches<Name extends CollectionName>(
  context: MemberContext,
  query: QueryDefinition<Name>,
  moveBatch: BatchMover,
): Promise<void> {
  let batchSize = REASSIGNMENT_BATCH_SIZE;
  while (batchSize === REASSIGNMENT_BATCH_SIZE) {
    batchSize = await runRecordTransaction(context, async (transaction) => {
      const records = await transaction.listRecords(query, REASSIGNMENT_BATCH_SIZE);
      const recordIds = records.map(({ id }) => id);
      await moveBatch(transaction, recordIds);
      return recordIds.length;
    });
  }
}

/** The work can exceed one transaction. A retry after an interruption moves what remains. */
export async function reassignMemberWork(
  context: MemberContext,
  { memberId, ownerId }: ParsedInput<'reassignMemberWork'>,
): Promise<null> {
  if (await findCommittedOperation(context)) return null;
  const previousOwner = await context.records.getRecord('members', memberId);
  await assertActiveAssignee(context.records, ownerId);

  const queries = buildOpenWorkQueries(memberId);
  const moveBuyerBatch: BatchMover = (transaction, buyerIds) =>
    moveBuyers(transaction, buyerIds, ownerId);
  await moveAllMatches(context, queries.leads, moveBuyerBatch);
  await moveAllMatches(context, queries.customers, moveBuyerBatch);
  await moveAllMatches(context, queries.tasks, (transaction, taskIds) =>
    taskIds.forEach((id) => transaction.updateRecord('tasks', id, { assigneeId: ownerId })),
  );
  await moveAllMatches(context, queries.quotations, (transaction, quotationIds) =>
    quotationIds.forEach((id) => transaction.updateRecord('quotations', id, { traderId: ownerId })),
  );

  return runOperation(context, async (transaction) => {
    createNotification(transaction, {
      recipientId: ownerId,
      title: `${previousOwner.name}’s open work is now yours`,
      body: `Leads, customers, tasks and quotations · from ${context.member.name}`,
      link: null,
    });
    return null;
  });
}
