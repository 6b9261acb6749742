import { DEFAULT_TERMS_INPUT } from '@tonnebook/shared/deals/contractInput';
import { buildRecord, CURRENT_USER_ID } from './builders';
import { getCompanyDate } from './quotationBuilders';

const LINE = { grade: 'Zorba', tonnes: '20.000', unitPrice: '500.00' };
const DEAL_FIELDS = {
  contractId: 'contract-1',
  contractNumber: 'SC-2027-0031',
  traderId: CURRENT_USER_ID,
  customerId: 'customer-1',
  customerName: 'Mundra Alloys',
  currency: 'USD',
  fxToBase: '1',
};

export const BUYER_CONTACT = {
  contactName: 'Kiran Desai',
  email: 'kiran@mundra.example',
  phone: '+91 555 0100',
  address: '',
  country: 'IN',
};

/** 40 t of Zorba at 500, of which `buildShipment` carries half. */
export function buildContract(overrides = {}) {
  return buildRecord({
    ...DEAL_FIELDS,
    id: DEAL_FIELDS.contractId,
    number: DEAL_FIELDS.contractNumber,
    buyerContact: BUYER_CONTACT,
    quotationId: null,
    contractDate: getCompanyDate(-20),
    lines: [{ ...LINE, tonnes: '40.000', total: '20000.00', lme: null }],
    total: '20000.00',
    baseValue: '20000.00',
    baseValueCents: 2_000_000,
    terms: { ...DEFAULT_TERMS_INPUT, incoterm: 'CFR', destinationPort: 'Mundra', paymentDays: 30 },
    status: 'InShipment',
    isClosedShort: false,
    isFrozen: true,
    shippedTonnes: '20.000',
    allocatedTonnes: ['20.000'],
    lastShipmentNumber: 1,
    proformaId: null,
    advanceAmount: '0.00',
    undeductedAdvance: '0.00',
    paid: '4000.00',
    ...overrides,
  });
}

export function buildShipment(overrides = {}) {
  return buildRecord({
    ...DEAL_FIELDS,
    id: 'shipment-1',
    contractDate: getCompanyDate(-20),
    sequenceNumber: 1,
    lines: [{ ...LINE, lineIndex: 0 }],
    tonnes: '20.000',
    value: '10000.00',
    creditNoteTotal: '0.00',
    containers: 1,
    containerRows: [
      { number: 'CSQU3054383', seal: '0048211', lineIndex: 0, grossKg: '22230', tareKg: '2230' },
    ],
    vessel: 'Gulf Heron',
    blNumber: 'JEA204417',
    etd: getCompanyDate(-10),
    eta: getCompanyDate(3),
    arrivalSortKey: getCompanyDate(3),
    status: 'Shipped',
    loadedAt: getCompanyDate(-12),
    shippedAt: getCompanyDate(-10),
    deliveredAt: null,
    isContractClosed: false,
    receivableId: 'receivable-1',
    hasBeenInvoiced: true,
    ...overrides,
  });
}

/** An invoice of 10,000 with 4,000 paid. */
export function buildReceivable(overrides = {}) {
  return buildRecord({
    ...DEAL_FIELDS,
    id: 'receivable-1',
    kind: 'Invoice',
    number: 'INV-2027-0044',
    shipmentId: 'shipment-1',
    shipmentNumber: 1,
    issueDate: getCompanyDate(-10),
    dueDate: getCompanyDate(20),
    description: '',
    lines: [{ ...LINE, lineIndex: 0 }],
    advancePercent: '0',
    advanceDeduction: '0.00',
    amount: '10000.00',
    paid: '4000.00',
    credited: '0.00',
    balance: '6000.00',
    balanceCents: 600_000,
    status: 'Partial',
    voidDate: null,
    overdueCheckAt: null,
    ...overrides,
  });
}

export function buildPayment() {
  return buildRecord({
    ...DEAL_FIELDS,
    receivableId: 'receivable-1',
    number: 'INV-2027-0044',
    amount: '3965.00',
    bankCharge: '35.00',
    date: getCompanyDate(-2),
    reference: 'TT 8841',
  });
}

export function buildCreditNote() {
  return buildRecord({
    ...DEAL_FIELDS,
    id: 'credit-note-1',
    kind: 'Claim',
    number: 'CN-2027-0002',
    shipmentId: 'shipment-0',
    receivableId: 'receivable-0',
    receivableNumber: 'INV-2027-0012',
    amount: '250.00',
    date: getCompanyDate(-1),
    reason: 'Short weight',
    allocations: [],
    unappliedAmount: '250.00',
    hasUnappliedAmount: true,
  });
}
