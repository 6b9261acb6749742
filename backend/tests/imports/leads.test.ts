import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { buildCsvRequest } from '../../../dev/fixtures/imports';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const REQUEST = buildCsvRequest([
  'Company,Country,Email,Status',
  'Bay Alloys Pvt. Ltd.,India,,',
  'Ege Döküm,Turkey,info@ege.example,Lost',
]);

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
});

async function previewLeads() {
  return (await callCommand(tenant.trader, 'previewLeadImport', REQUEST)).rows;
}

function listStoredLeads() {
  return tenant.records.listRecords({ collection: 'leads', orderBy: [['searchKey', 'asc']] });
}

describe('previewLeadImport', () => {
  it("flags a colleague's lead by name without revealing it", async () => {
    await insertLead(tenant.colleague, { company: 'BAY ALLOYS LIMITED', country: 'IN' });

    const [row] = await previewLeads();

    expect(row).toMatchObject({ status: 'duplicate', record: { company: 'Bay Alloys Pvt. Ltd.' } });
    expect(row.issues).toEqual([{ code: 'already-stored' }]);
  });

  it('flags a customer by email', async () => {
    await insertCustomer(tenant.trader, { company: 'Aegean Casting', email: 'info@ege.example' });

    expect((await previewLeads()).map(({ status }) => status)).toEqual(['ready', 'duplicate']);
  });
});

describe('importLeads', () => {
  let leads;
  beforeEach(async () => {
    leads = listReadyRecords(await previewLeads());
  });

  it('stores each lead once when two members import the same file at the same time', async () => {
    await Promise.all(
      [tenant.trader, tenant.colleague].map((member) =>
        callCommand(member, 'importLeads', { leads }),
      ),
    );

    expect(await listStoredLeads()).toHaveLength(2);
  });

  it("keeps an imported Lost lead out of this month's conversion rate", async () => {
    await callCommand(tenant.trader, 'importLeads', { leads });

    expect((await listStoredLeads())[1]).toMatchObject({ status: 'Lost', closedAt: null });
  });

  it('gives the leads to the owner that a Manager chose', async () => {
    const ownerId = tenant.trader.id;

    await callCommand(tenant.manager, 'importLeads', { leads, ownerId });

    expect(await listStoredLeads()).toMatchObject([{ ownerId }, { ownerId }]);
  });

  it('rejects a Trader who names another owner', async () => {
    const result = callCommand(tenant.trader, 'importLeads', {
      leads,
      ownerId: tenant.colleague.id,
    });

    await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('returns not-found for an owner in another tenant', async () => {
    const { trader } = await createTestTenant();

    const result = callCommand(tenant.admin, 'importLeads', { leads, ownerId: trader.id });

    await expect(result).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('exportBuyers', () => {
  async function exportCompanies(member, kind) {
    const { base64 } = await callCommand(member, 'exportBuyers', { kind });
    return (await readSheet(Buffer.from(base64, 'base64'))).slice(1).map(([company]) => company);
  }

  it.each([
    ['leads', insertLead],
    ['customers', insertCustomer],
  ])('exports only the %s that the caller can see', async (kind, insertBuyer) => {
    await insertBuyer(tenant.colleague, { company: 'Penang Aluminium' });
    await insertBuyer(tenant.trader, { company: '=1+1' });

    expect(await exportCompanies(tenant.trader, kind)).toEqual(['=1+1']);
    expect(await exportCompanies(tenant.manager, kind)).toEqual(['=1+1', 'Penang Aluminium']);
  });

  it('writes a file that imports into another company unchanged', async () => {
    const input = {
      company: 'شركة الساحل للمعادن',
      contactName: 'Deniz Aydın',
      email: 'deniz@sahil.example',
      phone: '+905320000042',
      country: 'TR',
      grades: ['HMS 1&2 (80:20)', 'Shredded (210/211)'],
      notes: 'First line\nSecond line',
      status: 'Lost',
      lostReason: 'Price',
    };
    await insertLead(tenant.trader, input);
    const file = await callCommand(tenant.trader, 'exportBuyers', { kind: 'leads' });
    const { admin } = await createTestTenant();

    const { rows } = await callCommand(admin, 'previewLeadImport', { ...file, options: {} });

    expect(listReadyRecords(rows)).toEqual([input]);
  });
});
