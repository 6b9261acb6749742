import { buildDataUri } from '@tonnebook/shared/media';
import type { LocalFileStore } from '../media/localFiles';

/** A local URI is a data URI, so the draft or queued write that names a file also holds it. */
export const browserLocalFiles: LocalFileStore = {
  saveFile: ({ mimeType, base64 }) => buildDataUri(mimeType, base64),
  isLocalUri: (uri) => uri.startsWith('data:'),
  getDisplayUri: (localUri) => localUri,
  readBase64: async (localUri) => localUri.slice(localUri.indexOf(',') + 1),
  listFiles: () => [],
  removeFile: () => undefined,
};
