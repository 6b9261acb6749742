import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createQuotation } from '../../../dev/fixtures/quotations';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { expireQuotations } from '../../src/jobs/expireQuotations';
import { firestore } from '../../src/services/firebase';

// The company is in Dubai, and each quotation is valid until 5 March.
const CREATION_TIME = Date.parse('2026-03-02T12:00:00+04:00');
const NOTICE_TIME = Date.parse('2026-03-04T09:00:00+04:00');
const EXPIRY_TIME = Date.parse('2026-03-06T00:00:00+04:00');

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await createTestTenant();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await firestore.recursiveDelete(firestore.doc(`tenants/${tenant.tenantId}`));
});

async function quoteLead(status) {
  return createQuotation(tenant.trader, await insertLead(tenant.trader), {
    status,
    validUntil: '2026-03-05',
    now: CREATION_TIME,
  });
}

async function listStatuses() {
  const quotations = await tenant.records.listRecords({
    collection: 'quotations',
    orderBy: [['number', 'asc']],
  });
  return quotations.map(({ status }) => status);
}

function listNotifications() {
  return tenant.records.listRecords({ collection: 'notifications' });
}

describe('expiry', () => {
  it('keeps a quotation through the whole of its last day', async () => {
    await quoteLead('Sent');

    await expireQuotations(EXPIRY_TIME - 1);

    expect(await listStatuses()).toEqual(['Sent']);
  });

  it('expires Draft and Sent quotations at midnight in company time, and never an Accepted one', async () => {
    for (const status of ['Draft', 'Sent', 'Accepted']) await quoteLead(status);

    await expireQuotations(EXPIRY_TIME);

    expect(await listStatuses()).toEqual(['Expired', 'Expired', 'Accepted']);
  });

  it('waits for midnight in the new time zone after the company has changed it', async () => {
    await quoteLead('Sent');
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { timeZone: 'Europe/London' });

    await expireQuotations(EXPIRY_TIME);
    expect(await listStatuses()).toEqual(['Sent']);

    await expireQuotations(Date.parse('2026-03-06T00:00:00Z'));
    expect(await listStatuses()).toEqual(['Expired']);
  });
});

describe('expiry notification', () => {
  it('tells the trader about a Sent quotation on the morning before its last day', async () => {
    await quoteLead('Draft');
    await quoteLead('Accepted');
    const { id } = await quoteLead('Sent');

    await expireQuotations(NOTICE_TIME - 1);
    expect(await listNotifications()).toEqual([]);

    await expireQuotations(NOTICE_TIME);
    expect(await listNotifications()).toMatchObject([
      {
        recipientId: tenant.trader.id,
        title: 'Quotation expires tomorrow',
        body: 'QT-2026-0003 to Mundra Alloys for USD 43,000.00 is valid until 5 Mar 2026.',
        link: { collection: 'quotations', id },
      },
    ]);
  });

  it('notifies once when runs overlap and repeat', async () => {
    await quoteLead('Sent');

    await Promise.all([expireQuotations(NOTICE_TIME), expireQuotations(NOTICE_TIME)]);
    await expireQuotations(NOTICE_TIME + 1);

    expect(await listNotifications()).toHaveLength(1);
  });

  it('completes a run that stopped halfway', async () => {
    await quoteLead('Sent');
    await quoteLead('Sent');
    vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('Simulated outage'));

    await expireQuotations(NOTICE_TIME);
    expect(await listNotifications()).toHaveLength(1);

    await expireQuotations(NOTICE_TIME + 1);
    expect(await listNotifications()).toHaveLength(2);
  });

  it('sends nothing for a quotation that has already expired', async () => {
    await quoteLead('Sent');

    await expireQuotations(EXPIRY_TIME);

    expect(await listNotifications()).toEqual([]);
  });
});
