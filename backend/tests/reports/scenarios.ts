import type { Member } from '@tonnebook/shared/records/team';
import { createPolicy } from '../../../dev/fixtures/commission';
import { insertTask } from '../../../dev/fixtures/crm';
import {
  advanceShipment,
  createContract,
  createCreditNote,
  createInvoicedDeal,
  createPayment,
  createShipment,
} from '../../../dev/fixtures/deals';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

/** Noon in Asia/Dubai. */
export function getNoon(date: string) {
  return Date.parse(`${date}T08:00:00Z`);
}

/** A USD company whose `trader` earns 1% from 1 January 2025. */
export async function createTenantWithPolicy() {
  const tenant = await createTestTenant();
  const fields = { traderId: tenant.trader.id, ratePercent: '1', effectiveFrom: '2025-01-01' };
  return { ...tenant, policy: await createPolicy(tenant.admin, fields) };
}

/** A contract with one shipment worth `value`. It stays Planned without `deliveredAt`. */
export async function createDeal(
  trader: Member,
  {
    contractDate = '2025-03-05',
    deliveredAt = '',
    value = '100000',
    company = 'Mundra Alloys',
  } = {},
) {
  const now = getNoon(deliveredAt || contractDate);
  const lead = await insertLead(trader, { company }, now);
  const contract = await createContract(trader, {
    source: { collection: 'leads', id: lead.id },
    contractDate,
    lines: [{ tonnes: '1', unitPrice: value }],
    now,
  });
  return createShipment(trader, contract.id, {
    status: deliveredAt ? 'Delivered' : 'Planned',
    now,
  });
}

/** An AED company at the end of March 2025: one shipment is delivered and paid, and one is at sea. */
export async function createWorkedMarch(company = 'Mundra Alloys') {
  const tenant = await createTestTenant({ baseCurrency: 'AED' });
  const { admin, trader } = tenant;
  await createPolicy(admin, { traderId: trader.id, ratePercent: '1', effectiveFrom: '2025-01-01' });
  await createPolicy(admin, {
    traderId: trader.id,
    ratePercent: '1.5',
    effectiveFrom: '2025-03-01',
  });
  const contract = await createContract(trader, {
    source: { collection: 'leads', id: (await insertLead(trader, { company })).id },
    currency: 'USD',
    fxToBase: '3.6725',
    lines: [
      { grade: 'Zorba', tonnes: '75', unitPrice: '2150' },
      { grade: 'Birch/Cliff', tonnes: '25', unitPrice: '8706.56' },
    ],
    terms: { advancePercent: '20' },
    now: getNoon('2025-03-05'),
  });
  const shipTonnes = (lineTonnes: string[], date: string) =>
    createShipment(trader, contract.id, { lineTonnes, status: 'Shipped', now: getNoon(date) });

  const firstShipment = await shipTonnes(['77.420', '0'], '2025-03-13');
  await createPayment(trader, firstShipment.receivableId, {
    amount: '133117.40',
    bankCharge: '45',
    now: getNoon('2025-03-19'),
  });
  await advanceShipment(trader, firstShipment.id, 'Delivered', { now: getNoon('2025-03-22') });
  const secondShipment = await shipTonnes(['0', '24.380'], '2025-03-29');
  return { ...tenant, firstShipment, secondShipment };
}

/** Settles a claim on the first shipment of `createWorkedMarch` and delivers the second. */
export async function applyWorkedApril({ manager, trader, firstShipment, secondShipment }) {
  await createCreditNote(manager, firstShipment.id, { amount: '4405', now: getNoon('2025-04-06') });
  await advanceShipment(trader, secondShipment.id, 'Delivered', { now: getNoon('2025-04-09') });
}

/**
 * In March 2025 the trader wins 100,000, converts 1 of 2 leads, does 1 of 2 tasks on time and
 * collects 25%; the colleague wins 50,000, converts 1 of 1, has no task and collects 100%.
 */
export async function createScoredMarch({ trader, colleague }: TestTenant) {
  const now = getNoon('2025-03-05');
  for (const [owner, unitPrice, amount] of [
    [trader, '5000', '25000'],
    [colleague, '2500', '50000'],
  ] as const) {
    const { invoice } = await createInvoicedDeal(owner, {
      lines: [{ unitPrice }],
      terms: { paymentDays: '10' },
      now,
    });
    await createPayment(owner, invoice.id, { amount, now });
  }
  await insertLead(
    trader,
    { company: 'Penang Aluminium', status: 'Lost', lostReason: 'Price' },
    now,
  );
  await insertTask(trader, {
    title: 'Send the packing list',
    dueAt: now,
    done: true,
    completedAt: now,
  });
  await insertTask(trader, {
    title: 'Chase the advance',
    dueAt: now,
    done: true,
    completedAt: now + 1,
  });
}
