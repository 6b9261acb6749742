import { formatAmount, formatDate, formatShortDate } from '@tonnebook/shared/format';
import { enterExchangeRate, enterPrices } from '../../dev/fixtures/prices';
import { getDateDaysAgo } from '../../dev/seed/demoCompany';
import { seedPrices } from '../../dev/seed/prices';
import {
  fillDateField,
  getButton,
  getText,
  getTextField,
  openTab,
  pickOption,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('prices', { tag: '@quotations' }, () => {
  test(
    "shows a new company's first prices live on a colleague's phone",
    { tag: '@deal-flow' },
    async ({ page, secondPage, tenant }) => {
      await Promise.all([signInAs(page, tenant.admin), signInAs(secondPage, tenant.trader)]);
      await Promise.all([openTab(page, 'Prices'), openTab(secondPage, 'Prices')]);
      await expect(getText(secondPage, 'No prices yet')).toBeVisible();
      await captureScreen(page, 'prices/empty');

      await getButton(page, 'Enter today’s prices').click();
      await getTextField(page, 'Copper').fill('9,000');
      await getTextField(page, 'Tin').fill('32450,5');
      await captureScreen(page, 'prices/entry');
      await getButton(page, 'Save prices').click();

      await expect(getButton(secondPage, /Copper.*9,000\.00/)).toBeVisible();
      await expect(getButton(secondPage, /Tin.*32,450\.50/)).toBeVisible();
    },
  );

  test('shows cached prices with their time and the banner in airplane mode', async ({
    page,
    context,
    tenant,
  }) => {
    await enterPrices(tenant.admin, { copper: '9412.50' });
    await signInAs(page, tenant.trader);
    await openTab(page, 'Prices');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('9412.50');

    // A phone has its bundle offline, so the restart blocks every origin but the app's own.
    const appOrigin = new URL(page.url()).origin;
    await context.route(
      (url) => url.origin !== appOrigin,
      (route) => route.abort(),
    );
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Prices', exact: true })).toBeVisible();
    await context.setOffline(true);

    await expect(getText(page, /^You’re offline/)).toBeVisible();
    await expect(getText(page, /as of \d+\s\w+,\s\d\d:\d\d$/)).toBeVisible();
    await expect(getButton(page, /Copper.*9,412\.50/)).toBeVisible();
    await captureScreen(page, 'prices/offline');
  });

  test('reads out the price under the finger on the chart', async ({ page, tenant }) => {
    await seedPrices(tenant);
    await signInAs(page, tenant.admin);
    await openTab(page, 'Prices');
    await expect(getButton(page, /^Copper/)).toBeVisible();
    await captureScreen(page, 'prices/tab');
    await getButton(page, /^Copper/).click();
    await captureScreen(page, 'prices/chart');
    await page.getByRole('radio', { name: '1Y' }).click();
    await captureScreen(page, 'prices/chart-year');

    await page.getByRole('img', { name: /^Copper price chart/ }).hover();
    await page.mouse.down();

    const dateLabel = await getText(page, /^USD\/t · \d+ \w+ \d{4}$/).innerText();
    const entries = await tenant.records.listRecords({
      collection: 'priceEntries',
      filters: [['metal', '==', 'copper']],
    });
    const point = entries
      .flatMap(({ points }) => points)
      .find(({ date }) => dateLabel === `USD/t · ${formatDate(date)}`);
    await expect(page.getByRole('heading', { name: formatAmount(point.price) })).toBeVisible();
    await captureScreen(page, 'prices/chart-touched');
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: '9,412.50' })).toBeVisible();
  });

  test('corrects a past price without changing the latest one', async ({ page, tenant }) => {
    await enterPrices(
      tenant.admin,
      { copper: '9236', nickel: '1234567890.12' },
      { date: getDateDaysAgo(7) },
    );
    await enterPrices(tenant.admin, { copper: '9412.50' }, { date: getDateDaysAgo(6) });
    await signInAs(page, tenant.admin);
    await openTab(page, 'Prices');
    await expect(getText(page, 'Last updated 6 days ago.')).toBeVisible();
    await captureScreen(page, 'prices/old');
    await getButton(page, /^Copper/).click();

    await getButton(page, /^\d+ \w+ \d{4} 9,236\.00/).click();
    await getTextField(page, 'Price').fill('9326');
    await captureScreen(page, 'prices/correction');
    await getButton(page, 'Save correction').click();

    await expect(getText(page, '▲ 86.50 (0.93%)')).toBeVisible();
    await expect(page.getByRole('heading', { name: '9,412.50' })).toBeVisible();
  });

  test('saves a backdated move above 10% after confirmation', async ({ page, tenant }) => {
    for (const dayCount of [200, 60, 0])
      await enterPrices(tenant.admin, { zinc: '2800' }, { date: getDateDaysAgo(dayCount) });
    await signInAs(page, tenant.admin, '/prices/enter');
    await fillDateField(page, 'Price date', getDateDaysAgo(199));
    await expect(
      getText(page, `2,800.00 on ${formatShortDate(getDateDaysAgo(200))}`),
    ).toBeVisible();
    await getTextField(page, 'Zinc').fill('3100');
    await getButton(page, 'Save prices').click();

    await expect(
      getText(page, 'Zinc moves more than 10%, from 2,800.00 to 3,100.00.'),
    ).toBeVisible();
    await captureScreen(page, 'prices/confirmation');
    await getButton(page, 'Save anyway').click();

    await expect(getText(page, 'Prices saved')).toBeVisible();
  });

  test('adds an exchange rate and lists it with its direction', async ({ page, tenant }) => {
    await enterExchangeRate(tenant.admin, {
      fromCurrency: 'USD',
      toCurrency: 'AED',
      rate: '3.6725',
    });
    await signInAs(page, tenant.admin, '/exchange-rates');

    await getButton(page, 'Add rate').click();
    await pickOption(page, 'From', 'EUR');
    await getTextField(page, 'Rate').fill('1.0776');
    await captureScreen(page, 'prices/rate-form');
    await getButton(page, 'Save rate').click();

    await expect(getButton(page, /^1 EUR = 1\.0776 USD/)).toBeVisible();
    await captureScreen(page, 'prices/rates');
    await page.getByRole('radio', { name: 'USD/AED' }).click();
    await expect(getButton(page, /^1 [A-Z]{3} = /)).toHaveText([/1 USD = 3\.6725 AED/]);
  });
});
