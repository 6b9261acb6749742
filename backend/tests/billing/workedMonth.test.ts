import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import {
  advanceShipment,
  createContract,
  createCreditNote,
  createPayment,
  createShipment,
  getShipmentInvoice,
} from '../../../dev/fixtures/deals';
import { enterExchangeRate, enterPrices } from '../../../dev/fixtures/prices';
import { buildFixedLine, buildLmeLine, createQuotation } from '../../../dev/fixtures/quotations';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant } from '../../../dev/fixtures/testTenant';

function buildTimeOption(monthAndDay: string) {
  return { now: Date.parse(`2026-${monthAndDay}T08:00Z`) };
}

/** Runs the month's events in order, and returns each record as it was after its event. */
async function runWorkedMonth() {
  const { admin, manager, trader, records } = await createTestTenant({ baseCurrency: 'AED' });
  await enterExchangeRate(admin, {
    fromCurrency: 'USD',
    toCurrency: 'AED',
    rate: '3.6725',
    date: '2026-01-01',
  });
  await enterPrices(admin, { copper: '9412.50' }, { date: '2026-03-02' });
  const lead = await insertLead(trader);
  const quotation = await createQuotation(trader, lead, {
    lines: [buildFixedLine('Zorba', '75', '2150'), buildLmeLine('Birch/Cliff', '25', '92.5')],
    status: 'Accepted',
    ...buildTimeOption('03-02'),
  });
  await enterPrices(admin, { copper: '9600' }, { date: '2026-03-04' });

  const contract = await createContract(trader, {
    source: { collection: 'quotations', id: quotation.id },
    terms: { incoterm: 'CFR', destinationPort: 'Mundra', advancePercent: '20' },
    ...buildTimeOption('03-05'),
  });
  await createPayment(trader, contract.proformaId, {
    amount: '75747.80',
    bankCharge: '35',
    ...buildTimeOption('03-08'),
  });
  const firstShipment = await createShipment(trader, contract.id, {
    containerRows: [
      { number: 'CSQU3054383', seal: '0048211', lineIndex: '0', grossKg: '28090', tareKg: '2230' },
      { number: 'TCNU7200794', seal: '0048212', lineIndex: '0', grossKg: '28340', tareKg: '2200' },
      { number: 'TOLU4734787', seal: '0048213', lineIndex: '0', grossKg: '27700', tareKg: '2280' },
    ],
    status: 'Shipped',
    ...buildTimeOption('03-13'),
  });
  await createPayment(trader, firstShipment.receivableId, {
    amount: '133117.40',
    bankCharge: '45',
    ...buildTimeOption('03-19'),
  });
  await advanceShipment(trader, firstShipment.id, 'Delivered', buildTimeOption('03-22'));
  const partlyShippedContract = await records.getRecord('contracts', contract.id);
  const secondShipment = await createShipment(trader, contract.id, {
    containerRows: [
      { number: 'GYOU4047990', seal: '0048377', lineIndex: '1', grossKg: '26600', tareKg: '2220' },
    ],
    status: 'Shipped',
    ...buildTimeOption('03-29'),
  });
  const creditNote = await createCreditNote(manager, firstShipment.id, {
    amount: '4405',
    ...buildTimeOption('04-06'),
  });
  await callCommand(
    manager,
    'applyCustomerCredit',
    { receivableId: secondShipment.receivableId, amount: '4405' },
    buildTimeOption('04-06'),
  );
  await advanceShipment(trader, secondShipment.id, 'Delivered', buildTimeOption('04-09'));

  return {
    contract,
    partlyShippedContract,
    creditNote,
    lead: await records.getRecord('leads', lead.id),
    proforma: await records.getRecord('receivables', contract.proformaId),
    firstShipment: await records.getRecord('shipments', firstShipment.id),
    firstInvoice: await getShipmentInvoice(firstShipment),
    secondInvoice: await getShipmentInvoice(secondShipment),
    finalContract: await records.getRecord('contracts', contract.id),
    ledgers: await callCommand(trader, 'getCustomerLedgers', { customerId: contract.customerId }),
  };
}

describe('a month of trade in USD for a company with base currency AED @billing', () => {
  let month: Awaited<ReturnType<typeof runWorkedMonth>>;
  beforeAll(async () => {
    month = await runWorkedMonth();
  });

  it('keeps the quoted LME price in the contract after the market has moved', () => {
    expect(month.contract.lines[1]).toMatchObject({
      unitPrice: '8706.56',
      lme: { priceDate: '2026-03-02' },
    });
  });

  it('values the contract in both currencies', () => {
    expect(month.contract).toMatchObject({
      number: 'SC-2026-0001',
      total: '378914.00',
      fxToBase: '3.6725',
      baseValue: '1391561.67',
    });
  });

  it('marks the lead Won', () => {
    expect(month.lead).toMatchObject({ status: 'Won', closedAt: buildTimeOption('03-05').now });
  });

  it('settles the proforma with the amount received plus the bank charge', () => {
    expect(month.proforma).toMatchObject({
      number: 'PI-2026-0001',
      amount: '75782.80',
      status: 'Paid',
    });
  });

  it('takes the tonnes of a shipment from its containers', () => {
    expect(month.firstShipment).toMatchObject({
      tonnes: '77.420',
      containers: 3,
      value: '166453.00',
    });
  });

  it('deducts the advance pro rata from the first invoice', () => {
    expect(month.firstInvoice).toMatchObject({
      advanceDeduction: '33290.60',
      amount: '133162.40',
      status: 'Paid',
    });
  });

  it('stays InShipment while a line is unshipped', () => {
    expect(month.partlyShippedContract).toMatchObject({
      status: 'InShipment',
      shippedTonnes: '77.420',
      paid: '208945.20',
    });
  });

  it('deducts the remainder of the advance from the last invoice', () => {
    expect(month.secondInvoice).toMatchObject({
      advanceDeduction: '42492.20',
      amount: '169773.73',
      dueDate: '2026-04-28',
    });
  });

  it('turns a claim on a paid invoice into customer credit', () => {
    expect(month.creditNote).toMatchObject({ allocations: [], unappliedAmount: '4405.00' });
  });

  it('stores on the shipment what its commission depends on', () => {
    expect(month.firstShipment).toMatchObject({
      creditNoteTotal: '4405.00',
      deliveredAt: '2026-03-22',
      isContractClosed: false,
    });
  });

  it('reduces the second invoice by the applied credit', () => {
    expect(month.secondInvoice).toMatchObject({ balance: '165368.73', status: 'Partial' });
  });

  it('completes the contract at the last delivery', () => {
    expect(month.finalContract).toMatchObject({ status: 'Completed', undeductedAdvance: '0.00' });
  });

  it('runs the ledger to the open balance', () => {
    expect(month.ledgers[0].entries.map((entry) => [entry.kind, entry.runningBalance])).toEqual([
      ['Proforma', '75782.80'],
      ['Payment', '35.00'],
      ['BankCharge', '0.00'],
      ['Invoice', '133162.40'],
      ['Payment', '45.00'],
      ['BankCharge', '0.00'],
      ['Invoice', '169773.73'],
      ['Claim', '165368.73'],
    ]);
  });
});
