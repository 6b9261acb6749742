import { addDays, addMonths, DAY_MS, getBusinessDate, getMonth } from '@tonnebook/shared/dates';
import { callCommand } from '../../dev/fixtures/commands';
import { insertCustomer, insertTask } from '../../dev/fixtures/crm';
import { createContract, createInvoicedDeal, createShipment } from '../../dev/fixtures/deals';
import { createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, getTopSheet, signInAs } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const getToday = () => getBusinessDate(Date.now(), 'Asia/Dubai');
const getDateInPreviousMonth = () => `${addMonths(getMonth(getToday()), -1)}-15`;

test.describe('dashboard', { tag: '@reports' }, () => {
  test(
    'lists exactly the contracts that "Deals won" counts',
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      const ownContract = await createContract(tenant.trader);
      const colleagueContract = await createContract(tenant.colleague);
      await createContract(tenant.trader, { contractDate: getDateInPreviousMonth() });
      await callCommand(tenant.trader, 'cancelContract', {
        contractId: (await createContract(tenant.trader)).id,
      });
      await signInAs(page, tenant.manager);

      await getButton(page, /^Deals won: 2,/).click();

      const numbers = getTopSheet(page).getByText(/^SC-/);
      await expect(numbers).toHaveCount(2);
      expect((await numbers.allTextContents()).map((text) => text.split(' ')[0]).sort()).toEqual([
        ownContract.number,
        colleagueContract.number,
      ]);
      await captureScreen(page, 'dashboard/deals-won');
    },
  );

  test(
    'opens a record from the drill-down of each card',
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      const contract = await createContract(tenant.trader);
      await signInAs(page, tenant.trader);
      const expectedTitles = {
        'Leads: 1': 'Lead',
        'Deals won: 1': contract.number,
        'Conversion rate: 100%': 'Lead',
        'Deal value: USD 10K': contract.number,
      };

      for (const [cardName, title] of Object.entries(expectedTitles)) {
        await getButton(page, new RegExp(`^${cardName}`)).click();
        await getButton(getTopSheet(page), /Mundra Alloys/).click();

        await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
        await getButton(page, 'Back').click();
        await getButton(page, 'Close').click();
      }
    },
  );

  test('updates when a colleague wins a deal', async ({ page, tenant }) => {
    await signInAs(page, tenant.manager);
    await expect(getButton(page, 'Deal value: USD 0')).toBeVisible();

    await createContract(tenant.trader);

    await expect(getButton(page, 'Deal value: USD 10K')).toBeVisible();
  });

  test("shows one trader's figures for an earlier period", async ({ page, tenant }) => {
    await createContract(tenant.trader, { contractDate: getDateInPreviousMonth() });
    await createContract(tenant.colleague, {
      contractDate: getDateInPreviousMonth(),
      lines: [{ unitPrice: '2150' }],
    });
    await signInAs(page, tenant.manager);

    await getButton(page, 'Previous period').click();
    await getButton(page, 'Filter by trader').click();
    await page.getByRole('radio', { name: 'Wei Lim' }).click();

    await expect(getButton(page, 'Deal value: USD 43K')).toBeVisible();
  });

  test('lists what needs attention today', async ({ page, tenant }) => {
    const { trader } = tenant;
    await createInvoicedDeal(trader, { now: Date.now() - 64 * DAY_MS });
    await createShipment(trader, (await createContract(trader)).id, {
      status: 'Shipped',
      eta: addDays(getToday(), 3),
    });
    await createQuotation(trader, await insertLead(trader, { company: 'Öz Metal' }), {
      status: 'Sent',
      validUntil: addDays(getToday(), 1),
    });
    await insertCustomer(trader, { company: 'Klang Smelting', kycStatus: 'Submitted' });
    await insertTask(tenant.manager, { dueAt: Date.now() - DAY_MS });

    await signInAs(page, tenant.manager);

    for (const title of [
      '1 invoice overdue',
      '1 task due',
      '1 quotation expiring',
      '1 shipment arriving',
      '1 KYC to review',
    ]) {
      await expect(getText(page, title)).toBeVisible();
    }
    await captureScreen(page, 'dashboard/attention');
  });
});

test(
  'finds records by company, number, bill of lading and container',
  { tag: '@billing' },
  async ({ page, tenant }) => {
    const contract = await createContract(tenant.trader);
    const containerRows = [
      { number: 'CSQU3054383', seal: '0048211', lineIndex: '0', grossKg: '22230', tareKg: '2230' },
    ];
    await createShipment(tenant.trader, contract.id, { blNumber: 'JEA204417', containerRows });
    await insertLead(tenant.colleague, { company: 'Penang Aluminium' });
    await signInAs(page, tenant.trader);
    await getButton(page, 'Search').click();
    const expectedHeadings = {
      jea2044: ['Shipments'],
      penang: ['No match for “penang”'],
      'csqu 305438-3': ['Shipments'],
      [contract.number]: ['Contracts', 'Shipments'],
      mundra: ['Leads', 'Customers', 'Contracts', 'Shipments'],
    };

    for (const [searchText, headings] of Object.entries(expectedHeadings)) {
      await page.getByRole('searchbox').fill(searchText);

      await expect(page.getByRole('heading')).toHaveText(['Search', ...headings]);
    }
    await captureScreen(page, 'dashboard/search');
  },
);
