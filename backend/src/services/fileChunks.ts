/** Stores bytes of any length as private documents, each under Firestore's 1 MiB limit. */
import type { DocumentReference } from 'firebase-admin/firestore';
import { getPrivateCollection } from './references';

const CHUNK_BYTES = 900_000;

interface ChunkWrite {
  reference: DocumentReference;
  document: { fileId: string; index: number; bytes: Buffer };
}

export function buildChunkWrites(tenantId: string, fileId: string, bytes: Buffer): ChunkWrite[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => ({
    reference: getPrivateCollection(tenantId, 'fileChunks').doc(`${fileId}-${index}`),
    document: {
      fileId,
      index,
      bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
    },
  }));
}

/** Returns an empty buffer when `fileId` has no chunks. */
export async function readChunks(tenantId: string, fileId: string): Promise<Buffer> {
  const { docs } = await getPrivateCollection(tenantId, 'fileChunks')
    .where('fileId', '==', fileId)
    .get();
  return Buffer.concat(
    docs
      .map((snapshot) => snapshot.data() as ChunkWrite['document'])
      .sort((first, second) => first.index - second.index)
      .map((chunk) => chunk.bytes),
  );
}

export async function listChunkReferences(
  tenantId: string,
  fileId: string,
): Promise<DocumentReference[]> {
  const { docs } = await getPrivateCollection(tenantId, 'fileChunks')
    .where('fileId', '==', fileId)
    .select()
    .get();
  return docs.map((snapshot) => snapshot.ref);
}
