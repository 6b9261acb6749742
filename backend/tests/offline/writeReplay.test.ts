import { buildNewLead, EMPTY_LEAD_INPUT } from '@tonnebook/shared/crm/leads';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { commitOwnerWrite } from '../../../frontend/services/firebase/ownerWrites';
import { getClientFirestore, setUpRules } from '../support/rules';

const LEAD_INPUT = { ...EMPTY_LEAD_INPUT, company: 'Öz', country: 'TR' };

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
