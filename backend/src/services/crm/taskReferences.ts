import type { TaskChanges } from '@tonnebook/shared/crm/tasks';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import type { RecordReader } from '../recordReader';
import { assertActiveAssignee } from './assignments';

/** Checks the assignee and the linked record of a Manager's write, where the write sets them. */
export async function assertTaskReferences(
  records: RecordReader,
  { assigneeId, link }: TaskChanges,
): Promise<void> {
  if (assigneeId) await assertActiveAssignee(records, assigneeId);
  if (link) await records.getRecord(LINKED_COLLECTIONS[link.type], link.id);
}
