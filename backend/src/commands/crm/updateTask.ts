import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildTaskPatch } from '@tonnebook/shared/crm/tasks';
import type { MemberContext } from '../../services/context';
import { notifyTaskAssignment } from '../../services/crm/assignments';
import { assertTaskReferences } from '../../services/crm/taskReferences';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateTask(
  context: MemberContext,
  { taskId, version, changes }: ParsedInput<'updateTask'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const task = await transaction.getAccessibleRecord(context.member, 'tasks', taskId);
    assertCurrentVersion(task, version);
    await assertTaskReferences(transaction, changes);
    const patch = buildTaskPatch(task, changes, context.now);
    transaction.updateRecord('tasks', taskId, patch);
    if (patch.assigneeId) notifyTaskAssignment(transaction, context.member, { ...task, ...patch });
    return null;
  });
}
