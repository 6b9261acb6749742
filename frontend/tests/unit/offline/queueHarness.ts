import { vi } from 'vitest';
import { WriteQueue } from '../../../services/writeQueue/WriteQueue';
import { FakeStorage } from '../../support/FakeStorage';

export function buildWrite(recordId: string, overrides = {}) {
  return {
    collection: 'leads',
    recordId,
    label: recordId,
    payload: { type: 'create', fields: {} },
    ...overrides,
  };
}

/** Lets every pending promise settle. The tests use fake timers. */
export function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

/** Opens a running queue. Each request stays in `requests` until the test resolves or rejects it. */
export async function openQueue({ storage = new FakeStorage(), userId = 'user-1' } = {}) {
  const requests = [];
  const queue = await WriteQueue.open({
    storage,
    userId,
    sendWrite: (write) =>
      new Promise((resolve, reject) => requests.push({ write, resolve, reject })),
  });
  queue.resumeSending();
  return {
    queue,
    storage,
    requests,
    getSentIds: () => requests.map(({ write }) => write.operationId),
    getQueuedIds: () => queue.store.getState().writes.map((write) => write.operationId),
    async settleLastRequest(error?: Error) {
      if (error) requests.at(-1).reject(error);
      else requests.at(-1).resolve();
      await flushPromises();
    },
  };
}
