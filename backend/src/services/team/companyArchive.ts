import { AppError } from '@tonnebook/shared/errors';
import {
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { getCollection, getPrivateCollection } from '../references';

// In base64, this stays below the 32 MB limit of a function's response.
const MAX_ARCHIVE_BYTES = 22 * 1024 * 1024;
const DERIVED_FIELDS = ['searchKey', 'searchTokens'];
/** The other private collections hold secrets, file bytes and counters. */
const EXPORTED_PRIVATE_COLLECTIONS = ['kycCases'];

/** Lists the business and log collections at run time, so that none has to be registered here. */
async function listExportedCollections(tenantId: string): Promise<CollectionReference[]> {
  const tenantReference = getCollection(tenantId, 'tenants').doc(tenantId);
  const [recordCollections, logCollections] = await Promise.all([
    tenantReference.listCollections(),
    tenantReference.collection('system').doc('logs').listCollections(),
  ]);
  return [
    ...recordCollections.filter(({ id }) => id !== 'system'),
    ...logCollections,
    ...EXPORTED_PRIVATE_COLLECTIONS.map((name) => getPrivateCollection(tenantId, name)),
  ];
}

function serializeDocument(snapshot: DocumentSnapshot): string {
  return JSON.stringify({ id: snapshot.id, ...snapshot.data() }, (fieldName, value: unknown) => {
    if (DERIVED_FIELDS.includes(fieldName)) return undefined;
    return value instanceof Timestamp ? value.toDate().toISOString() : value;
  });
}

/** Returns a ZIP archive of JSON arrays. Documents are streamed, so memory holds only the archive. */
export async function buildCompanyArchive(
  tenantId: string,
  maxBytes: number = MAX_ARCHIVE_BYTES,
): Promise<Buffer> {
  const { Zip, ZipDeflate } = await import('fflate');
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    byteCount += chunk.length;
  });

  async function addJsonFile(
    name: string,
    snapshots: AsyncIterable<unknown> | DocumentSnapshot[],
  ): Promise<void> {
    const file = new ZipDeflate(`${name}.json`);
    archive.add(file);
    file.push(Buffer.from('['));
    let separator = '\n';
    for await (const snapshot of snapshots) {
      file.push(Buffer.from(separator + serializeDocument(snapshot as DocumentSnapshot)));
      separator = ',\n';
      if (byteCount > maxBytes)
        throw new AppError('export-too-large', `The archive exceeds ${maxBytes} bytes`);
    }
    file.push(Buffer.from('\n]\n'), true);
  }

  await addJsonFile('company', [await getCollection(tenantId, 'tenants').doc(tenantId).get()]);
  for (const collection of await listExportedCollections(tenantId))
    await addJsonFile(collection.id, collection.stream());
  archive.end();
  return Buffer.concat(chunks);
}
