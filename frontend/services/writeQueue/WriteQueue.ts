import { AppError, hasErrorCode } from '@tonnebook/shared/errors';
import { createStore } from 'zustand/vanilla';
import {
  getKeyPrefix,
  parseStoredJson,
  readEntries,
  storeUnsentValue,
  type KeyValueStorage,
} from '../storage';
import { isRelatedWrite, type QueuedWrite, type WriteRequest } from './writeRequests';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface WriteQueueOptions {
  storage: KeyValueStorage;
  userId: string;
  sendWrite(write: QueuedWrite): Promise<void>;
}

interface WriteQueueState {
  /** Waiting and rejected writes, in sending order. */
  writes: QueuedWrite[];
  inFlightOperationId: string | null;
  /** The writes whose form is still waiting for the server's answer. */
  awaitedOperationIds: string[];
}

/** A write waits while an earlier write to its record, or to a parent record, is rejected. */
function findNextWrite(writes: QueuedWrite[]): QueuedWrite | undefined {
  const blockedRecordIds: string[] = [];
  for (const write of writes) {
    if (!write.rejection && !blockedRecordIds.some((recordId) => isRelatedWrite(write, recordId)))
      return write;
    blockedRecordIds.push(write.recordId);
  }
  return undefined;
}

function isQueuedWrite(value: unknown): value is QueuedWrite {
  return (
    typeof value === 'object' && value !== null && 'operationId' in value && 'payload' in value
  );
}

/** These errors say nothing about the write itself, and it may have been committed. */
function isRetryable(error: unknown): boolean {
  return hasErrorCode(error, 'unavailable') || hasErrorCode(error, 'unauthenticated');
}

/**
 * One user's unsent writes. Each is stored under its own key before it is sent, and removed after
 * the server confirms it. Sending one twice is safe, because the server keeps its `operationId`.
 */
export class WriteQueue {
  readonly store = createStore<WriteQueueState>(() => ({
    writes: [],
    inFlightOperationId: null,
    awaitedOperationIds: [],
  }));
  private readonly keyPrefix: string;
  private lastSequenceNumber = 0;
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private isPaused = true;
  private isClosed = false;
  private isSending = false;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  private constructor(private readonly options: WriteQueueOptions) {
    this.keyPrefix = getKeyPrefix('queue', options.userId);
  }

  /** Loads the stored writes. The queue sends nothing until `resumeSending` is called. */
  static async open(options: WriteQueueOptions): Promise<WriteQueue> {
    const queue = new WriteQueue(options);
    const entries = await readEntries(options.storage, queue.keyPrefix);
    for (const write of entries.map(({ text }) => parseStoredJson(text)).filter(isQueuedWrite)) {
      queue.publishWrite(write);
      queue.lastSequenceNumber = Math.max(queue.lastSequenceNumber, write.sequenceNumber);
    }
    return queue;
  }

  findWrite(operationId: string | undefined): QueuedWrite | undefined {
    return this.store.getState().writes.find((write) => write.operationId === operationId);
  }

  /** Resolves once the write is stored. The `operationId` of a rejected write replaces that write. */
  async enqueueWrite(request: WriteRequest, operationId: string): Promise<void> {
    const sequenceNumber = this.findWrite(operationId)?.sequenceNumber ?? ++this.lastSequenceNumber;
    const write = {
      ...request,
      operationId,
      sequenceNumber,
      queuedAt: Date.now(),
      rejection: null,
    };
    // Writes become sendable in call order, even if storage completes them in another.
    const enqueue = this.lastEnqueue.then(async () => {
      await this.storeWrite(write);
      this.publishWrite(write);
    });
    this.lastEnqueue = enqueue.catch(() => undefined);
    await enqueue;
    void this.sendWrites();
  }

  async retryWrite(operationId: string): Promise<void> {
    const write = this.findWrite(operationId);
    if (!write?.rejection) return;
    await this.storeWrite({ ...write, rejection: null });
    this.publishWrite({ ...write, rejection: null });
    void this.sendWrites();
  }

  /** Returns false for a write in flight, which the server may still commit. */
  async discardWrite(operationId: string): Promise<boolean> {
    const write = this.findWrite(operationId);
    if (!write || this.store.getState().inFlightOperationId === operationId) return false;
    await this.removeWrite(write);
    void this.sendWrites();
    return true;
  }

  setAwaited(operationId: string, isAwaited: boolean): void {
    const otherIds = this.store.getState().awaitedOperationIds.filter((id) => id !== operationId);
    this.store.setState({ awaitedOperationIds: isAwaited ? [...otherIds, operationId] : otherIds });
  }

  resumeSending(): void {
    if (this.isClosed) return;
    this.isPaused = false;
    this.retryCount = 0;
    void this.sendWrites();
  }

  pauseSending(): void {
    this.isPaused = true;
    clearTimeout(this.retryTimer);
  }

  /** Stops sending permanently. Sign-out or the user's next queue now owns the stored entries. */
  closeQueue(): void {
    this.isClosed = true;
    this.pauseSending();
  }

  private async sendWrites(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      while (!this.isPaused) {
        const write = findNextWrite(this.store.getState().writes);
        if (!write) break;
        await this.sendWrite(write);
        this.retryCount = 0;
      }
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
      if (!this.isPaused) this.retryTimer = setTimeout(() => void this.sendWrites(), delayMs);
    } finally {
      this.isSending = false;
    }
  }

  /** Removes `write` on success, marks it on rejection, and throws if it should be sent again. */
  private async sendWrite(write: QueuedWrite): Promise<void> {
    this.store.setState({ inFlightOperationId: write.operationId });
    try {
      await this.options.sendWrite(write);
    } catch (error) {
      // Storing a rejection after `closeQueue` would restore an entry that has been deleted.
      if (this.isClosed || isRetryable(error)) throw error;
      const { code, parameters } =
        error instanceof AppError ? error : new AppError('internal', String(error));
      const rejectedWrite = { ...write, rejection: { code, parameters } };
      await this.storeWrite(rejectedWrite);
      this.publishWrite(rejectedWrite);
      return;
    } finally {
      this.store.setState({ inFlightOperationId: null });
    }
    await this.removeWrite(write);
  }

  private storeWrite(write: QueuedWrite): Promise<void> {
    return storeUnsentValue(this.options.storage, this.keyPrefix + write.operationId, write);
  }

  private listOtherWrites({ operationId }: QueuedWrite): QueuedWrite[] {
    return this.store.getState().writes.filter((write) => write.operationId !== operationId);
  }

  private publishWrite(write: QueuedWrite): void {
    const writes = [...this.listOtherWrites(write), write];
    this.store.setState({
      writes: writes.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    });
  }

  private removeWrite(write: QueuedWrite): Promise<void> {
    this.store.setState({ writes: this.listOtherWrites(write) });
    return this.options.storage.removeItem(this.keyPrefix + write.operationId);
  }
}
