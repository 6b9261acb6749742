import { getBusinessDate } from '@tonnebook/shared/dates';
import { callCommandWithOtp } from '../../dev/fixtures/commands';
import { waitForOtpCode } from '../../dev/fixtures/inbox';
import { insertLead, patchRecord } from '../../dev/fixtures/records';
import {
  confirmWithOtp,
  fillDateField,
  getButton,
  getText,
  getTopSheet,
  openTab,
  pickOption,
  signInAs,
  submitSignIn,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

async function pickRole(page, role: string) {
  await getButton(page, 'Change role').click();
  await page.getByRole('radio', { name: role }).click();
}

test.describe('users and roles', { tag: '@team' }, () => {
  test('locks the challenge after five wrong codes and keeps the role', async ({
    page,
    tenant,
  }) => {
    const { admin, trader, records } = tenant;
    await signInAs(page, admin, '/users');
    await getButton(page, /Omar Haddad/).click();
    await captureScreen(page, 'team/user');
    await pickRole(page, 'Manager');
    const wrongCode = (await waitForOtpCode(admin.email)) === '000000' ? '111111' : '000000';
    await expect(getText(page, 'Omar Haddad: Trader → Manager')).toBeVisible();

    for (let attemptsLeft = 5; attemptsLeft > 0; attemptsLeft--) {
      await expect(getText(page, new RegExp(`^${attemptsLeft} attempts? left`))).toBeVisible();
      if (attemptsLeft === 3) await captureScreen(page, 'team/otp');
      await page.getByLabel('One-time code').fill(wrongCode);
    }

    await expect(getText(page, 'Codes are locked')).toBeVisible();
    await captureScreen(page, 'team/otp-locked');
    expect((await records.getRecord('members', trader.id)).role).toBe('Trader');
  });

  test("clears colleagues' leads from a demoted Manager's open app", async ({
    page,
    secondPage,
    tenant,
  }) => {
    const { admin, manager, trader } = tenant;
    await insertLead(trader, { company: 'Mundra Alloys' });
    await insertLead(manager, { company: 'Busan Steel' });
    await signInAs(secondPage, manager);
    await openTab(secondPage, 'Leads');
    await expect(getText(secondPage, 'Mundra Alloys')).toBeVisible();
    await signInAs(page, admin, `/users/${manager.id}`);

    await confirmWithOtp(page, admin, () => pickRole(page, 'Trader'));

    await expect(secondPage.getByText('Mundra Alloys')).toHaveCount(0);
    await openTab(secondPage, 'Leads');
    await expect(getText(secondPage, 'Busan Steel')).toBeVisible();
    expect(await secondPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('Mundra');
  });

  test('signs a deactivated user out at once and admits them after reactivation', async ({
    page,
    secondPage,
    tenant,
  }) => {
    const { admin, trader } = tenant;
    await insertLead(trader);
    await signInAs(secondPage, trader);
    await signInAs(page, admin, `/users/${trader.id}`);

    await getButton(page, /Deactivate/).click();
    await confirmWithOtp(page, admin, () => getButton(getTopSheet(page), 'Deactivate').click());

    await expect(getText(secondPage, /account has been deactivated/)).toBeVisible();
    await captureScreen(secondPage, 'team/sign-in-deactivated');
    await captureScreen(page, 'team/user-deactivated');

    await getButton(page.getByRole('dialog', { name: /Omar Haddad/ }), 'Close').click();
    await confirmWithOtp(page, admin, () => getButton(page, 'Reactivate').click());
    await expect(getButton(page, 'Change role')).toBeVisible();
    await submitSignIn(secondPage, trader.email);

    await expect(getText(secondPage, 'Hello, Omar')).toBeVisible();
  });
});

test.describe('audit log', { tag: '@team' }, () => {
  test('shows who changed what, filters it, and opens the record', async ({ page, tenant }) => {
    const { admin, manager, trader, colleague } = tenant;
    const company = 'Jamnagar Brass Works and Non-Ferrous Recycling Industries Ltd';
    const lead = await insertLead(trader, { company });
    await patchRecord(manager, 'leads', lead.id, {
      status: 'Qualified',
      ownerId: colleague.id,
      notes: 'يريد عينات من النحاس الأصفر قبل نهاية الشهر الحالي',
    });
    await callCommandWithOtp(admin, 'changeMemberRole', { memberId: trader.id, role: 'Manager' });
    await signInAs(page, manager, '/audit-log');
    await expect(getText(page, 'Role: Trader → Manager')).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, 'team/audit-log');

    await getButton(page, 'Filters').click();
    await pickOption(page, 'User', 'Daniel Okoro');
    await pickOption(page, 'Record type', 'Lead');
    await fillDateField(page, 'From', getBusinessDate(lead.createdAt, 'Asia/Dubai'));
    await captureScreen(page, 'team/audit-filters');
    await getButton(page, 'Done').click();

    await expect(getText(page, 'Role: Trader → Manager')).toBeHidden();
    await getText(page, 'Status: New → Qualified').click();
    await expect(getText(page, 'Omar Haddad')).toBeVisible();
    await expect(getText(page, 'Wei Lim')).toBeVisible();
    await captureScreen(page, 'team/audit-entry');
    await getButton(page, 'Open record').click();
    await expect(page).toHaveURL(new RegExp(`/leads/${lead.id}`));
  });
});
