import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function deleteTask(
  context: MemberContext,
  { taskId }: ParsedInput<'deleteTask'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const task = await transaction.getAccessibleRecord(context.member, 'tasks', taskId);
    transaction.deleteRecord('tasks', task);
    return null;
  });
}
