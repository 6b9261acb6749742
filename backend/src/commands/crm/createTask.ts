import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildNewTask } from '@tonnebook/shared/crm/tasks';
import type { MemberContext } from '../../services/context';
import { notifyTaskAssignment } from '../../services/crm/assignments';
import { assertTaskReferences } from '../../services/crm/taskReferences';
import { runOperation } from '../../services/operations';

export function createTask(
  context: MemberContext,
  { taskId, task: input }: ParsedInput<'createTask'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    await assertTaskReferences(transaction, input);
    const task = transaction.createRecord('tasks', buildNewTask(input), taskId);
    notifyTaskAssignment(transaction, context.member, task);
    return null;
  });
}
