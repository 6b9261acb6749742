import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

describe('updateLead', () => {
  it("applies a Manager's changes to a Trader's lead", async () => {
    const lead = await insertLead(tenant.trader);

    await callCommand(tenant.manager, 'updateLead', {
      leadId: lead.id,
      version: 1,
      changes: { status: 'Qualified' },
    });

    expect(await tenant.records.getRecord('leads', lead.id)).toMatchObject({
      status: 'Qualified',
      updatedBy: tenant.manager.id,
    });
  });

  it('rejects removing the reason of a Lost lead', async () => {
    const lead = await insertLead(tenant.trader, { status: 'Lost', lostReason: 'Price' });

    const result = callCommand(tenant.manager, 'updateLead', {
      leadId: lead.id,
      version: 1,
      changes: { lostReason: '' },
    });

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('rejects an edit that started from an earlier version', async () => {
    const lead = await insertLead(tenant.trader);
    await callCommand(tenant.admin, 'updateLead', {
      leadId: lead.id,
      version: 1,
      changes: { notes: 'First' },
    });

    const result = callCommand(tenant.manager, 'updateLead', {
      leadId: lead.id,
      version: 1,
      changes: { notes: 'Second' },
    });

    await expect(result).rejects.toMatchObject({ code: 'stale-version' });
  });
});
