import { MAX_SIGNED_URL_COUNT } from '@tonnebook/shared/commands/company';
import { hasErrorCode } from '@tonnebook/shared/errors';
import type { EncodedFile } from '@tonnebook/shared/files';
import type { ImageKind } from '@tonnebook/shared/media';
import type { CommandClient, CommandOptions } from '../firebase/commands';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface MediaFile {
  kind: ImageKind;
  /** The offer or, for a logo, the tenant. */
  recordId: string;
  base64: string;
}

export type FileContent = Omit<EncodedFile, 'fileName'>;

export interface MediaStore {
  /** Returns the URL to store in the record. Putting the same file again returns the same URL. */
  put(file: MediaFile, options?: Pick<CommandOptions, 'expectedUserId'>): Promise<string>;
  /** Does nothing for a file that is not stored. */
  remove(url: string): Promise<void>;
  /** Throws `not-found` for a file that is not stored. */
  read(url: string): Promise<FileContent>;
  /** Returns a short-lived URI that an image view can load, or `null` for an unreadable file. */
  getDisplayUri(url: string): Promise<string | null>;
}

interface SigningBatch {
  urls: string[];
  signedUrls: Promise<(string | null)[]>;
}

/** Stores files in Firestore through Cloud Functions. */
export function createMediaStore(commands: CommandClient): MediaStore {
  let openBatch: SigningBatch | undefined;

  /** The images of one render share one request. */
  function startBatch(): SigningBatch {
    const urls: string[] = [];
    const signedUrls = new Promise((resolve) => setTimeout(resolve)).then(() => {
      openBatch = undefined;
      return commands.executeCommand('signMediaUrls', { urls });
    });
    return { urls, signedUrls };
  }

  return {
    put: async (file, options) =>
      (
        await commands.executeCommand('putMedia', file, {
          ...options,
          timeoutMs: UPLOAD_TIMEOUT_MS,
        })
      ).url,

    async remove(url) {
      await commands.executeCommand('removeMedia', { url }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not-found')) throw error;
      });
    },

    read: (url) => commands.executeCommand('readMedia', { url }),

    async getDisplayUri(url) {
      if (!openBatch || openBatch.urls.length === MAX_SIGNED_URL_COUNT) openBatch = startBatch();
      const index = openBatch.urls.push(url) - 1;
      return (await openBatch.signedUrls)[index] ?? null;
    },
  };
}
