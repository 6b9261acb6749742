import type { CommandInput, CommandName } from '@tonnebook/shared/commands/index';
import type { Services } from '../createServices';
import type { WriteAuthor } from '../database';
import { sendWithFiles } from '../media/writeFiles';
import type { QueuedWrite } from './writeRequests';

export async function sendWrite(
  services: Services,
  author: WriteAuthor,
  write: QueuedWrite,
): Promise<void> {
  const { operationId, collection, recordId } = write;
  await sendWithFiles(services, write, (payload) =>
    payload.type === 'command'
      ? services.commands.executeCommand(payload.name, payload.input as CommandInput<CommandName>, {
          operationId,
          expectedUserId: author.userId,
        })
      : services.database.commitOwnerWrite(author, {
          operationId,
          collection,
          recordId,
          ...payload,
        }),
  );
}
