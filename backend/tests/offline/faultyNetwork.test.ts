import { splitIntoBatches } from '@tonnebook/shared/batches';
import { buildLeadPatch, buildNewLead, EMPTY_LEAD_INPUT } from '@tonnebook/shared/crm/leads';
import { AppError } from '@tonnebook/shared/errors';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { createInvoicedDeal } from '../../../dev/fixtures/deals';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import { commitOwnerWrite } from '../../../frontend/services/firebase/ownerWrites';
import { WriteQueue } from '../../../frontend/services/writeQueue/WriteQueue';
import { FakeStorage } from '../../../frontend/tests/support/FakeStorage';
import { getClientFirestore, setUpRules } from '../support/rules';

const OPERATION_COUNT = 1_000;
/** A replay that overlaps its original waits seconds for a lock. Concurrent devices overlap those waits. */
const OPERATIONS_PER_DEVICE = 100;
const MAX_UNSENT_WRITES = 20;

setUpRules();

const { tenantId, trader, records } = await createTestTenant();

const steps = fc
  .sample(
    fc.record({
      kind: fc.constantFrom('create', 'create', 'update', 'update', 'payment'),
      event: fc.constantFrom('none', 'none', 'disconnect', 'reconnect', 'reconnect', 'restart'),
      fault: fc.constantFrom('requestLost', 'responseLost', ...Array(10).fill('none')),
    }),
    { numRuns: OPERATION_COUNT, unbiased: true },
  )
  .map((step, index) => ({ ...step, id: `operation-${index}` }));

/** Each device has its own storage and connection, a lead to edit and an invoice to pay. */
async function createDevice(deviceSteps) {
  return {
    steps: deviceSteps,
    faults: deviceSteps.map(({ fault }) => fault),
    storage: new FakeStorage(),
    client: getClientFirestore(trader),
    lead: await insertLead(trader),
    invoice: (await createInvoicedDeal(trader)).invoice,
  };
}

function buildWriteRequest({ lead, invoice }, { kind, id }) {
  if (kind === 'create') {
    const input = { ...EMPTY_LEAD_INPUT, company: 'Öz', country: 'TR', contactName: lead.id };
    return { recordId: id, payload: { type: kind, fields: buildNewLead(input, trader.id, 0) } };
  }
  if (kind === 'update') {
    const fields = buildLeadPatch(lead, { notes: id }, 0);
    return { recordId: lead.id, payload: { type: kind, fields } };
  }
  const payment = { amount: '1', bankCharge: '', reference: '', date: invoice.issueDate };
  const input = { paymentId: id, receivableId: invoice.id, payment };
  return { recordId: id, payload: { type: 'command', name: 'createPayment', input } };
}

async function sendOverFaultyNetwork({ client, faults }, { operationId, recordId, payload }) {
  const fault = faults.pop();
  if (fault === 'requestLost') throw new AppError('unavailable', 'The request was lost');
  if (payload.type === 'command') {
    await callCommand(trader, payload.name, payload.input, { operationId });
  } else {
    const write = { ...payload, collection: 'leads', operationId, recordId };
    await commitOwnerWrite(client, { tenantId, userId: trader.id }, write);
  }
  if (fault === 'responseLost') throw new AppError('unavailable', 'The response was lost');
}

/** After `terminateProcess`, a request in flight still reaches the server, and storage is not updated. */
async function startAppProcess(device) {
  const storage = { ...device.storage };
  const queue = await WriteQueue.open({
    storage,
    userId: trader.id,
    sendWrite: (write) => sendOverFaultyNetwork(device, write),
  });
  queue.resumeSending();
  const terminateProcess = () => {
    queue.pauseSending();
    Object.assign(storage, new FakeStorage());
  };
  return { queue, terminateProcess };
}

/** Reconnects until at most `maxWriteCount` writes are unsent. */
function waitForBacklog(queue, maxWriteCount) {
  return vi.waitUntil(
    () => {
      const { writes } = queue.store.getState();
      expect(writes.filter(({ rejection }) => rejection)).toEqual([]);
      const isDrained = writes.length <= maxWriteCount;
      if (!isDrained) queue.resumeSending();
      return isDrained;
    },
    { interval: 25, timeout: 60_000 },
  );
}

async function runDeviceSteps(device) {
  let app = await startAppProcess(device);
  for (const step of device.steps) {
    await app.queue.enqueueWrite(buildWriteRequest(device, step), step.id);
    if (step.event === 'disconnect') app.queue.pauseSending();
    if (step.event === 'reconnect') app.queue.resumeSending();
    if (step.event === 'restart') {
      app.terminateProcess();
      app = await startAppProcess(device);
    }
    await waitForBacklog(app.queue, MAX_UNSENT_WRITES);
  }
  await waitForBacklog(app.queue, 0);
}

function countQueuedWrites(device) {
  const countSteps = (kind) => device.steps.filter((step) => step.kind === kind).length;
  return {
    create: countSteps('create'),
    update: countSteps('update'),
    payment: countSteps('payment'),
  };
}

async function countCommittedWrites({ lead, invoice }) {
  const filters = [['contactName', '==', lead.id]];
  return {
    create: (await records.listRecords({ collection: 'leads', filters })).length,
    update: (await records.getRecord('leads', lead.id)).version - 1,
    payment: Number((await records.getRecord('receivables', invoice.id)).paid),
  };
}

describe('1,000 operations with random disconnections and restarts', () => {
  it('commits each exactly once', { timeout: 300_000 }, async () => {
    const devices = [];
    for (const deviceSteps of splitIntoBatches(steps, OPERATIONS_PER_DEVICE))
      devices.push(await createDevice(deviceSteps));

    await Promise.all(devices.map(runDeviceSteps));

    expect(await Promise.all(devices.map(countCommittedWrites))).toEqual(
      devices.map(countQueuedWrites),
    );
  });
});
