import { createHash } from 'node:crypto';
import { DAY_MS } from '@tonnebook/shared/dates';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import { AppError } from '@tonnebook/shared/errors';
import { MEGABYTE, validateMedia, type MediaKind, type MediaType } from '@tonnebook/shared/media';
import type { Instant } from '@tonnebook/shared/values';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import type { WriteContext } from '../context';
import { buildChunkWrites, listChunkReferences, readChunks } from '../fileChunks';
import { firestore } from '../firebase';
import { runRecordTransaction } from '../recordTransaction';
import { decodeSnapshot, getPrivateCollection } from '../references';
import { buildMediaUrl, parseMediaUrl } from './mediaUrls';

export const MEDIA_QUOTA_BYTES = 1024 * MEGABYTE;
const USAGE_CHECK_INTERVAL_MS = 30 * DAY_MS;

export interface NewMedia {
  kind: MediaKind;
  /** The offer, customer or tenant that the file belongs to. */
  recordId: string;
  fileName: string;
  bytes: Buffer;
}

export interface StoredMedia extends Omit<NewMedia, 'bytes'> {
  id: string;
  tenantId: string;
  url: string;
  mimeType: MediaType;
  byteCount: number;
  uploaderId: string;
  /** When the cleanup job next checks that a record uses the image. `null` for a KYC document. */
  usageCheckAt: Instant | null;
}

function getMediaReference(tenantId: string, mediaId: string): DocumentReference {
  return getPrivateCollection(tenantId, 'mediaFiles').doc(mediaId);
}

/** Holds `{ byteCount }`, the total size of the tenant's files. */
export function getMediaUsageReference(tenantId: string): DocumentReference {
  return getPrivateCollection(tenantId, 'quotas').doc('media');
}

/** Writes the metadata, and counts the file against the quota unless it is already stored. */
function reserveMedia(context: WriteContext, { id, ...fields }: StoredMedia): Promise<void> {
  const reference = getMediaReference(context.tenantId, id);
  const usageReference = getMediaUsageReference(context.tenantId);
  return runRecordTransaction(context, async ({ firestoreTransaction: transaction }) => {
    if (!(await transaction.get(reference)).exists) {
      const usedBytes: number = (await transaction.get(usageReference)).get('byteCount') ?? 0;
      const byteCount = usedBytes + fields.byteCount;
      if (byteCount > MEDIA_QUOTA_BYTES) {
        throw new AppError(
          'media-quota-exceeded',
          `The tenant would hold ${byteCount} bytes, over the quota of ${MEDIA_QUOTA_BYTES}`,
        );
      }
      transaction.set(usageReference, { byteCount });
    }
    transaction.set(reference, encodeDocument(fields));
  });
}

/** The id is a hash of the record and the content, so repeating the call stores one file. */
export async function storeMedia(
  context: WriteContext,
  { bytes, ...description }: NewMedia,
): Promise<StoredMedia> {
  const { tenantId } = context;
  const { kind, recordId } = description;
  const mimeType = validateMedia(kind, bytes);
  const id = createHash('sha256')
    .update(`${kind}:${recordId}:`)
    .update(bytes)
    .digest('hex')
    .slice(0, 32);
  const media: StoredMedia = {
    ...description,
    id,
    tenantId,
    url: buildMediaUrl({ tenantId, mediaId: id }),
    mimeType,
    byteCount: bytes.length,
    uploaderId: context.actorId,
    usageCheckAt: kind === 'kycDocument' ? null : context.now + USAGE_CHECK_INTERVAL_MS,
  };
  await reserveMedia(context, media);
  // One commit holds less than 10 MiB, so the chunks are separate writes.
  await Promise.all(
    buildChunkWrites(tenantId, id, bytes).map(({ reference, document }) => reference.set(document)),
  );
  return media;
}

/** Returns `undefined` for a URL that names no file of `tenantId`. */
export async function findMedia(tenantId: string, url: string): Promise<StoredMedia | undefined> {
  const address = parseMediaUrl(url);
  if (address?.tenantId !== tenantId) return undefined;
  const snapshot = await getMediaReference(tenantId, address.mediaId).get();
  return snapshot.exists ? decodeSnapshot<StoredMedia>(snapshot) : undefined;
}

/** Throws `not-found` for a file whose upload or removal is incomplete. */
export async function readMediaBytes(media: StoredMedia): Promise<Buffer> {
  const bytes = await readChunks(media.tenantId, media.id);
  if (bytes.length !== media.byteCount) {
    throw new AppError(
      'not-found',
      `File ${media.id} has ${bytes.length} of ${media.byteCount} bytes`,
    );
  }
  return bytes;
}

export async function scheduleUsageCheck(
  { tenantId, id }: StoredMedia,
  now: Instant,
): Promise<void> {
  await getMediaReference(tenantId, id).update(
    encodeDocument({ usageCheckAt: now + USAGE_CHECK_INTERVAL_MS }),
  );
}

export async function deleteMedia({ tenantId, id, byteCount }: StoredMedia): Promise<void> {
  const reference = getMediaReference(tenantId, id);
  // Deleted documents count towards a commit's size limit too.
  await Promise.all((await listChunkReferences(tenantId, id)).map((chunk) => chunk.delete()));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    transaction.delete(reference);
    transaction.update(getMediaUsageReference(tenantId), {
      byteCount: FieldValue.increment(-byteCount),
    });
  });
}

export function includesMedia(urls: readonly string[], media: StoredMedia): boolean {
  return urls.some((url) => parseMediaUrl(url)?.mediaId === media.id);
}

/** Deletes the record's files of `kind`, except those that `retainedUrls` name. */
export async function removeRecordMedia(
  tenantId: string,
  { kind, recordId }: Pick<StoredMedia, 'kind' | 'recordId'>,
  retainedUrls: readonly string[] = [],
): Promise<void> {
  const { docs } = await getPrivateCollection(tenantId, 'mediaFiles')
    .where('kind', '==', kind)
    .where('recordId', '==', recordId)
    .get();
  for (const media of docs.map(decodeSnapshot<StoredMedia>)) {
    if (!includesMedia(retainedUrls, media)) await deleteMedia(media);
  }
}
