import type { CommandInput, CommandName } from '@tonnebook/shared/commands/index';
import type { Services } from '../createServices';
import type { WriteAuthor } from '../database';
import type { QueuedWrite } from './writeRequests';

export async function sendWrite(
  services: Services,
  author: WriteAuthor,
  write: QueuedWrite,
): Promise<void> {
  const { operationId, collection, recordId, payload } = write;
  if (payload.type === 'command') {
    await services.commands.executeCommand(
      payload.name,
      payload.input as CommandInput<CommandName>,
      { operationId, expectedUserId: author.userId },
    );
  } else {
    await services.database.commitOwnerWrite(author, {
      operationId,
      collection,
      recordId,
      ...payload,
    });
  }
}
