import { buildQueryToken } from '@tonnebook/shared/search';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import {
  advanceShipment,
  buildShipmentInput,
  createContract,
  createCreditNote,
  createInvoicedDeal,
  createPayment,
  createShipment,
  getShipmentInvoice,
} from '../../../dev/fixtures/deals';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const CONTAINER_ROW = {
  number: 'csqu 305438-3',
  seal: '0048211',
  lineIndex: '0',
  grossKg: '22200',
  tareKg: '2200',
};

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

/** Adds a shipment to a new contract for 20 t at 500. */
async function createFirstShipment(options = {}, caller = tenant.trader) {
  const contract = await createContract(tenant.trader, { contractDate: '2026-03-05' });
  return createShipment(caller, contract.id, options);
}

async function updateShipment({ id, version }, fields) {
  await callCommand(tenant.trader, 'updateShipment', {
    shipmentId: id,
    version,
    shipment: buildShipmentInput(fields),
  });
  return tenant.records.getRecord('shipments', id);
}

async function revertStatus({ id, status }) {
  await callCommand(tenant.manager, 'revertShipmentStatus', {
    shipmentId: id,
    currentStatus: status,
  });
  return tenant.records.getRecord('shipments', id);
}

function getContract({ contractId }) {
  return tenant.records.getRecord('contracts', contractId);
}

