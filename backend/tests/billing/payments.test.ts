import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp } from '../../../dev/fixtures/commands';
import { createInvoicedDeal, createPayment, getShipmentInvoice } from '../../../dev/fixtures/deals';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { serializeTransactionRetries } from '../support/transactionRetries';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

function listPayments(receivableId: string) {
  return tenant.records.listRecords({
    collection: 'payments',
    filters: [['receivableId', '==', receivableId]],
  });
}

describe('createPayment @billing', () => {
  it('leaves a partly paid invoice Partial', async () => {
    const { invoice, shipment } = await createInvoicedDeal(tenant.trader);

    await createPayment(tenant.trader, invoice.id, { amount: '4000' });

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      status: 'Partial',
      balance: '6000.00',
      balanceCents: 600_000,
    });
  });

  it('rejects a payment whose bank charge takes it above the balance', async () => {
    const { invoice } = await createInvoicedDeal(tenant.trader);

    const result = createPayment(tenant.trader, invoice.id, {
      amount: '9990',
      bankCharge: '10.01',
    });

    await expect(result).rejects.toMatchObject({
      code: 'payment-exceeds-balance',
      parameters: { balance: '10000.00', currency: 'USD' },
    });
  });

  it.each([
    { amount: '0' },
    { amount: '-5' },
    { amount: '1.005' },
    { amount: '1e3' },
    { amount: '10', bankCharge: '-1' },
  ])('rejects the input %o', async (input) => {
    await expect(createPayment(tenant.trader, 'receivable-1', input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  it('accepts exactly ten of 50 simultaneous payments of 1,000 against 10,000', async () => {
    const { invoice, shipment } = await createInvoicedDeal(tenant.trader);
    serializeTransactionRetries();

    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () =>
        createPayment(tenant.trader, invoice.id, { amount: '1000' }).then(
          () => 'accepted',
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(10).fill('accepted'),
      ...Array(40).fill('payment-exceeds-balance'),
    ]);
    expect(await listPayments(invoice.id)).toHaveLength(10);
    expect(await getShipmentInvoice(shipment)).toMatchObject({
      paid: '10000.00',
      status: 'Paid',
    });
  });

  it('records the same payment once when it is sent twice', async () => {
    const { invoice, shipment } = await createInvoicedDeal(tenant.trader);
    const payment = {
      amount: '4000',
      bankCharge: '',
      date: invoice.issueDate,
      reference: 'TT 8841',
    };
    const input = { paymentId: randomUUID(), receivableId: invoice.id, payment };
    const options = { operationId: randomUUID() };

    await callCommand(tenant.trader, 'createPayment', input, options);
    await callCommand(tenant.trader, 'createPayment', input, options);

    expect(await listPayments(invoice.id)).toHaveLength(1);
    expect(await getShipmentInvoice(shipment)).toMatchObject({ balance: '6000.00' });
  });

  it('does not notify a deactivated trader', async () => {
    const { admin, manager, trader, records } = await createTestTenant();
    const { invoice } = await createInvoicedDeal(trader);
    await patchRecord(admin, 'members', trader.id, { active: false });

    await createPayment(manager, invoice.id, { amount: '4000' });

    expect(await records.listRecords({ collection: 'notifications' })).toMatchObject([
      { recipientId: admin.id },
    ]);
  });

  it('notifies the trader and the other Managers', async () => {
    const { invoice } = await createInvoicedDeal(tenant.trader);

    await createPayment(tenant.manager, invoice.id, { amount: '4000' });

    const notifications = await tenant.records.listRecords({ collection: 'notifications' });
    const recipientIds = notifications
      .filter(({ link }) => link?.id === invoice.id)
      .map(({ recipientId }) => recipientId);
    expect(recipientIds.sort()).toEqual([tenant.trader.id, tenant.admin.id].sort());
  });
});

describe('deletePayment @billing', () => {
  it('requires a one-time code', async () => {
    const { invoice } = await createInvoicedDeal(tenant.trader);
    const payment = await createPayment(tenant.trader, invoice.id, { amount: '100' });

    const result = callCommand(tenant.manager, 'deletePayment', { paymentId: payment.id });

    await expect(result).rejects.toMatchObject({ code: 'otp-required' });
  });

  it("restores the balance, the status and the contract's paid total", async () => {
    const { contract, invoice, shipment } = await createInvoicedDeal(tenant.trader);
    const payment = await createPayment(tenant.trader, invoice.id, {
      amount: '9965',
      bankCharge: '35',
    });

    await callCommandWithOtp(tenant.manager, 'deletePayment', { paymentId: payment.id });

    expect(await getShipmentInvoice(shipment)).toMatchObject({
      balance: '10000.00',
      status: 'Open',
      overdueCheckAt: invoice.overdueCheckAt,
    });
    expect(await tenant.records.getRecord('contracts', contract.id)).toMatchObject({
      paid: '0.00',
    });
  });
});
