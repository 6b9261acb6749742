import { randomUUID } from 'node:crypto';
import { billingCommands } from '@tonnebook/shared/commands/billing';
import {
  createContract,
  createCreditNote,
  createInvoicedDeal,
  createManualReceivable,
  createPayment,
} from '../../../dev/fixtures/deals';
import { describeCommandAccess } from '../support/commandAccess';

const DATE = '2026-03-05';

async function prepareReceivableId({ trader, manager }) {
  const contract = await createContract(trader);
  return { receivableId: (await createManualReceivable(manager, contract.id)).id };
}

async function prepareCustomerId({ trader }) {
  return { customerId: (await createContract(trader)).customerId };
}

describeCommandAccess(billingCommands, {
  createPayment: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareReceivableId(tenant)),
      paymentId: randomUUID(),
      payment: { amount: '100', bankCharge: '', date: DATE, reference: '' },
    }),
  },
  deletePayment: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    async prepareInput(tenant) {
      const { receivableId } = await prepareReceivableId(tenant);
      return {
        paymentId: (await createPayment(tenant.trader, receivableId, { amount: '100' })).id,
      };
    },
  },
  createReceivable: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: async ({ trader }) => ({
      receivableId: randomUUID(),
      contractId: (await createContract(trader)).id,
      receivable: { description: 'Detention', amount: '100', issueDate: DATE, dueDate: DATE },
    }),
  },
  voidReceivable: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: prepareReceivableId,
  },
  createCreditNote: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: async ({ trader }) => ({
      creditNoteId: randomUUID(),
      shipmentId: (await createInvoicedDeal(trader, { contractDate: DATE })).shipment.id,
      creditNote: { amount: '100', date: DATE, reason: 'Short weight' },
    }),
  },
  applyCustomerCredit: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    async prepareInput({ trader, manager }) {
      const { contract, shipment } = await createInvoicedDeal(trader, {
        terms: { advancePercent: '100' },
      });
      await createCreditNote(manager, shipment.id, { amount: '100' });
      return { receivableId: contract.proformaId, amount: '100' };
    },
  },
  getCustomerBalances: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareCustomerId,
  },
  getCustomerLedgers: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareCustomerId,
  },
  getReceivablesAgeing: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({}),
  },
  exportReceivables: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({}),
  },
});
