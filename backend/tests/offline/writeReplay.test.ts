import { buildLeadPatch, buildNewLead } from '@tonnebook/shared/crm/leads';
import { AppError } from '@tonnebook/shared/errors';
import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { createInvoicedDeal } from '../../../dev/fixtures/deals';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { commitOwnerWrite } from '../../../frontend/services/firebase/ownerWrites';
import { WriteQueue } from '../../../frontend/services/writeQueue/WriteQueue';
import { FakeStorage } from '../../../frontend/tests/support/FakeStorage';
import { getClientFirestore, setUpRules } from '../support/rules';

const LEAD_INPUT = {
  company: 'Öz',
  contactName: '',
  email: '',
  phone: '',
  country: 'TR',
  grades: [],
  notes: '',
  status: 'New',
  lostReason: '',
};

setUpRules();

let tenant: TestTenant;
let client;
beforeAll(async () => {
  tenant = await createTestTenant();
  client = getClientFirestore(tenant.trader);
});

function commitLeadWrite(write) {
  return commitOwnerWrite(
    client,
    { tenantId: tenant.tenantId, userId: tenant.trader.id },
    { collection: 'leads', ...write },
  );
}

describe('a replayed owner write', () => {
  async function commitCreate(recordId) {
    await commitLeadWrite({
      operationId: `create-${recordId}`,
      recordId,
      type: 'create',
      fields: buildNewLead(LEAD_INPUT, tenant.trader.id, 0),
    });
  }

  it('does not overwrite a later edit', async () => {
    const lead = await insertLead(tenant.trader);
    const write = {
      operationId: 'edit-1',
      recordId: lead.id,
      type: 'update',
      fields: { notes: 'First' },
    };
    await commitLeadWrite(write);
    await patchRecord(tenant.manager, 'leads', lead.id, { notes: 'Second' });

    await commitLeadWrite(write);

    expect(await tenant.records.getRecord('leads', lead.id)).toMatchObject({ notes: 'Second' });
  });

  it('does not re-create a deleted record', async () => {
    await commitCreate('deleted-lead');
    await callCommand(tenant.admin, 'deleteLead', { leadId: 'deleted-lead' });

    await commitCreate('deleted-lead');

    expect(await tenant.records.findRecord('leads', 'deleted-lead')).toBeUndefined();
  });
});

describe('1,000 operations with random disconnections and restarts', () => {
  const OPERATION_COUNT = 1_000;
  const steps = fc.sample(
    fc.record({
      kind: fc.constantFrom('create', 'create', 'update', 'update', 'payment'),
      event: fc.constantFrom('none', 'none', 'disconnect', 'reconnect', 'reconnect', 'restart'),
    }),
    { numRuns: OPERATION_COUNT, unbiased: true },
  );
  const faults = fc.sample(
    fc.constantFrom('requestLost', 'responseLost', ...Array(10).fill('none')),
    { numRuns: OPERATION_COUNT, unbiased: true },
  );
  const countSteps = (kind) => steps.filter((step) => step.kind === kind).length;

  async function sendOverFaultyNetwork({ operationId, recordId, payload }) {
    const fault = faults.pop();
    if (fault === 'requestLost') throw new AppError('unavailable', 'The request was lost');
    if (payload.type === 'command')
      await callCommand(tenant.trader, payload.name, payload.input, { operationId });
    else await commitLeadWrite({ operationId, recordId, ...payload });
    if (fault === 'responseLost') throw new AppError('unavailable', 'The response was lost');
  }

  /** After `terminate`, a request in flight still reaches the server, and storage is not updated. */
  async function startAppProcess(storage) {
    const processStorage = { ...storage };
    const queue = await WriteQueue.open({
      storage: processStorage,
      userId: tenant.trader.id,
      sendWrite: sendOverFaultyNetwork,
    });
    queue.resumeSending();
    const terminate = () => {
      queue.pauseSending();
      Object.assign(processStorage, new FakeStorage());
    };
    return { queue, terminate };
  }

  it('commits each exactly once', { timeout: 300_000 }, async () => {
    const editedLead = await insertLead(tenant.trader);
    const { invoice } = await createInvoicedDeal(tenant.trader);
    const buildRequest = (kind, id) =>
      ({
        create: {
          recordId: id,
          payload: {
            type: 'create',
            fields: buildNewLead({ ...LEAD_INPUT, country: 'NZ' }, tenant.trader.id, 0),
          },
        },
        update: {
          recordId: editedLead.id,
          payload: { type: 'update', fields: buildLeadPatch(editedLead, { notes: id }, 0) },
        },
        payment: {
          recordId: id,
          payload: {
            type: 'command',
            name: 'createPayment',
            input: {
              paymentId: id,
              receivableId: invoice.id,
              payment: { amount: '1', bankCharge: '', reference: '', date: invoice.issueDate },
            },
          },
        },
      })[kind];
    const storage = new FakeStorage();
    let app = await startAppProcess(storage);

    for (const [index, { kind, event }] of steps.entries()) {
      await app.queue.enqueueWrite(buildRequest(kind, `record-${index}`), `operation-${index}`);
      if (event === 'disconnect') app.queue.pauseSending();
      if (event === 'reconnect') app.queue.resumeSending();
      if (event === 'restart') {
        app.terminate();
        app = await startAppProcess(storage);
      }
      await waitForBacklog(app.queue, 20);
    }
    await waitForBacklog(app.queue, 0);

    expect({
      createdCount: (
        await tenant.records.listRecords({
          collection: 'leads',
          filters: [['country', '==', 'NZ']],
        })
      ).length,
      updateCount: (await tenant.records.getRecord('leads', editedLead.id)).version - 1,
      paidAmount: Number((await tenant.records.getRecord('receivables', invoice.id)).paid),
    }).toEqual({
      createdCount: countSteps('create'),
      updateCount: countSteps('update'),
      paidAmount: countSteps('payment'),
    });
  });

  /** Reconnects until at most `maxWriteCount` writes are unsent. */
  function waitForBacklog(queue, maxWriteCount) {
    return vi.waitUntil(
      () => {
        const isDrained = queue.store.getState().writes.length <= maxWriteCount;
        if (!isDrained) queue.resumeSending();
        return isDrained;
      },
      { interval: 5, timeout: 60_000 },
    );
  }
});
