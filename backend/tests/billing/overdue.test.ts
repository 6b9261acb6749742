import { describe, expect, it, vi } from 'vitest';
import { createInvoicedDeal, createPayment, getShipmentInvoice } from '../../../dev/fixtures/deals';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { markOverdueReceivables } from '../../src/jobs/markOverdueReceivables';
import { firestore } from '../../src/services/firebase';

const DUBAI_MIDNIGHT = Date.parse('2026-03-31T20:00:00Z');

function createInvoiceDueOn31March({ trader }: TestTenant) {
  return createInvoicedDeal(trader, { now: Date.parse('2026-03-01T08:00Z') });
}

async function listOverdueNotifications({ records, trader }: TestTenant) {
  const notifications = await records.listRecords({
    collection: 'notifications',
    filters: [['recipientId', '==', trader.id]],
  });
  return notifications.filter(({ title }) => title === 'Invoice overdue');
}

describe('an invoice due on 31 March in a Dubai company @billing', () => {
  it.each([
    ['Open just before 20:00 UTC', DUBAI_MIDNIGHT - 1, 'Open'],
    ['Overdue from 20:00 UTC', DUBAI_MIDNIGHT, 'Overdue'],
  ])('is %s that day', async (_label, now, expectedStatus) => {
    const { shipment } = await createInvoiceDueOn31March(await createTestTenant());

    await markOverdueReceivables(now);

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      dueDate: '2026-03-31',
      status: expectedStatus,
    });
  });

  it('notifies its trader once when the job runs twice at the same time', async () => {
    const tenant = await createTestTenant();
    const { invoice } = await createInvoiceDueOn31March(tenant);

    await Promise.all([
      markOverdueReceivables(DUBAI_MIDNIGHT),
      markOverdueReceivables(DUBAI_MIDNIGHT),
    ]);

    expect(await listOverdueNotifications(tenant)).toMatchObject([
      {
        body: 'Mundra Alloys owes USD 10,000.00 on INV-2026-0001, due 31 Mar 2026.',
        link: { id: invoice.id },
      },
    ]);
  });

  it('is not reported again after a partial payment', async () => {
    const tenant = await createTestTenant();
    const { invoice } = await createInvoiceDueOn31March(tenant);
    await markOverdueReceivables(DUBAI_MIDNIGHT);
    await createPayment(tenant.trader, invoice.id, { amount: '4000' });

    await markOverdueReceivables(Date.now());

    expect(await listOverdueNotifications(tenant)).toHaveLength(1);
  });

  it('is not reported when it was paid in time', async () => {
    const tenant = await createTestTenant();
    const { invoice } = await createInvoiceDueOn31March(tenant);
    await createPayment(tenant.trader, invoice.id, { amount: '10000', now: DUBAI_MIDNIGHT - 1 });

    await markOverdueReceivables(DUBAI_MIDNIGHT);

    expect(await listOverdueNotifications(tenant)).toEqual([]);
  });

  it('is processed by the next run when a run fails halfway', async () => {
    await markOverdueReceivables(DUBAI_MIDNIGHT);
    const tenant = await createTestTenant();
    await createInvoiceDueOn31March(tenant);
    await createInvoiceDueOn31March(tenant);
    vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(
      new Error('Simulated transaction failure'),
    );
    await markOverdueReceivables(DUBAI_MIDNIGHT);
    expect(await listOverdueNotifications(tenant)).toHaveLength(1);

    await markOverdueReceivables(DUBAI_MIDNIGHT);

    expect(await listOverdueNotifications(tenant)).toHaveLength(2);
  });

  it('waits for midnight in London after the company moves there', async () => {
    const tenant = await createTestTenant();
    const { shipment } = await createInvoiceDueOn31March(tenant);
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { timeZone: 'Europe/London' });

    await markOverdueReceivables(DUBAI_MIDNIGHT);

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      status: 'Open',
      overdueCheckAt: Date.parse('2026-03-31T23:00Z'),
    });
  });

  it('becomes Overdue without a notification while a deletion can still be cancelled', async () => {
    const tenant = await createTestTenant();
    const { shipment } = await createInvoiceDueOn31March(tenant);
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { deletionDueAt: Date.now() });

    await markOverdueReceivables(DUBAI_MIDNIGHT);

    expect((await getShipmentInvoice(shipment)).status).toBe('Overdue');
    expect(await listOverdueNotifications(tenant)).toEqual([]);
  });
});
