import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import {
  createCreditNote,
  createInvoicedDeal,
  createManualReceivable,
  createPayment,
  getShipmentInvoice,
} from '../../../dev/fixtures/deals';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

/** An invoice of 10,000 with 9,000 paid and a claim of 3,000, which leaves 2,000 of customer credit. */
async function createCustomerCredit() {
  const deal = await createInvoicedDeal(tenant.trader);
  const payment = await createPayment(tenant.trader, deal.invoice.id, { amount: '9000' });
  const creditNote = await createCreditNote(tenant.manager, deal.shipment.id, { amount: '3000' });
  return { ...deal, payment, creditNote };
}

function applyCredit({ id }, amount: string) {
  return callCommand(tenant.manager, 'applyCustomerCredit', { receivableId: id, amount });
}

function deletePayment({ id }) {
  return callCommandWithOtp(tenant.manager, 'deletePayment', { paymentId: id });
}

describe('createCreditNote', () => {
  it('reduces the balance first and keeps the excess as customer credit', async () => {
    const { shipment, creditNote } = await createCustomerCredit();

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      amount: '10000.00',
      credited: '1000.00',
      status: 'Paid',
    });
    expect(creditNote.unappliedAmount).toBe('2000.00');
  });

  it("limits a shipment's credit notes to its value in total", async () => {
    const { shipment } = await createCustomerCredit();

    const result = createCreditNote(tenant.manager, shipment.id, { amount: '7000.01' });

    await expect(result).rejects.toMatchObject({
      code: 'credit-exceeds-shipment',
      parameters: { maxAmount: '7000.00' },
    });
  });
});

describe('applyCustomerCredit', () => {
  it('rejects more than the credit', async () => {
    const { contract } = await createCustomerCredit();
    const receivable = await createManualReceivable(tenant.manager, contract.id, {
      amount: '5000',
    });

    await expect(applyCredit(receivable, '2000.01')).rejects.toMatchObject({
      code: 'credit-insufficient',
    });
  });

  it('does not use credit in another currency', async () => {
    const { contract } = await createCustomerCredit();
    const source = { collection: 'customers', id: contract.customerId } as const;
    const { invoice } = await createInvoicedDeal(tenant.trader, {
      source,
      currency: 'EUR',
      fxToBase: '1.08',
    });

    await expect(applyCredit(invoice, '1')).rejects.toMatchObject({ code: 'credit-insufficient' });
  });

  it("does not use another customer's credit", async () => {
    await createCustomerCredit();
    const { invoice } = await createInvoicedDeal(tenant.trader);

    await expect(applyCredit(invoice, '1')).rejects.toMatchObject({ code: 'credit-insufficient' });
  });
});

describe('deleting a payment from which credit arose', () => {
  it('moves the unapplied credit back onto the invoice', async () => {
    const { shipment, payment, creditNote } = await createCustomerCredit();

    await deletePayment(payment);

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      paid: '0.00',
      credited: '3000.00',
      balance: '7000.00',
    });
    expect(await tenant.records.getRecord('creditNotes', creditNote.id)).toMatchObject({
      hasUnappliedAmount: false,
    });
  });

  it('is rejected once the credit has been applied', async () => {
    const { contract, payment } = await createCustomerCredit();
    await applyCredit(await createManualReceivable(tenant.manager, contract.id), '1');

    await expect(deletePayment(payment)).rejects.toMatchObject({ code: 'payment-credit-applied' });
  });

  it('is rejected for an advance that funded an applied claim', async () => {
    const { contract, shipment } = await createInvoicedDeal(tenant.trader, {
      terms: { advancePercent: '100' },
    });
    const payment = await createPayment(tenant.trader, contract.proformaId, { amount: '10000' });
    await createCreditNote(tenant.manager, shipment.id, { amount: '500' });
    await applyCredit(await createManualReceivable(tenant.manager, contract.id), '500');

    await expect(deletePayment(payment)).rejects.toMatchObject({ code: 'payment-credit-applied' });
  });
});

describe('voidReceivable', () => {
  const voidReceivable = ({ id }) =>
    callCommand(tenant.manager, 'voidReceivable', { receivableId: id });

  it("rejects a shipment's invoice", async () => {
    const { invoice } = await createInvoicedDeal(tenant.trader);

    await expect(voidReceivable(invoice)).rejects.toMatchObject({
      code: 'receivable-not-voidable',
    });
  });

  it('rejects a partly paid manual receivable', async () => {
    const { contract } = await createInvoicedDeal(tenant.trader);
    const receivable = await createManualReceivable(tenant.manager, contract.id);
    await createPayment(tenant.trader, receivable.id, { amount: '1' });

    await expect(voidReceivable(receivable)).rejects.toMatchObject({
      code: 'receivable-not-voidable',
    });
  });
});
