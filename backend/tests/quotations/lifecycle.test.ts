import { DAY_MS } from '@tonnebook/shared/dates';
import { convertToQuotationInput } from '@tonnebook/shared/quotations';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { enterPrices } from '../../../dev/fixtures/prices';
import { buildFixedLine, buildLmeLine, createQuotation } from '../../../dev/fixtures/quotations';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

let tenant: TestTenant;

beforeAll(async () => {
  tenant = await createTestTenant();
});
beforeEach(() => enterPrices(tenant.admin, { copper: '9000' }));

async function quoteCopper(status = 'Draft', leadStatus = 'Qualified') {
  const lead = await insertLead(tenant.trader, { status: leadStatus, lostReason: 'Price' });
  return createQuotation(tenant.trader, lead, {
    status,
    lines: [buildLmeLine('Copper', '20', '80')],
  });
}

/** Runs the command `name` on `quotation` as its trader, and returns the stored result. */
async function applyCommand(name, quotation, { now = Date.now(), ...overrides } = {}) {
  const input = {
    ...convertToQuotationInput(quotation),
    quotationId: quotation.id,
    version: quotation.version,
    expectedTotal: quotation.total,
  };
  await callCommand(tenant.trader, name, { ...input, ...overrides }, { now });
  return tenant.records.findRecord('quotations', quotation.id);
}

async function getLeadStatus({ leadId }) {
  return (await tenant.records.getRecord('leads', leadId)).status;
}

describe('repriceQuotation', () => {
  it.each([
    ['Draft', '152000.00'],
    ['Sent', '144000.00'],
    ['Accepted', '144000.00'],
  ])('leaves a %s quotation at %s after copper rises', async (status, expectedTotal) => {
    const quotation = await quoteCopper(status);
    await enterPrices(tenant.admin, { copper: '9500' });

    expect((await applyCommand('repriceQuotation', quotation)).total).toBe(expectedTotal);
  });

  it('keeps the new trader of a Draft that was reassigned without its Lost lead', async () => {
    const { manager, trader, colleague, records } = await createTestTenant();
    const lead = await insertLead(trader, { status: 'Lost', lostReason: 'Price' });
    const { id } = await createQuotation(trader, lead);
    await callCommand(manager, 'reassignMemberWork', {
      memberId: trader.id,
      ownerId: colleague.id,
    });

    await callCommand(colleague, 'repriceQuotation', { quotationId: id });

    expect((await records.getRecord('quotations', id)).traderId).toBe(colleague.id);
  });

  it('writes nothing when the prices are unchanged', async () => {
    const draft = await quoteCopper();

    expect(await applyCommand('repriceQuotation', draft, { now: draft.createdAt })).toEqual(draft);
  });

  it("refreshes a Draft's copy of the buyer", async () => {
    const draft = await quoteCopper();
    await patchRecord(tenant.trader, 'leads', draft.leadId, { email: 'buying@mundra.example' });

    expect((await applyCommand('repriceQuotation', draft)).buyerContact.email).toBe(
      'buying@mundra.example',
    );
  });
});

describe('markQuotationSent', () => {
  it.each([
    ['New', 'Quoted'],
    ['Qualified', 'Quoted'],
    ['Won', 'Won'],
    ['Lost', 'Lost'],
  ])('leaves a %s lead as %s', async (leadStatus, expectedStatus) => {
    expect(await getLeadStatus(await quoteCopper('Sent', leadStatus))).toBe(expectedStatus);
  });

  it('rejects a total that changed after the PDF was generated', async () => {
    const draft = await quoteCopper();
    await enterPrices(tenant.admin, { copper: '9500' });
    await applyCommand('repriceQuotation', draft);

    await expect(applyCommand('markQuotationSent', draft)).rejects.toMatchObject({
      code: 'quotation-repriced',
    });
    expect(await getLeadStatus(draft)).toBe('Qualified');
  });

  it('does not move an Accepted quotation back', async () => {
    expect((await applyCommand('markQuotationSent', await quoteCopper('Accepted'))).status).toBe(
      'Accepted',
    );
  });
});

describe('acceptQuotation', () => {
  it('accepts a Draft that was agreed by phone, and moves its lead to Quoted', async () => {
    const quotation = await applyCommand('acceptQuotation', await quoteCopper());

    expect(quotation.status).toBe('Accepted');
    expect(await getLeadStatus(quotation)).toBe('Quoted');
  });
});

describe('updateQuotation', () => {
  it('replaces the lines of a Draft and keeps its number', async () => {
    const draft = await quoteCopper();

    const quotation = await applyCommand('updateQuotation', draft, {
      lines: [buildFixedLine('Zorba', '75', '2150')],
    });

    expect(quotation).toMatchObject({ number: draft.number, total: '161250.00' });
  });

  it('rejects an edit that started from an earlier version', async () => {
    const draft = await quoteCopper();
    await applyCommand('updateQuotation', draft, { port: 'Chennai' });

    await expect(applyCommand('updateQuotation', draft)).rejects.toMatchObject({
      code: 'stale-version',
    });
  });

  it("rejects a colleague's lead as the new buyer", async () => {
    const { id: buyerId } = await insertLead(tenant.colleague);

    await expect(
      applyCommand('updateQuotation', await quoteCopper(), { buyerId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('deleteQuotation', () => {
  it('removes a Draft', async () => {
    expect(await applyCommand('deleteQuotation', await quoteCopper())).toBeUndefined();
  });
});

describe('a Sent quotation', () => {
  it.each(['updateQuotation', 'deleteQuotation'])('rejects %s', async (name) => {
    await expect(applyCommand(name, await quoteCopper('Sent'))).rejects.toMatchObject({
      code: 'quotation-not-draft',
    });
  });
});

describe('a quotation past its validity that the job has not reached', () => {
  it.each(['updateQuotation', 'markQuotationSent', 'acceptQuotation'])(
    'rejects %s',
    async (name) => {
      const result = applyCommand(name, await quoteCopper(), { now: Date.now() + 10 * DAY_MS });

      await expect(result).rejects.toMatchObject({ code: 'quotation-expired' });
    },
  );
});
