import { AppError } from '@tonnebook/shared/errors';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { submitWrite } from '../../../services/writeQueue/submitWrite';
import { buildWrite, flushPromises, openQueue } from './queueHarness';

const NETWORK_ERROR = new AppError('unavailable', 'No connection');
const REJECTION = new AppError('not-found', 'The record was deleted');

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('WriteQueue', () => {
  it('sends a write that is queued while another is in flight', async () => {
    const { queue, getSentIds, settleLastRequest } = await openQueue();
    await queue.enqueueWrite(buildWrite('lead-1'), 'first');

    await queue.enqueueWrite(buildWrite('lead-2'), 'second');
    await settleLastRequest();

    expect(getSentIds()).toEqual(['first', 'second']);
  });

  it('stores both of two simultaneous writes, in call order', async () => {
    const { queue, storage } = await openQueue();
    const { setItem } = storage;
    vi.spyOn(storage, 'setItem').mockImplementationOnce((key, value) =>
      new Promise((resolve) => setTimeout(resolve, 50)).then(() => setItem(key, value)),
    );

    await Promise.all([
      queue.enqueueWrite(buildWrite('lead-1'), 'first'),
      queue.enqueueWrite(buildWrite('lead-2'), 'second'),
      vi.advanceTimersByTimeAsync(50),
    ]);

    expect((await openQueue({ storage })).getQueuedIds()).toEqual(['first', 'second']);
  });

  it('sends a stored write after a restart, with the same operation id', async () => {
    const { queue, storage } = await openQueue();
    queue.pauseSending();
    await queue.enqueueWrite(buildWrite('lead-1'), 'first');

    const restarted = await openQueue({ storage });

    expect(restarted.getSentIds()).toEqual(['first']);
  });

  it('retries after a network error', async () => {
    const { queue, getSentIds, settleLastRequest } = await openQueue();
    await queue.enqueueWrite(buildWrite('lead-1'), 'first');

    await settleLastRequest(NETWORK_ERROR);
    await vi.advanceTimersByTimeAsync(1_000);

    expect(getSentIds()).toEqual(['first', 'first']);
  });

  it('does not discard a write in flight', async () => {
    const { queue } = await openQueue();
    await queue.enqueueWrite(buildWrite('lead-1'), 'first');

    expect(await queue.discardWrite('first')).toBe(false);
  });
});

describe('an account change while the queue is sending', () => {
  async function changeAccountMidSend() {
    const previous = await openQueue();
    await previous.queue.enqueueWrite(buildWrite('lead-1'), 'first');
    await previous.queue.enqueueWrite(buildWrite('lead-2'), 'second');
    previous.queue.pauseSending();
    const next = await openQueue({ storage: previous.storage, userId: 'user-2' });
    await next.queue.enqueueWrite(buildWrite('lead-3'), 'third');
    await previous.settleLastRequest();
    return { previous, next };
  }

  it("sends none of the previous account's remaining writes", async () => {
    const { previous, next } = await changeAccountMidSend();

    expect([...previous.getSentIds(), ...next.getSentIds()]).toEqual(['first', 'third']);
  });

  it("keeps each account's unsent writes under that account", async () => {
    const { storage } = (await changeAccountMidSend()).previous;

    const queues = [await openQueue({ storage }), await openQueue({ storage, userId: 'user-2' })];

    expect(queues.map(({ getQueuedIds }) => getQueuedIds())).toEqual([['second'], ['third']]);
  });
});

describe('full storage', () => {
  it('evicts the cache to store a write', async () => {
    const { queue, storage } = await openQueue();
    await storage.setItem('cache:user-1:leads', 'x'.repeat(1000));
    storage.capacity = 1000;

    await queue.enqueueWrite(buildWrite('lead-1'), 'first');

    expect(await storage.getAllKeys()).toEqual(['queue:user-1:first']);
  });

  it('reports storage-full and sends nothing when eviction is not enough', async () => {
    const { queue, storage, getSentIds } = await openQueue();
    storage.capacity = 10;

    await expect(queue.enqueueWrite(buildWrite('lead-1'), 'first')).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect(getSentIds()).toEqual([]);
  });
});

describe('a rejected write', () => {
  async function openQueueWithRejection() {
    const harness = await openQueue();
    await harness.queue.enqueueWrite(buildWrite('lead-1'), 'rejected');
    await harness.queue.enqueueWrite(buildWrite('task-1', { parentIds: ['lead-1'] }), 'dependent');
    await harness.settleLastRequest(REJECTION);
    return harness;
  }

  it('keeps its reason through a restart', async () => {
    const { storage } = await openQueueWithRejection();

    const { queue } = await openQueue({ storage });

    expect(queue.findWrite('rejected').rejection.code).toBe('not-found');
  });

  it('blocks its dependent writes and no others', async () => {
    const { queue, getSentIds } = await openQueueWithRejection();

    await queue.enqueueWrite(buildWrite('lead-2'), 'unrelated');

    expect(getSentIds()).toEqual(['rejected', 'unrelated']);
  });

  it('releases its dependent writes when a retry succeeds', async () => {
    const { queue, getSentIds, settleLastRequest } = await openQueueWithRejection();

    await queue.retryWrite('rejected');
    await settleLastRequest();

    expect(getSentIds()).toEqual(['rejected', 'rejected', 'dependent']);
  });

  it('is replaced by its edit, ahead of its dependent writes', async () => {
    const { queue } = await openQueueWithRejection();
    const editedWrite = buildWrite('lead-1', {
      label: 'edited',
      form: { draft: { replacedOperationId: 'rejected' } },
    });

    void submitWrite(queue, editedWrite, { newOperationId: 'unused', timeoutMs: 0 });
    await flushPromises();

    expect(queue.store.getState().writes.map((write) => write.label)).toEqual(['edited', 'task-1']);
  });

  it('is thrown to a form that is still waiting, and leaves the queue', async () => {
    const { queue, getQueuedIds, settleLastRequest } = await openQueue();
    const outcome = submitWrite(queue, buildWrite('lead-1'), {
      newOperationId: 'first',
      timeoutMs: 5_000,
    }).catch((error) => error);
    await flushPromises();

    await settleLastRequest(REJECTION);

    expect(await outcome).toMatchObject({ code: 'not-found' });
    expect(getQueuedIds()).toEqual([]);
  });
});
