import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { insertQuotationStub } from './inputs';

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
});

describe('convertLead', () => {
  it("gives the customer the lead's contact and owner when a Manager converts it", async () => {
    const contact = {
      company: 'Öz Metal',
      contactName: 'E. Kaya',
      email: 'kaya@oz.example',
      country: 'TR',
    };
    const lead = await insertLead(tenant.trader, contact);

    const { customerId } = await callCommand(tenant.manager, 'convertLead', { leadId: lead.id });

    expect(await tenant.records.getRecord('customers', customerId)).toMatchObject({
      ...contact,
      ownerId: tenant.trader.id,
      leadId: lead.id,
      kycStatus: 'NotStarted',
    });
  });

  it('gives one customer when two members convert the lead at once', async () => {
    const lead = await insertLead(tenant.trader);

    await Promise.all(
      [tenant.trader, tenant.manager].map((caller) =>
        callCommand(caller, 'convertLead', { leadId: lead.id }),
      ),
    );

    expect(await tenant.records.listRecords({ collection: 'customers' })).toHaveLength(1);
  });

  it("lists the lead's quotations under the customer", async () => {
    const lead = await insertLead(tenant.trader);
    const quotation = await insertQuotationStub(tenant.trader, { leadId: lead.id });

    const { customerId } = await callCommand(tenant.trader, 'convertLead', { leadId: lead.id });

    expect(await tenant.records.getRecord('quotations', quotation.id)).toMatchObject({
      customerId,
    });
  });
});
