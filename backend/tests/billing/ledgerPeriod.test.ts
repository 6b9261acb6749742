import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import {
  createCreditNote,
  createInvoicedDeal,
  createManualReceivable,
  createPayment,
} from '../../../dev/fixtures/deals';
import { createTestTenant } from '../../../dev/fixtures/testTenant';

const { manager } = await createTestTenant();

const buildTimeOption = (date: string) => ({ now: Date.parse(`${date}T08:00Z`) });

let customerId: string;
beforeAll(async () => {
  const { contract, shipment, invoice } = await createInvoicedDeal(
    manager,
    buildTimeOption('2026-01-05'),
  );
  customerId = contract.customerId;
  await createManualReceivable(manager, contract.id, {
    amount: '700',
    ...buildTimeOption('2026-01-10'),
  });
  const { id } = await createManualReceivable(manager, contract.id, buildTimeOption('2026-01-20'));
  await createPayment(manager, invoice.id, {
    amount: '9960',
    bankCharge: '40',
    ...buildTimeOption('2026-02-01'),
  });
  await createCreditNote(manager, shipment.id, { amount: '250', ...buildTimeOption('2026-03-01') });
  await callCommand(manager, 'voidReceivable', { receivableId: id }, buildTimeOption('2026-04-01'));
});

describe('getCustomerLedgers with fromDate', () => {
  it.each([
    ['2026-01-01', '0.00'],
    ['2026-02-01', '11700.00'],
    ['2026-03-01', '1700.00'],
    ['2026-04-01', '1450.00'],
    ['2026-05-01', '450.00'],
  ])('continues the whole ledger from %s, opening at %s', async (fromDate, openingBalance) => {
    const [wholeLedger] = await callCommand(manager, 'getCustomerLedgers', { customerId });

    const [ledger] = await callCommand(manager, 'getCustomerLedgers', { customerId, fromDate });

    expect(ledger).toMatchObject({
      openingBalance,
      entries: wholeLedger.entries.filter(({ date }) => date >= fromDate),
    });
  });
});
