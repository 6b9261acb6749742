import { addDays, getBusinessDate } from '@tonnebook/shared/dates';
import { buildRecord, CURRENT_USER_ID } from './builders';

export function getCompanyDate(dayOffset = 0) {
  return addDays(getBusinessDate(Date.now(), 'Asia/Dubai'), dayOffset);
}

export function buildCopperPrice() {
  return buildRecord({
    id: 'copper',
    metal: 'copper',
    priceUsdPerTonne: '9000.00',
    priceDate: getCompanyDate(),
    asOf: Date.now(),
    recentPoints: [{ date: getCompanyDate(), price: '9000.00' }],
  });
}

/** A Draft for 20 t of copper at 80% of 9,000. */
export function buildQuotation(overrides = {}) {
  const lme = {
    metal: 'copper',
    percent: '80',
    premiumUsd: '0.00',
    lmePrice: '9000.00',
    priceDate: getCompanyDate(),
    exchangeRate: null,
  };
  return buildRecord({
    number: 'QT-2027-0001',
    traderId: CURRENT_USER_ID,
    leadId: 'lead-1',
    customerId: null,
    buyerName: 'Mundra Alloys',
    buyerContact: {
      contactName: 'Priya Shah',
      email: 'priya@mundra.example',
      phone: '',
      country: 'IN',
      address: '',
    },
    currency: 'USD',
    lines: [{ grade: 'Copper', tonnes: '20.000', unitPrice: '7200.00', total: '144000.00', lme }],
    total: '144000.00',
    incoterm: 'CFR',
    port: 'Mundra',
    advancePercent: '20',
    paymentDays: 30,
    notes: '',
    issueDate: getCompanyDate(),
    validUntil: getCompanyDate(3),
    status: 'Draft',
    sentAt: null,
    acceptedAt: null,
    expiresAt: null,
    expiryNoticeAt: null,
    contractId: null,
    ...overrides,
  });
}
