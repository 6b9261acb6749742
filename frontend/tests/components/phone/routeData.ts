import { buildCustomerLedgers } from '@tonnebook/shared/deals/ledger';
import { buildExchangeRateFields } from '@tonnebook/shared/exchangeRates';
import { buildLead, CURRENT_USER_ID } from '../../support/builders';
import {
  buildContract,
  buildCreditNote,
  buildPayment,
  buildReceivable,
  buildShipment,
} from '../../support/dealBuilders';
import { buildEmailLog, buildPaymentDeletionEntry } from '../../support/logBuilders';
import { buildOffer, KYC_DETAILS, KYC_DOCUMENT } from '../../support/portalBuilders';
import { buildCopperPrice, buildQuotation, getCompanyDate } from '../../support/quotationBuilders';
import { buildCustomer, buildTask } from '../crm/support';
import {
  buildCommissionCommands,
  getPerformanceReport,
  POLICY,
  TRADER,
} from '../reports/reportBuilders';

/** The value of `[id]` or `[traderId]`, by the route's first segment. */
const RECORD_IDS = {
  'audit-log': 'entry-1',
  'commission-policies': TRADER.id,
  contracts: 'contract-1',
  'credit-notes': 'credit-note-1',
  customers: 'customer-1',
  'email-log': 'email-1',
  kyc: 'customer-1',
  leads: 'lead-1',
  offers: 'offer-1',
  performance: TRADER.id,
  prices: 'copper',
  quotations: 'quotation-1',
  receivables: 'receivable-1',
  shipments: 'shipment-1',
  tasks: 'task-1',
  users: TRADER.id,
};

export function buildRouteUrl(route: string) {
  return route
    .replace(/\[(id|traderId)\]/, RECORD_IDS[route.split('/')[1]])
    .replace('[documentId]', KYC_DOCUMENT.id);
}

/** The `renderApp` options of a company with one record of each kind. */
export function buildCompanyData() {
  const euroRate = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0776', date: '2026-03-05' };
  const records = {
    auditEntries: [buildPaymentDeletionEntry(TRADER.id)],
    commissionPolicies: [POLICY],
    contracts: [buildContract()],
    creditNotes: [buildCreditNote()],
    customers: [
      buildCustomer({ id: 'customer-1', kycStatus: 'Submitted', kycSubmittedAt: Date.now() }),
    ],
    emailLogs: [buildEmailLog()],
    exchangeRates: [{ id: 'rate-1', ...buildExchangeRateFields(euroRate) }],
    leads: [buildLead({ id: 'lead-1', company: 'Öz Metal' })],
    members: [TRADER],
    notifications: [
      {
        id: 'notification-1',
        recipientId: CURRENT_USER_ID,
        title: 'Lead assigned to you',
        body: 'Öz Metal',
        link: null,
        isRead: false,
      },
    ],
    offers: [buildOffer({ id: 'offer-1' })],
    payments: [buildPayment()],
    priceQuotes: [buildCopperPrice()],
    quotations: [buildQuotation({ id: 'quotation-1' })],
    receivables: [buildReceivable()],
    shipments: [buildShipment()],
    tasks: [buildTask({ id: 'task-1' })],
  };
  const commands = {
    ...buildCommissionCommands(),
    getCustomerLedgers: () => buildCustomerLedgers(records, getCompanyDate()),
    getKycDocument: () => ({ ...KYC_DOCUMENT, url: 'https://pages.test.example/media/file' }),
    getKycSubmission: () => ({ details: KYC_DETAILS, documents: [KYC_DOCUMENT] }),
    getPerformanceReport,
    repriceQuotation: () => ({ version: 1, previousTotal: '144000.00' }),
  };
  return { records, commands };
}
