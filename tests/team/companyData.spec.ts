import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@tonnebook/shared/dates';
import { strFromU8, unzipSync } from 'fflate';
import { deleteDueCompanies } from '../../backend/src/jobs/deleteDueCompanies';
import { getCollection } from '../../backend/src/services/references';
import { insertLead, patchRecord } from '../../dev/fixtures/records';
import { readEmailedUrl } from '../../dev/fixtures/team';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  getTopSheet,
  signInAs,
  submitSignIn,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

async function requestDeletion(page, { admin, records }) {
  await signInAs(page, admin, '/company-data');
  await getButton(page, 'Delete company').click();
  await getTextField(page, 'Company name').fill('gulf metals fze');
  await captureScreen(page, 'team/delete-company');
  await confirmWithOtp(page, admin, () => getButton(getTopSheet(page), 'Delete company').click());
  await expect(getText(page, /This company is being deleted/)).toBeVisible();
  await expect
    .poll(() => records.listRecords({ collection: 'emailLogs' }))
    .toMatchObject([{ status: 'Sent' }, { status: 'Sent' }]);
}

test.describe('company data', { tag: '@team' }, () => {
  test('exports the records as a ZIP file', async ({ page, tenant }) => {
    await insertLead(tenant.trader, { company: 'Öz Metal' });
    await signInAs(page, tenant.admin, '/company-data');
    await captureScreen(page, 'team/company-data');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, /Download/).click(),
    ]);

    const files = unzipSync(await readFile(await download.path()));
    expect(JSON.parse(strFromU8(files['leads.json']))).toMatchObject([{ company: 'Öz Metal' }]);
  });

  test('signs everyone out on deletion, until the emailed link cancels it', async ({
    page,
    secondPage,
    tenant,
  }) => {
    await signInAs(secondPage, tenant.trader);

    await requestDeletion(page, tenant);

    await expect(getText(secondPage, /This company is being deleted/)).toBeVisible();

    await page.goto(await readEmailedUrl(tenant.admin.email));
    await captureScreen(page, 'team/cancel-deletion-page');
    await getButton(page, 'Cancel the deletion').click();
    await expect(page.getByRole('heading', { name: 'Deletion cancelled' })).toBeVisible();
    await submitSignIn(secondPage, tenant.trader.email);

    await expect(getText(secondPage, 'Hello, Omar')).toBeVisible();
  });

  test('leaves nothing once the deletion is carried out', async ({ page, tenant }) => {
    const { tenantId, admin, trader } = tenant;
    await insertLead(trader);
    await requestDeletion(page, tenant);
    await patchRecord(admin, 'tenants', tenantId, { deletionDueAt: Date.now() - DAY_MS });

    await deleteDueCompanies(Date.now());

    await submitSignIn(page, admin.email);
    await expect(getText(page, 'That email and password don’t match.')).toBeVisible();
    expect(await getCollection(tenantId, 'tenants').doc(tenantId).listCollections()).toEqual([]);
  });
});
