import { insertLead } from '../../dev/fixtures/records';
import { getButton, getText, signInAs } from '../support/app';
import { expect, test } from '../support/test';

const LEAD_COUNT = 25;
const OBSERVATION_MS = 2_000;

test(
  'a list behind another screen loads no further page',
  { tag: '@crm' },
  async ({ page, tenant }) => {
    const requestBodies: string[] = [];
    page.on('request', (request) => requestBodies.push(request.postData() ?? ''));
    await signInAs(page, tenant.trader, '/leads');
    await expect(getText(page, 'No leads yet')).toBeVisible();
    await getButton(page, 'Add lead').first().click();
    await expect(getText(page, 'New lead')).toBeVisible();

    await Promise.all(Array.from({ length: LEAD_COUNT }, () => insertLead(tenant.trader)));
    await page.waitForTimeout(OBSERVATION_MS);

    expect(requestBodies.filter((body) => body.includes('startAt'))).toHaveLength(0);
  },
);
