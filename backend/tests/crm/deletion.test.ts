import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildLeadLink, insertCustomer, insertNote, insertTask } from '../../../dev/fixtures/crm';
import { insertLead, insertRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { findMedia, storeMedia } from '../../src/services/media/mediaFiles';
import { insertQuotationStub } from './inputs';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

async function insertConvertedLead() {
  const lead = await insertLead(tenant.trader);
  await callCommand(tenant.trader, 'convertLead', { leadId: lead.id });
  return lead;
}

function storeKycDocument(customerId: string) {
  return storeMedia(
    { tenantId: tenant.tenantId, actorId: tenant.admin.id, now: Date.now() },
    {
      kind: 'kycDocument',
      recordId: customerId,
      fileName: 'licence.pdf',
      bytes: Buffer.from('%PDF-1.7\n%%EOF'),
    },
  );
}

describe('deleteLead', () => {
  it('deletes the lead with its notes and tasks', async () => {
    const lead = await insertLead(tenant.trader);
    const note = await insertNote(tenant.trader, lead);
    const task = await insertTask(tenant.trader, buildLeadLink(lead));

    await callCommand(tenant.trader, 'deleteLead', { leadId: lead.id });

    expect(await tenant.records.findRecord('leads', lead.id)).toBeUndefined();
    expect(await tenant.records.findRecord('notes', note.id)).toBeUndefined();
    expect(await tenant.records.findRecord('tasks', task.id)).toBeUndefined();
  });

  it('rejects a lead with a quotation', async () => {
    const lead = await insertLead(tenant.trader);
    await insertQuotationStub(tenant.trader, { leadId: lead.id });

    await expect(
      callCommand(tenant.admin, 'deleteLead', { leadId: lead.id }),
    ).rejects.toMatchObject({ code: 'record-has-deals' });
  });

  it('rejects a converted lead whose customer has a contract', async () => {
    const lead = await insertConvertedLead();
    await insertRecord(tenant.trader, 'contracts', { customerId: lead.id });

    await expect(
      callCommand(tenant.admin, 'deleteLead', { leadId: lead.id }),
    ).rejects.toMatchObject({ code: 'record-has-deals' });
  });

  it('leaves the tasks of a converted lead with its customer', async () => {
    const lead = await insertConvertedLead();
    const task = await insertTask(tenant.trader, buildLeadLink(lead));

    await callCommand(tenant.trader, 'deleteLead', { leadId: lead.id });

    expect(await tenant.records.getRecord('customers', lead.id)).toMatchObject({ leadId: null });
    expect(await tenant.records.getRecord('tasks', task.id)).toMatchObject({
      linkedType: 'Customer',
    });
  });
});

describe('deleteCustomer', () => {
  it("rejects a customer with another trader's contract", async () => {
    const customer = await insertCustomer(tenant.trader);
    await insertRecord(tenant.colleague, 'contracts', {
      customerId: customer.id,
      traderId: tenant.colleague.id,
    });

    await expect(
      callCommand(tenant.trader, 'deleteCustomer', { customerId: customer.id }),
    ).rejects.toMatchObject({ code: 'record-has-deals' });
  });

  it('lets the lead be converted again', async () => {
    const lead = await insertConvertedLead();

    await callCommand(tenant.trader, 'deleteCustomer', { customerId: lead.id });

    await expect(callCommand(tenant.trader, 'convertLead', { leadId: lead.id })).resolves.toEqual({
      customerId: lead.id,
    });
  });

  it('removes the KYC documents', async () => {
    const customer = await insertCustomer(tenant.trader);
    const { url } = await storeKycDocument(customer.id);

    await callCommand(tenant.trader, 'deleteCustomer', { customerId: customer.id });

    expect(await findMedia(tenant.tenantId, url)).toBeUndefined();
  });

  it("keeps another customer's KYC documents when a replay names that customer", async () => {
    const ownCustomer = await insertCustomer(tenant.trader);
    const otherCustomer = await insertCustomer(tenant.colleague);
    const { url } = await storeKycDocument(otherCustomer.id);

    for (const { id } of [ownCustomer, otherCustomer]) {
      await callCommand(
        tenant.trader,
        'deleteCustomer',
        { customerId: id },
        { operationId: 'replayed' },
      );
    }

    expect(await findMedia(tenant.tenantId, url)).toBeDefined();
  });
});
