/** A queued write names its files by local URI, because a storage entry is too small to hold them. */
import type { ImageKind } from '@tonnebook/shared/media';
import type { LocalFileStore } from './localFiles';
import type { MediaStore } from './mediaStore';

const IMAGE_FIELD_NAMES: Record<ImageKind, string> = { logo: 'logoUrl', offerPhoto: 'photos' };

export type WriteFiles =
  /** The payload's one `logoUrl` or `photos` field can hold local URIs. It replaces `previousUrls`. */
  | { kind: ImageKind; previousUrls: string[] }
  /** The content of the payload's `base64` field. */
  | { kind: 'attachment'; localUri: string };

interface FileServices {
  media: MediaStore;
  localFiles: LocalFileStore;
}

/** Returns a copy of `value` in which each field named `fieldName`, at any depth, is converted. */
async function convertField<Value>(
  value: Value,
  fieldName: string,
  convertValue: (fieldValue: unknown) => Promise<unknown>,
): Promise<Value> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const entries = Object.entries(value).map(async ([name, fieldValue]) => [
    name,
    await (name === fieldName
      ? convertValue(fieldValue)
      : convertField(fieldValue, fieldName, convertValue)),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Value;
}

/** Uploads or inlines the write's local files, calls `sendPayload`, and removes replaced images. */
export async function sendWithFiles<Payload>(
  { media, localFiles }: FileServices,
  { recordId, payload, files }: { recordId: string; payload: Payload; files?: WriteFiles },
  sendPayload: (payload: Payload) => Promise<unknown>,
): Promise<unknown> {
  if (!files) return sendPayload(payload);
  if (files.kind === 'attachment')
    return sendPayload(
      await convertField(payload, 'base64', () => localFiles.readBase64(files.localUri)),
    );

  const { kind, previousUrls } = files;
  let retainedUrls: unknown[] = previousUrls;
  async function uploadImages(fieldValue: unknown): Promise<unknown> {
    retainedUrls = [];
    for (const uri of [fieldValue].flat()) {
      const isLocal = typeof uri === 'string' && localFiles.isLocalUri(uri);
      retainedUrls.push(
        isLocal
          ? await media.put({ kind, recordId, base64: await localFiles.readBase64(uri) })
          : uri,
      );
    }
    return Array.isArray(fieldValue) ? [...new Set(retainedUrls)] : retainedUrls[0];
  }

  await sendPayload(await convertField(payload, IMAGE_FIELD_NAMES[kind], uploadImages));
  // The write is committed, so a failed removal must not reject it. The server's cleanup job follows.
  return Promise.allSettled(
    previousUrls.filter((url) => !retainedUrls.includes(url)).map((url) => media.remove(url)),
  );
}
