import type { Page } from '@playwright/test';
import { createInvoicedDeal } from '../../dev/fixtures/deals';
import { listEmails } from '../../dev/fixtures/inbox';
import { insertLead } from '../../dev/fixtures/records';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import {
  chooseMenuAction,
  fillFields,
  getButton,
  pickOption,
  signInAs,
  submitSheet,
} from '../support/app';
import { expect, test } from '../support/test';
import { dropFirstResponse, waitUntilQueueIsEmpty } from './network';

async function submitWithLostResponse(
  page: Page,
  bodyText: string,
  submitForm: () => Promise<void>,
) {
  const requests = await dropFirstResponse(page, bodyText);
  await submitForm();
  await expect.poll(() => requests.count, { timeout: 90_000 }).toBeGreaterThan(1);
  await waitUntilQueueIsEmpty(page);
}

test.describe('the server commits and the response is lost', { tag: '@offline' }, () => {
  test('one lead results', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader, '/leads/new');
    await fillFields(page, { Company: 'Jamnagar' });
    await pickOption(page, 'Country', 'India');

    await submitWithLostResponse(page, 'receipts', () => getButton(page, 'Save lead').click());

    expect(await tenant.records.listRecords({ collection: 'leads' })).toMatchObject([
      { company: 'Jamnagar', version: 1 },
    ]);
  });

  test('one quotation results', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader, { grades: ['Zorba'] });
    await signInAs(page, tenant.trader, `/quotations/new?leadId=${lead.id}`);
    await fillFields(page, { Quantity: '20', 'Price per tonne': '2,150' });

    await submitWithLostResponse(page, 'createQuotation', () =>
      chooseMenuAction(page, 'Save as draft'),
    );

    expect(await tenant.records.listRecords({ collection: 'quotations' })).toMatchObject([
      { total: '43000.00' },
    ]);
  });

  test('one payment results', async ({ page, tenant }) => {
    const { invoice } = await createInvoicedDeal(tenant.trader);
    await signInAs(page, tenant.trader, `/receivables/${invoice.id}`);
    await getButton(page, 'Record payment').click();
    await fillFields(page, { 'Amount received': '4,000' });

    await submitWithLostResponse(page, 'createPayment', () => submitSheet(page, 'Record payment'));

    expect(await tenant.records.getRecord('receivables', invoice.id)).toMatchObject({
      paid: '4000.00',
    });
  });

  test('one email results', async ({ page, tenant }) => {
    const lead = await insertLead(tenant.trader, { email: generateEmailAddress('buyer') });
    await signInAs(page, tenant.trader, `/leads/${lead.id}`);
    await getButton(page, 'Email').click();
    await fillFields(page, { Subject: 'Zorba for March', Message: 'Three containers are ready.' });

    await submitWithLostResponse(page, 'Zorba for March', () => submitSheet(page, 'Send email'));

    expect(await listEmails(lead.email)).toHaveLength(1);
  });
});
