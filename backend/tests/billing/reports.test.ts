import { addDays } from '@tonnebook/shared/dates';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, it } from 'vitest';
import { callCommand } from '../../../dev/fixtures/commands';
import {
  createContract,
  createInvoicedDeal,
  createManualReceivable,
  createPayment,
} from '../../../dev/fixtures/deals';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const TODAY = '2026-06-30';
const TIME_OPTION = { now: Date.parse(`${TODAY}T08:00Z`) };
const AMOUNTS_BY_DAYS_OVERDUE = {
  0: '1',
  1: '20',
  30: '300',
  31: '4000',
  60: '50000',
  61: '600000',
};

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
  const contract = await createContract(tenant.trader, TIME_OPTION);
  for (const [dayCount, amount] of Object.entries(AMOUNTS_BY_DAYS_OVERDUE)) {
    const dueDate = addDays(TODAY, -Number(dayCount));
    await createManualReceivable(tenant.manager, contract.id, {
      amount,
      issueDate: '2026-01-01',
      dueDate,
    });
  }
  const paidReceivable = await createManualReceivable(tenant.manager, contract.id, { amount: '7' });
  await createPayment(tenant.trader, paidReceivable.id, { amount: '7' });
  await createInvoicedDeal(tenant.colleague, { currency: 'EUR', fxToBase: '1.08', ...TIME_OPTION });
});

describe('getReceivablesAgeing', () => {
  it('sorts balances into buckets by days overdue', async () => {
    const [{ buckets }] = await callCommand(
      tenant.manager,
      'getReceivablesAgeing',
      {},
      TIME_OPTION,
    );

    expect(buckets.map(({ amount }) => amount)).toEqual([
      '1.00',
      '320.00',
      '54000.00',
      '600000.00',
    ]);
  });

  it('keeps currencies apart', async () => {
    expect(
      await callCommand(tenant.manager, 'getReceivablesAgeing', {}, TIME_OPTION),
    ).toMatchObject([
      { currency: 'USD', invoiceCount: 6, total: '654321.00' },
      { currency: 'EUR', invoiceCount: 1, total: '10000.00' },
    ]);
  });

  it("covers only a Trader's own receivables", async () => {
    expect(await callCommand(tenant.colleague, 'getReceivablesAgeing', {})).toMatchObject([
      { currency: 'EUR' },
    ]);
  });
});

describe('exportReceivables', () => {
  async function readExportedSheet(caller, sheetName: string) {
    const { base64 } = await callCommand(caller, 'exportReceivables', {}, TIME_OPTION);
    return readSheet(Buffer.from(base64, 'base64'), sheetName);
  }

  it("lists and totals each currency's open invoices, longest overdue first", async () => {
    const rows = await readExportedSheet(tenant.manager, 'Open invoices USD');

    expect(rows.map((row) => row.at(-1))).toEqual([
      'Balance',
      600_000,
      50_000,
      4000,
      300,
      20,
      1,
      654_321,
    ]);
  });

  it("leaves a colleague's receivables out of a Trader's file", async () => {
    const rows = await readExportedSheet(tenant.colleague, 'Ageing');

    expect(rows.slice(1)).toEqual([['EUR', 1, 10_000, 0, 0, 0, 10_000]]);
  });
});

describe("a reassigned customer's account", () => {
  it.each(['getCustomerBalances', 'getCustomerLedgers'] as const)(
    "includes the previous trader's invoices in %s",
    async (commandName) => {
      const { manager, trader, colleague } = await createTestTenant();
      const { customerId } = (await createInvoicedDeal(trader)).contract;
      await patchRecord(manager, 'customers', customerId, { ownerId: colleague.id });

      expect(await callCommand(colleague, commandName, { customerId })).toMatchObject([
        { outstanding: '10000.00' },
      ]);
    },
  );
});
