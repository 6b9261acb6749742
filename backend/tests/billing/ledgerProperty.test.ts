import { randomUUID } from 'node:crypto';
import { AppError } from '@tonnebook/shared/errors';
import { convertFromCents, convertToCents } from '@tonnebook/shared/money';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { buildCallerToken, callCommand } from '../../../dev/fixtures/commands';
import {
  createContract,
  createCreditNote,
  createManualReceivable,
  createPayment,
  createShipment,
} from '../../../dev/fixtures/deals';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { deletePayment } from '../../src/commands/billing/deletePayment';
import { loadMemberContext } from '../../src/services/authentication';

const PROPERTY_TIMEOUT_MS = 240_000;
const EXPECTED_REJECTIONS = [
  'payment-exceeds-balance',
  'payment-credit-applied',
  'credit-exceeds-shipment',
  'credit-insufficient',
  'receivable-not-voidable',
  'not-found',
];

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

/** A proforma of 2,000, two invoices of 4,000 and a manual receivable of 1,000. */
async function createAccount() {
  const contract = await createContract(tenant.trader, { terms: { advancePercent: '20' } });
  const shipmentOptions = { lineTonnes: ['10'], status: 'Shipped' as const };
  const shipments = [
    await createShipment(tenant.trader, contract.id, shipmentOptions),
    await createShipment(tenant.trader, contract.id, shipmentOptions),
  ];
  const manualReceivable = await createManualReceivable(tenant.manager, contract.id);
  return {
    customerId: contract.customerId,
    shipmentIds: shipments.map(({ id }) => id),
    receivableIds: [
      ...shipments.map(({ receivableId }) => receivableId),
      contract.proformaId,
      manualReceivable.id,
    ],
    payments: [],
  };
}

/** Each operation returns the change, in cents, that it should make to what the customer owes. */
const OPERATIONS = {
  async payAmount(account, { index, cents }) {
    const bankChargeCents = cents % 7;
    const input = {
      amount: convertFromCents(cents),
      bankCharge: convertFromCents(bankChargeCents),
    };
    account.payments.push(await createPayment(tenant.trader, account.receivableIds[index], input));
    return -cents - bankChargeCents;
  },
  async payBalance(account, { index }) {
    const { id, balanceCents } = await tenant.records.getRecord(
      'receivables',
      account.receivableIds[index],
    );
    const cents = Math.max(balanceCents, 1);
    account.payments.push(
      await createPayment(tenant.trader, id, { amount: convertFromCents(cents) }),
    );
    return -cents;
  },
  // Calls the handler directly, because the one-time code does not affect balances.
  async deletePayment(account, { cents }) {
    const payment = account.payments[cents % account.payments.length];
    const context = await loadMemberContext({
      commandName: 'deletePayment',
      operationId: randomUUID(),
      now: Date.now(),
      token: buildCallerToken(tenant.manager),
    });
    await deletePayment(context, { paymentId: payment?.id ?? 'missing' });
    return convertToCents(payment.amount) + convertToCents(payment.bankCharge);
  },
  async issueCreditNote(account, { index, cents }) {
    await createCreditNote(tenant.manager, account.shipmentIds[index % 2], {
      amount: convertFromCents(cents),
    });
    return -cents;
  },
  async applyCredit(account, { index, cents }) {
    await callCommand(tenant.manager, 'applyCustomerCredit', {
      receivableId: account.receivableIds[index],
      amount: convertFromCents(Math.ceil(cents / 4)),
    });
    return 0;
  },
  async voidReceivable(account, { index }) {
    await callCommand(tenant.manager, 'voidReceivable', {
      receivableId: account.receivableIds[index],
    });
    return -100_000;
  },
};

function sumCents(amounts: string[]) {
  return amounts.reduce((sum, amount) => sum + convertToCents(amount), 0);
}

async function assertBalancesMatchLedger(customerId: string, expectedDebtCents: number) {
  const filters = [['customerId', '==', customerId]] as const;
  const [receivables, payments, notes, [ledger]] = await Promise.all([
    tenant.records.listRecords({ collection: 'receivables', filters }),
    tenant.records.listRecords({ collection: 'payments', filters }),
    tenant.records.listRecords({ collection: 'creditNotes', filters }),
    callCommand(tenant.trader, 'getCustomerLedgers', { customerId }),
  ]);

  for (const { id, status, amount, balance, balanceCents } of receivables) {
    const isOwn = ({ receivableId }) => receivableId === id;
    const settledCents = sumCents([
      ...payments.filter(isOwn).flatMap((payment) => [payment.amount, payment.bankCharge]),
      ...notes
        .flatMap((note) => note.allocations.filter(isOwn))
        .map((allocation) => allocation.amount),
    ]);
    expect(balanceCents).toBe((status === 'Void' ? 0 : convertToCents(amount)) - settledCents);
    expect(balanceCents).toBe(convertToCents(balance));
    expect(balanceCents).toBeGreaterThanOrEqual(0);
  }
  for (const note of notes) {
    const unappliedCents = convertToCents(note.unappliedAmount);
    const ownReceivable = receivables.find(({ id }) => id === note.receivableId);
    // Credit is never negative, and is never left unapplied while its own invoice has a balance.
    expect(Math.min(unappliedCents, ownReceivable.balanceCents)).toBe(0);
  }
  expect(convertToCents(ledger.entries.at(-1).runningBalance)).toBe(expectedDebtCents);
  expect(convertToCents(ledger.outstanding) - convertToCents(ledger.credit)).toBe(
    expectedDebtCents,
  );
}

it(
  'keeps every balance equal to its ledger and never negative under random operations @billing',
  async () => {
    const acceptedNames = new Set<string>();
    const operationArbitrary = fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      index: fc.integer({ min: 0, max: 3 }),
      cents: fc.integer({ min: 1, max: 300_000 }),
    });
    const operationsArbitrary = fc.noBias(
      fc.array(operationArbitrary, { minLength: 20, maxLength: 30 }),
    );

    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const account = await createAccount();
        let expectedDebtCents = 1_100_000;
        for (const operation of operations) {
          try {
            expectedDebtCents += await OPERATIONS[operation.name](account, operation);
            acceptedNames.add(operation.name);
          } catch (error) {
            if (!(error instanceof AppError && EXPECTED_REJECTIONS.includes(error.code)))
              throw error;
          }
          await assertBalancesMatchLedger(account.customerId, expectedDebtCents);
        }
      }),
      { numRuns: 12, endOnFailure: true },
    );

    expect(acceptedNames).toEqual(new Set(Object.keys(OPERATIONS)));
  },
  PROPERTY_TIMEOUT_MS,
);
