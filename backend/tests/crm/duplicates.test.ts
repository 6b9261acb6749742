import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const NO_DUPLICATES = { matches: [], hasHiddenMatch: false };

let tenant: TestTenant;
let lead;
beforeAll(async () => {
  tenant = await createTestTenant();
  lead = await insertLead(tenant.trader, {
    company: 'İzmir Çelik A.Ş.',
    email: 'kaya@izmir.example',
    phone: '+90 232 555 0101',
  });
});

function findDuplicates(caller, contact) {
  return callCommand(caller, 'findDuplicateBuyers', {
    company: 'Other Company',
    email: '',
    phone: '',
    ...contact,
  });
}

describe('findDuplicateBuyers', () => {
  it.each([
    { company: 'izmir celik' },
    { company: 'IZMIR CELIK Ltd' },
    { email: 'KAYA@izmir.example' },
    { phone: '+90 232 555 0101' },
  ])('matches %o', async (contact) => {
    expect(await findDuplicates(tenant.trader, contact)).toEqual({
      matches: [{ type: 'Lead', id: lead.id, company: lead.company }],
      hasHiddenMatch: false,
    });
  });

  it.each(['İzmir', 'İzmir Çelik Döküm', '???'])('does not match %s', async (company) => {
    expect(await findDuplicates(tenant.trader, { company })).toEqual(NO_DUPLICATES);
  });

  it("tells a Trader that a colleague's record matches, and nothing else", async () => {
    expect(await findDuplicates(tenant.colleague, { company: 'Izmir Celik' })).toEqual({
      matches: [],
      hasHiddenMatch: true,
    });
  });

  it("shows a Manager a Trader's record", async () => {
    expect(
      (await findDuplicates(tenant.manager, { company: 'Izmir Celik' })).matches,
    ).toMatchObject([{ id: lead.id }]);
  });

  it("ignores another tenant's records", async () => {
    const { admin } = await createTestTenant();

    expect(await findDuplicates(admin, { company: 'Izmir Celik' })).toEqual(NO_DUPLICATES);
  });

  it('reports a converted lead once, as a customer', async () => {
    const { id } = await insertLead(tenant.trader, { company: 'Klang Smelting' });
    await callCommand(tenant.trader, 'convertLead', { leadId: id });

    expect(
      (await findDuplicates(tenant.trader, { company: 'Klang Smelting' })).matches,
    ).toMatchObject([{ type: 'Customer', id }]);
  });
});
