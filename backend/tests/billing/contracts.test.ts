import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import {
  buildContractInput,
  createContract,
  createInvoicedDeal,
  createManualReceivable,
  createPayment,
  createShipment,
  type ContractOptions,
} from '../../../dev/fixtures/deals';
import { enterExchangeRate } from '../../../dev/fixtures/prices';
import { createQuotation } from '../../../dev/fixtures/quotations';
import { insertLead, patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
  await enterExchangeRate(tenant.admin, {
    fromCurrency: 'EUR',
    toCurrency: 'USD',
    rate: '1.05',
    date: '2026-03-01',
  });
  await enterExchangeRate(tenant.admin, {
    fromCurrency: 'EUR',
    toCurrency: 'USD',
    rate: '1.09',
    date: '2026-03-06',
  });
});

function getContract({ id }) {
  return tenant.records.getRecord('contracts', id);
}

async function createQuotationSource(status: 'Sent' | 'Accepted') {
  const { id } = await createQuotation(tenant.trader, await insertLead(tenant.trader), { status });
  return { collection: 'quotations', id } as const;
}

async function updateContract(contract, options: ContractOptions) {
  await callCommand(tenant.trader, 'updateContract', {
    contractId: contract.id,
    version: contract.version,
    contract: await buildContractInput(tenant.trader, options),
  });
  return getContract(contract);
}

