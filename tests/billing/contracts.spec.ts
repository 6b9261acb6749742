import { createContract, createPayment, createShipment } from '../../dev/fixtures/deals';
import { createTestTenant } from '../../dev/fixtures/testTenant';
import { getDateDaysAgo } from '../../dev/seed/demoCompany';
import {
  chooseMenuAction,
  fillDateField,
  fillFields,
  getButton,
  getText,
  getTopSheet,
  openPath,
  pickOption,
  signInAs,
  submitSheet,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { createBuyer } from './support';

test.describe('contracts and shipments', { tag: '@billing' }, () => {
  test(
    "another company's contract is not found",
    { tag: '@deal-flow' },
    async ({ page, tenant }) => {
      const otherTenant = await createTestTenant();
      const contract = await createContract(otherTenant.trader);

      await signInAs(page, tenant.admin, `/contracts/${contract.id}`);

      await expect(getText(page, 'Not found')).toBeVisible();
      await expect(getText(page, contract.number)).toBeHidden();
    },
  );

  test('a blank contract in a currency without a rate asks for one', async ({ page, tenant }) => {
    await createBuyer(tenant, 'İzmir Çelik');
    await signInAs(page, tenant.trader, '/deals?segment=contracts');
    await expect(getText(page, 'No contracts yet')).toBeVisible();
    await captureScreen(page, 'billing/contracts-empty');
    await getButton(page, 'Create a contract').click();
    await pickOption(page, 'Buyer', 'İzmir Çelik');
    await pickOption(page, 'Currency', 'EUR');
    await pickOption(page, 'Grade', 'Zorba');
    await fillFields(page, { Quantity: '20', 'Price per tonne': '2,000' });

    await getButton(page, 'Create contract').click();
    await expect(getText(page, /There is no EUR to USD rate for this date/)).toBeVisible();
    await captureScreen(page, 'billing/contract-form-blank');
    await fillFields(page, { 'Exchange rate for 1 EUR': '1.0776' });
    await getButton(page, /^Change terms/).click();
    await fillFields(page, { 'Days to pay': '14', 'Other conditions': 'Moisture at most 1%.' });
    await captureScreen(page, 'billing/contract-form-terms');
    await getButton(page, 'Create contract').click();

    await expect(getText(page, 'USD 43,104.00 · ±5%')).toBeVisible();
    await expect(getText(page, '14 days from invoice')).toBeVisible();
    await captureScreen(page, 'billing/contract-new');
  });

  test('cancelling a contract voids its proforma', async ({ page, tenant }) => {
    const contract = await createContract(tenant.trader, { terms: { advancePercent: '20' } });
    await signInAs(page, tenant.trader, `/contracts/${contract.id}`);

    await chooseMenuAction(page, 'Cancel contract');
    await submitSheet(page, 'Cancel contract');

    await expect(getText(page, 'Cancelled')).toBeVisible();
    await expect(getButton(page, /Advance 20%.*Void/)).toBeVisible();
  });

  test('a Manager steps a shipment back and closes short, which credits the advance', async ({
    page,
    tenant,
  }) => {
    const contract = await createContract(tenant.trader, { terms: { advancePercent: '20' } });
    await createPayment(tenant.trader, contract.proformaId, { amount: '2000' });
    const shipment = await createShipment(tenant.trader, contract.id, {
      lineTonnes: ['5'],
      status: 'Shipped',
    });
    await signInAs(page, tenant.manager, `/shipments/${shipment.id}`);

    await chooseMenuAction(page, 'Step back to Loaded');
    await submitSheet(page, 'Step back');
    await expect(getButton(page, 'Mark shipped')).toBeVisible();
    await getButton(page, /^Contract SC-/).click();
    await expect(getButton(page, /Shipment 1.*Void/)).toBeVisible();
    await chooseMenuAction(page, 'Close short');
    await captureScreen(page, 'billing/close-short');
    await submitSheet(page, 'Close short');

    await expect(getText(page, 'Closed short')).toBeVisible();
    await openPath(page, `/customers/${contract.customerId}`);
    await expect(getButton(page, 'Customer credit USD 2,000.00')).toBeVisible();
  });

  test('shipments are listed by ETA, with late arrivals marked, and found by container', async ({
    page,
    tenant,
  }) => {
    const containerRows = [
      { number: 'CSQU3054383', seal: '', lineIndex: '0', grossKg: '22000', tareKg: '2200' },
    ];
    for (const [company, options] of [
      ['Sohar Castings', {}],
      ['Klang Smelting', { eta: getDateDaysAgo(-4), status: 'Loaded', containerRows }],
      ['Qasim Motors', { eta: getDateDaysAgo(3), status: 'Shipped' }],
    ] as const) {
      const { source } = await createBuyer(tenant, company);
      await createShipment(
        tenant.trader,
        (await createContract(tenant.trader, { source })).id,
        options,
      );
    }
    await signInAs(page, tenant.trader, '/deals?segment=contracts');
    await expect(getText(page, '3 active contracts')).toBeVisible();
    await captureScreen(page, 'billing/contracts');

    await page.getByRole('tab', { name: 'Shipments' }).click();

    const rows = getButton(page, /Zorba/);
    await expect(rows).toHaveText([
      /Qasim Motors.*3 days late/,
      /Klang Smelting/,
      /Sohar Castings.*No ETA yet/,
    ]);
    await captureScreen(page, 'billing/shipments');
    await page.getByRole('searchbox').fill('csqu 305438');
    await expect(rows).toHaveText([/Klang Smelting/]);
  });

  test('editing and then deleting a planned shipment changes what is left to ship', async ({
    page,
    tenant,
  }) => {
    const contract = await createContract(tenant.trader);
    await signInAs(page, tenant.trader, `/contracts/${contract.id}`);
    await getButton(page, 'Add shipment · 20.000 t left').click();
    await captureScreen(page, 'billing/shipment-form-simple');
    await getButton(page, 'Save shipment').click();

    await getButton(page, 'Open shipment 1').click();
    await getButton(page, 'Edit').click();
    await fillFields(page, { 'Tonnes of Zorba': '12.5' });
    await getButton(page, 'Save shipment').click();
    await expect(getText(page, '12.500 t × 500.00 USD/t')).toBeVisible();
    await chooseMenuAction(page, 'Delete shipment');
    await submitSheet(page, 'Delete shipment');

    await expect(getButton(page, 'Add shipment · 20.000 t left')).toBeVisible();
  });

  test('a status date in the future needs confirmation', async ({ page, tenant }) => {
    const shipment = await createShipment(tenant.trader, (await createContract(tenant.trader)).id);
    await signInAs(page, tenant.trader, `/shipments/${shipment.id}`);
    await getButton(page, 'Mark loaded').click();
    await fillDateField(page, 'Loaded on', getDateDaysAgo(-2));

    await getButton(getTopSheet(page), 'Mark loaded').click();
    await expect(getText(page, /is in the future/)).toBeVisible();
    await submitSheet(page, 'Use this date');

    await expect(getButton(page, 'Mark shipped')).toBeVisible();
  });
});
