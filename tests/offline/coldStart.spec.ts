import { insertTask } from '../../dev/fixtures/crm';
import { createInvoicedDeal } from '../../dev/fixtures/deals';
import { createQuotation } from '../../dev/fixtures/quotations';
import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, openPath, openTab, signInAs, submitSignIn } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { goOffline, readDeviceStorage, stallNetwork, waitUntilCached } from './network';

test.describe('cold start', { tag: '@offline' }, () => {
  for (const [condition, disconnect] of Object.entries({
    'no network': goOffline,
    'a network that never answers': stallNetwork,
  })) {
    test(`shows unopened lists and their records with ${condition}`, async ({ page, tenant }) => {
      const { contract, invoice } = await createInvoicedDeal(tenant.trader);
      const quotation = await createQuotation(
        tenant.trader,
        await insertLead(tenant.trader, { company: 'Öz Metal' }),
      );
      const task = await insertTask(tenant.trader);
      await signInAs(page, tenant.trader);
      await expect(getButton(page, 'Deal value: USD 10K')).toBeVisible();
      await waitUntilCached(page, [
        'leads',
        'customers',
        'tasks',
        'quotations',
        'contracts',
        'shipments',
        'receivables',
      ]);

      await disconnect(page);
      await page.reload();

      await expect(getButton(page, 'Deal value: USD 10K')).toBeVisible();
      await expect(
        getText(page, /^You’re offline · data from \d+ \w+ \d{4}, \d\d:\d\d$/),
      ).toBeVisible();
      await captureScreen(page, 'offline/dashboard');
      const expectedRows = {
        '/leads': 'Öz Metal',
        '/customers': 'Mundra Alloys',
        '/tasks': task.title,
        '/deals?segment=quotations': quotation.number,
        '/deals?segment=shipments': 'Zorba',
        '/deals?segment=receivables': invoice.number,
        '/deals?segment=contracts': contract.number,
      };
      for (const [path, rowText] of Object.entries(expectedRows)) {
        await openPath(page, path);
        await expect(getButton(page, new RegExp(rowText)).first()).toBeVisible();
      }
      await getButton(page, new RegExp(contract.number)).click();
      await expect(page.getByRole('heading', { name: contract.number })).toBeVisible();
      await captureScreen(page, 'offline/contract');
    });
  }

  test('loads from the server when every cache entry is corrupt', async ({ page, tenant }) => {
    await insertLead(tenant.trader, { company: 'Öz Metal' });
    await signInAs(page, tenant.trader, '/leads');
    await waitUntilCached(page, ['leads']);
    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage).filter((name) => name.startsWith('cache:')))
        localStorage[key] = localStorage[key].slice(0, -20);
    });

    await page.reload();

    await expect(getText(page, 'Öz Metal')).toBeVisible();
  });

  test('leaves nothing of one account for the next', async ({ page, tenant }) => {
    await insertLead(tenant.trader, { company: 'Penang Aluminium' });
    await signInAs(page, tenant.trader);
    await waitUntilCached(page, ['leads']);
    await openTab(page, 'More');

    await getButton(page, 'Sign out').click();
    await submitSignIn(page, tenant.colleague.email);

    await expect(getText(page, 'No leads yet – add your first lead')).toBeVisible();
    expect(await readDeviceStorage(page)).not.toContain('Penang');
  });
});