describe('createShipment', () => {
  it('normalizes the container number and keeps the leading zeros of the seal', async () => {
    const shipment = await createFirstShipment({ containerRows: [CONTAINER_ROW] });

    expect(shipment.containerRows[0]).toMatchObject({ number: 'CSQU3054383', seal: '0048211' });
  });

  it('makes the shipment searchable by customer, bill of lading and container', async () => {
    const { searchTokens } = await createFirstShipment({
      containerRows: [CONTAINER_ROW],
      blNumber: 'JEA204417',
    });

    const expectedTokens = ['Mundra', 'jea2044', 'CSQU3054383', 'csqu 305438-3', '3054383'].map(
      buildQueryToken,
    );
    expect(searchTokens).toEqual(expect.arrayContaining(expectedTokens));
  });

  it('rejects a container of a line that the contract lacks', async () => {
    const result = createFirstShipment({ containerRows: [{ ...CONTAINER_ROW, lineIndex: '1' }] });

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it("rejects a Trader's shipment that takes the line above its tolerance", async () => {
    const { contractId } = await createFirstShipment({ lineTonnes: ['15'] });

    const result = createShipment(tenant.trader, contractId, { lineTonnes: ['6.001'] });

    await expect(result).rejects.toMatchObject({
      code: 'tolerance-exceeded',
      parameters: { maxTonnes: '21.000' },
    });
  });

  it('lets a Manager exceed the tolerance', async () => {
    expect(await createFirstShipment({ lineTonnes: ['25'] }, tenant.manager)).toMatchObject({
      value: '12500.00',
    });
  });
});

describe('updateShipment', () => {
  it("updates the contract's allocated tonnes", async () => {
    const shipment = await updateShipment(await createFirstShipment(), { lineTonnes: ['12.5'] });

    expect(await getContract(shipment)).toMatchObject({ allocatedTonnes: ['12.500'] });
  });

  it('lets a Trader edit the voyage of an excess that a Manager approved', async () => {
    const shipment = await createFirstShipment({ lineTonnes: ['25'] }, tenant.manager);

    expect(await updateShipment(shipment, { lineTonnes: ['25'], eta: '2026-04-01' })).toMatchObject(
      { arrivalSortKey: '2026-04-01' },
    );
  });

  it('freezes the tonnes at Shipped', async () => {
    const shipment = await createFirstShipment({ status: 'Shipped' });

    await expect(updateShipment(shipment, { lineTonnes: ['19'] })).rejects.toMatchObject({
      code: 'shipment-tonnes-frozen',
    });
  });

  it('accepts container rows after Shipped when they add up to the same tonnes', async () => {
    const shipment = await createFirstShipment({ status: 'Shipped' });

    expect(
      (await updateShipment(shipment, { containerRows: [CONTAINER_ROW] })).containerRows,
    ).toHaveLength(1);
  });
});

describe('advanceShipmentStatus', () => {
  it.each([
    ['Planned', 'Open'],
    ['Loaded', 'InShipment'],
    ['Delivered', 'Completed'],
  ])('gives the contract of a %s shipment the status %s', async (status, expectedStatus) => {
    const shipment = await createFirstShipment({ status });

    expect(await getContract(shipment)).toMatchObject({ status: expectedStatus });
  });

  it('rejects a date before the contract date', async () => {
    await expect(
      createFirstShipment({ status: 'Loaded', date: '2026-03-04' }),
    ).rejects.toMatchObject({ code: 'date-before-contract' });
  });

  it('does not invoice a shipment twice', async () => {
    const { id } = await createFirstShipment({ status: 'Shipped' });

    const result = callCommand(tenant.manager, 'advanceShipmentStatus', {
      shipmentId: id,
      status: 'Shipped',
      date: '2026-03-13',
    });

    await expect(result).rejects.toMatchObject({ code: 'shipment-status-changed' });
  });

  it('delivers a shipment that left before its contract was closed short', async () => {
    const { id, contractId } = await createFirstShipment({ lineTonnes: ['5'], status: 'Shipped' });
    await callCommand(tenant.manager, 'closeContractShort', { contractId });

    const shipment = await advanceShipment(tenant.trader, id, 'Delivered');

    expect(shipment).toMatchObject({ status: 'Delivered', isContractClosed: true });
    expect(await getContract(shipment)).toMatchObject({ status: 'Completed' });
  });

  it('does not ship on a closed contract', async () => {
    const { id, contractId } = await createFirstShipment({ status: 'Loaded' });
    await callCommand(tenant.manager, 'closeContractShort', { contractId });

    await expect(advanceShipment(tenant.trader, id, 'Shipped')).rejects.toMatchObject({
      code: 'contract-closed',
    });
  });

  it('notifies the Managers of a delivery', async () => {
    const { id } = await createFirstShipment({ status: 'Delivered' });

    const notifications = await tenant.records.listRecords({
      collection: 'notifications',
      filters: [['recipientId', '==', tenant.manager.id]],
    });

    expect(notifications.filter(({ link }) => link?.id === id)).toMatchObject([
      { title: 'Shipment delivered' },
    ]);
  });
});

describe('revertShipmentStatus', () => {
  it('clears the delivery date and reopens the contract', async () => {
    const shipment = await revertStatus(await createFirstShipment({ status: 'Delivered' }));

    expect(shipment).toMatchObject({ status: 'Shipped', deliveredAt: null });
    expect(await getContract(shipment)).toMatchObject({ status: 'InShipment' });
  });

  it('voids the invoice and releases its advance deduction', async () => {
    const { shipment } = await createInvoicedDeal(tenant.trader, {
      terms: { advancePercent: '20' },
    });

    expect(await revertStatus(shipment)).toMatchObject({
      status: 'Loaded',
      receivableId: null,
      shippedAt: null,
    });

    expect(await getShipmentInvoice(shipment)).toMatchObject({ status: 'Void', balance: '0.00' });
    expect(await getContract(shipment)).toMatchObject({
      undeductedAdvance: '2000.00',
      shippedTonnes: '0.000',
    });
  });

  it('gives the shipment a new invoice when it is Shipped again', async () => {
    const { shipment, invoice } = await createInvoicedDeal(tenant.trader, {
      terms: { advancePercent: '20' },
    });
    await revertStatus(shipment);

    const newInvoice = await getShipmentInvoice(
      await advanceShipment(tenant.trader, shipment.id, 'Shipped'),
    );

    expect(newInvoice.amount).toBe('8000.00');
    expect(newInvoice.number).not.toBe(invoice.number);
  });

  it.each([
    [
      'a payment',
      (shipment) => createPayment(tenant.trader, shipment.receivableId, { amount: '1' }),
    ],
    ['a credit note', (shipment) => createCreditNote(tenant.manager, shipment.id, { amount: '1' })],
  ])('is rejected while the invoice has %s', async (_label, settleInvoice) => {
    const { shipment } = await createInvoicedDeal(tenant.trader);
    await settleInvoice(shipment);

    await expect(revertStatus(shipment)).rejects.toMatchObject({ code: 'invoice-has-settlements' });
  });
});

describe('deleteShipment', () => {
  it('returns the tonnes of a Planned shipment to the contract', async () => {
    const shipment = await createFirstShipment();

    await callCommand(tenant.trader, 'deleteShipment', { shipmentId: shipment.id });

    expect(await getContract(shipment)).toMatchObject({ allocatedTonnes: ['0.000'] });
  });

  it('keeps a shipment that was once invoiced', async () => {
    const { id } = await revertStatus(
      await revertStatus(await createFirstShipment({ status: 'Shipped' })),
    );

    await expect(
      callCommand(tenant.trader, 'deleteShipment', { shipmentId: id }),
    ).rejects.toMatchObject({ code: 'shipment-not-deletable' });
  });
});
