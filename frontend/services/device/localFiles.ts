import { AppError } from '@tonnebook/shared/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFileStore } from '../media/localFiles';

// iOS moves the documents directory when the app is updated, so a local URI holds no absolute path.
const URI_PREFIX = 'local-file:';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'local-files');
}

function getFile(localUri: string): File {
  return new File(getDirectory(), localUri.slice(URI_PREFIX.length));
}

export const deviceLocalFiles: LocalFileStore = {
  saveFile({ mimeType, base64 }) {
    const localUri = `${URI_PREFIX}${randomUUID()}.${mimeType.split('/')[1]}`;
    try {
      getDirectory().create({ idempotent: true });
      getFile(localUri).write(base64, { encoding: 'base64' });
    } catch (error) {
      throw new AppError('storage-full', `Writing ${localUri} failed: ${String(error)}`);
    }
    return localUri;
  },

  isLocalUri: (uri) => uri.startsWith(URI_PREFIX),
  getDisplayUri: (localUri) => getFile(localUri).uri,

  async readBase64(localUri) {
    const file = getFile(localUri);
    if (!file.exists) throw new AppError('local-file-missing', `${localUri} does not exist`);
    return file.base64();
  },

  listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => URI_PREFIX + entry.name) : [];
  },

  removeFile(localUri) {
    const file = getFile(localUri);
    if (file.exists) file.delete();
  },
};
