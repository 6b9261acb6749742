import type { CommandInput, CommandName } from '@tonnebook/shared/commands/index';
import type { Services } from '../createServices';
import type { WriteAuthor } from '../database';
import type { MediaStore } from '../media/mediaStore';
import { sendWithFiles } from '../media/writeFiles';
import type { QueuedWrite } from './writeRequests';

export async function sendWrite(
  services: Services,
  author: WriteAuthor,
  write: QueuedWrite,
): Promise<void> {
  const { operationId, collection, recordId } = write;
  // The account can change between two uploads of one write.
  const media: MediaStore = {
    ...services.media,
    put: (file) => services.media.put(file, { expectedUserId: author.userId }),
  };
  await sendWithFiles({ ...services, media }, write, (payload) =>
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