describe('createContract', () => {
  it("converts the quotation's lead and links the quotation", async () => {
    const source = await createQuotationSource('Accepted');

    const contract = await createContract(tenant.trader, { source });

    expect(await tenant.records.getRecord('customers', contract.customerId)).toMatchObject({
      company: 'Mundra Alloys',
    });
    expect(await tenant.records.getRecord('quotations', source.id)).toMatchObject({
      contractId: contract.id,
    });
  });

  it('rejects a second contract from one quotation', async () => {
    const source = await createQuotationSource('Accepted');
    await createContract(tenant.trader, { source });

    await expect(createContract(tenant.trader, { source })).rejects.toMatchObject({
      code: 'contract-quotation-used',
    });
  });

  it('rejects a quotation that is not Accepted', async () => {
    const source = await createQuotationSource('Sent');

    await expect(createContract(tenant.trader, { source })).rejects.toMatchObject({
      code: 'contract-quotation-not-accepted',
    });
  });

  it('locks the base currency', async () => {
    const { tenantId, trader, records } = await createTestTenant();

    await createContract(trader);

    expect(await records.getRecord('tenants', tenantId)).toMatchObject({
      isBaseCurrencyLocked: true,
    });
  });

  it('takes the latest rate on or before the contract date', async () => {
    const contract = await createContract(tenant.trader, {
      currency: 'EUR',
      contractDate: '2026-03-05',
    });

    expect(contract).toMatchObject({
      fxToBase: '1.05',
      baseValue: '10500.00',
      baseValueCents: 1_050_000,
    });
  });

  it('requires a rate when the table has only later ones', async () => {
    const result = createContract(tenant.trader, { currency: 'EUR', contractDate: '2026-02-28' });

    await expect(result).rejects.toMatchObject({ code: 'contract-rate-required' });
  });

  it("rejects a Trader's override of the table's rate", async () => {
    const result = createContract(tenant.trader, { currency: 'EUR', fxToBase: '1.5' });

    await expect(result).rejects.toMatchObject({ code: 'rate-override-denied' });
  });

  it('rejects a base value that is too large to sum exactly', async () => {
    const result = createContract(tenant.trader, { currency: 'GBP', fxToBase: '999999999999' });

    await expect(result).rejects.toMatchObject({ code: 'total-too-large' });
  });

  it("gives a Manager's contract to the customer's owner", async () => {
    const { id } = await insertCustomer(tenant.colleague);

    const contract = await createContract(tenant.manager, {
      source: { collection: 'customers', id },
    });

    expect(contract.traderId).toBe(tenant.colleague.id);
  });

  it('does not let a Trader name a colleague as the trader', async () => {
    const result = createContract(tenant.trader, { traderId: tenant.colleague.id });

    await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('rejects a deactivated trader', async () => {
    const { admin, trader } = await createTestTenant();
    await patchRecord(admin, 'members', trader.id, { active: false });

    await expect(createContract(admin, { traderId: trader.id })).rejects.toMatchObject({
      code: 'contract-trader-inactive',
    });
  });

  it('uses the default of each term that is left empty', async () => {
    const contract = await createContract(tenant.trader, {
      terms: { tolerancePercent: '', advancePercent: '', paymentDays: '' },
    });

    expect(contract).toMatchObject({
      proformaId: null,
      terms: { tolerancePercent: '5', advancePercent: '0', paymentDays: 30 },
    });
  });
});

describe('updateContract', () => {
  it('raises the proforma when an advance is added', async () => {
    const contract = await updateContract(await createContract(tenant.trader), {
      lines: [{ tonnes: '40' }],
      terms: { advancePercent: '10' },
    });

    expect(await tenant.records.getRecord('receivables', contract.proformaId)).toMatchObject({
      amount: '2000.00',
    });
  });

  it("lets a Trader's edit keep a Manager's rate", async () => {
    const options = { currency: 'EUR', contractDate: '2026-03-05', fxToBase: '1.2' };
    const contract = await createContract(tenant.manager, {
      ...options,
      traderId: tenant.trader.id,
    });

    expect(await updateContract(contract, { ...options, lines: [{ tonnes: '10' }] })).toMatchObject(
      { baseValue: '6000.00' },
    );
  });

  it('rejects an edit of an earlier version', async () => {
    const contract = await createContract(tenant.trader);
    await updateContract(contract, {});

    await expect(updateContract(contract, {})).rejects.toMatchObject({ code: 'stale-version' });
  });

  it.each([
    ['a shipment', (contract) => createShipment(tenant.trader, contract.id)],
    ['a manual receivable', (contract) => createManualReceivable(tenant.manager, contract.id)],
    ['a proforma', (contract) => updateContract(contract, { terms: { advancePercent: '10' } })],
  ])('is rejected after %s', async (_label, freezeContract) => {
    const contract = await createContract(tenant.trader);
    await freezeContract(contract);

    await expect(updateContract(await getContract(contract), {})).rejects.toMatchObject({
      code: 'contract-frozen',
    });
  });
});

describe('cancelContract', () => {
  const cancelContract = ({ id }) =>
    callCommand(tenant.trader, 'cancelContract', { contractId: id });

  it('voids the proforma', async () => {
    const contract = await createContract(tenant.trader, { terms: { advancePercent: '20' } });

    await cancelContract(contract);

    expect(await getContract(contract)).toMatchObject({ status: 'Cancelled' });
    expect(await tenant.records.getRecord('receivables', contract.proformaId)).toMatchObject({
      status: 'Void',
      balance: '0.00',
    });
  });

  it('closes the shipments that have not left', async () => {
    const contract = await createContract(tenant.trader);
    const shipment = await createShipment(tenant.trader, contract.id, { status: 'Loaded' });

    await cancelContract(contract);

    expect(await tenant.records.getRecord('shipments', shipment.id)).toMatchObject({
      isContractClosed: true,
      arrivalSortKey: null,
    });
  });

  it('is rejected once a shipment is Shipped', async () => {
    const { contract } = await createInvoicedDeal(tenant.trader);

    await expect(cancelContract(contract)).rejects.toMatchObject({
      code: 'contract-not-cancellable',
    });
  });

  it('is rejected while the contract holds a payment', async () => {
    const contract = await createContract(tenant.trader, { terms: { advancePercent: '20' } });
    await createPayment(tenant.trader, contract.proformaId, { amount: '1' });

    await expect(cancelContract(contract)).rejects.toMatchObject({
      code: 'contract-not-cancellable',
    });
  });

  it('blocks new shipments', async () => {
    const contract = await createContract(tenant.trader);
    await cancelContract(contract);

    await expect(createShipment(tenant.trader, contract.id)).rejects.toMatchObject({
      code: 'contract-closed',
    });
  });
});

describe('closeContractShort', () => {
  /** Ships `shippedTonnes` of 20 t at 500, closes the contract, and returns the customer's balance. */
  async function closeAfterShipping({ advancePercent, paidAdvance, shippedTonnes }) {
    const { id, proformaId, customerId } = await createContract(tenant.trader, {
      terms: { advancePercent },
    });
    if (paidAdvance) await createPayment(tenant.trader, proformaId, { amount: paidAdvance });
    await createShipment(tenant.trader, id, { lineTonnes: [shippedTonnes], status: 'Delivered' });
    await callCommand(tenant.manager, 'closeContractShort', { contractId: id });
    return (await callCommand(tenant.trader, 'getCustomerBalances', { customerId }))[0];
  }

  it('leaves exactly the shipped value as debt when the advance is unpaid', async () => {
    const balance = await closeAfterShipping({
      advancePercent: '20',
      paidAdvance: '',
      shippedTonnes: '5',
    });

    expect(balance).toMatchObject({ outstanding: '2500.00', credit: '0.00' });
  });

  it('turns the undeducted part of a paid advance into customer credit', async () => {
    const balance = await closeAfterShipping({
      advancePercent: '20',
      paidAdvance: '2000',
      shippedTonnes: '5',
    });

    expect(balance).toMatchObject({ outstanding: '2000.00', credit: '1500.00' });
  });

  it('returns the rest of a full advance after a light delivery has completed the contract', async () => {
    const balance = await closeAfterShipping({
      advancePercent: '100',
      paidAdvance: '10000',
      shippedTonnes: '19',
    });

    expect(balance).toMatchObject({ outstanding: '0.00', credit: '500.00' });
  });

  it('cannot credit the advance twice', async () => {
    const { id } = await createContract(tenant.trader, { terms: { advancePercent: '20' } });
    await callCommand(tenant.manager, 'closeContractShort', { contractId: id });

    await expect(
      callCommand(tenant.manager, 'closeContractShort', { contractId: id }),
    ).rejects.toMatchObject({ code: 'contract-closed' });
  });
});
