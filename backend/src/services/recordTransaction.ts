import { randomUUID } from 'node:crypto';
import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import type { RecordFields } from '@tonnebook/shared/records/base';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { buildAuditFields } from './auditEntries';
import type { WriteContext } from './context';
import { firestore } from './firebase';
import { buildCreationMetadata } from './recordMetadata';
import { RecordReader } from './recordReader';
import { getCollection } from './references';

const MAX_TRANSACTION_ATTEMPTS = 15;

type DeferredWrite = (transaction: Transaction) => void;
type SideEffect = () => Promise<unknown>;

/**
 * Typed reads and writes in one Firestore transaction. Firestore requires all reads before any
 * write, so writes are deferred until the callback returns: a read never sees an earlier write of
 * the same transaction.
 */
export class RecordTransaction extends RecordReader {
  private readonly deferredWrites: DeferredWrite[] = [];
  private readonly sideEffects: SideEffect[] = [];

  constructor(
    readonly context: WriteContext,
    /** For reading private documents. Write them through `deferWrite`. */
    readonly firestoreTransaction: Transaction,
  ) {
    super(context.tenantId, firestoreTransaction);
  }

  deferWrite(write: DeferredWrite): void {
    this.deferredWrites.push(write);
  }

  /** `sideEffect` runs only if this attempt commits, and before `runRecordTransaction` resolves. */
  deferSideEffect(sideEffect: SideEffect): void {
    this.sideEffects.push(sideEffect);
  }

  createRecord<Name extends CollectionName>(
    collection: Name,
    fields: RecordFields<RecordTypes[Name]>,
    id: string = randomUUID(),
  ): RecordTypes[Name] {
    const document = { ...fields, ...buildCreationMetadata(this.context) };
    const reference = getCollection(this.tenantId, collection).doc(id);
    this.deferWrite((transaction) => transaction.create(reference, encodeDocument(document)));
    return { ...document, id } as RecordTypes[Name];
  }

  updateRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: Partial<RecordFields<RecordTypes[Name]>>,
  ): void {
    const { now, actorId } = this.context;
    const changes = {
      ...patch,
      updatedAt: now,
      updatedBy: actorId,
      version: FieldValue.increment(1),
    };
    const reference = getCollection(this.tenantId, collection).doc(id);
    this.deferWrite((transaction) => transaction.update(reference, encodeDocument(changes)));
  }

  /** Also writes the audit entry, because a delete event does not identify its actor. */
  deleteRecord<Name extends CollectionName>(collection: Name, record: RecordTypes[Name]): void {
    const reference = getCollection(this.tenantId, collection).doc(record.id);
    this.deferWrite((transaction) => transaction.delete(reference));
    this.createRecord(
      'auditEntries',
      buildAuditFields({
        userId: this.context.actorId,
        entity: collection,
        entityId: record.id,
        before: record,
        after: null,
      }),
    );
  }

  applyDeferredWrites(): void {
    for (const write of this.deferredWrites) write(this.firestoreTransaction);
  }

  async runSideEffects(): Promise<void> {
    await Promise.all(this.sideEffects.map((sideEffect) => sideEffect()));
  }
}

/** `callback` runs again on contention, so it must pass any side effect to `deferSideEffect`. */
export async function runRecordTransaction<Result>(
  context: WriteContext,
  callback: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  const committedAttempt = await firestore.runTransaction(
    async (firestoreTransaction) => {
      const transaction = new RecordTransaction(context, firestoreTransaction);
      const result = await callback(transaction);
      transaction.applyDeferredWrites();
      return { transaction, result };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
  await committedAttempt.transaction.runSideEffects();
  return committedAttempt.result;
}

/** Runs `callback` on one consistent snapshot, without taking locks. */
export function runReadOnlyTransaction<Result>(
  context: WriteContext,
  callback: (records: RecordReader) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    (firestoreTransaction) => callback(new RecordTransaction(context, firestoreTransaction)),
    { readOnly: true },
  );
}
