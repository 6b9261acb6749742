import { patchRecord } from '../../dev/fixtures/records';
import { inviteMember, readEmailedInvitation } from '../../dev/fixtures/team';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../dev/seed/logins';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  openTab,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

/** Invites a new address through the form, entering the one code that the Admin is asked for. */
async function sendInvitation(page, admin, role: string) {
  const email = generateEmailAddress('invitee');
  await signInAs(page, admin, '/users');
  await getButton(page, /Invite user/).click();
  await getTextField(page, 'Email').fill(email);
  await page.getByRole('radio', { name: role }).click();
  await captureScreen(page, 'team/invite');
  await confirmWithOtp(page, admin, () => getButton(page, 'Send invitation').click());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return { email, ...(await readEmailedInvitation(email)) };
}

async function enterInvitationCode(page, code: string) {
  await page.goto('/');
  await getButton(page, 'Join with an invitation').click();
  await getTextField(page, 'Invitation code').fill(code.toLowerCase());
  await getButton(page, 'Continue').click();
}

async function joinCompany(page) {
  await getTextField(page, 'Your name').fill('Yusuf Kaya');
  await getTextField(page, 'Password').fill(TEST_PASSWORD);
  await captureScreen(page, 'team/join');
  await getButton(page, 'Join company').click();
  await openTab(page, 'More');
}

test.describe('invitations', { tag: '@team' }, () => {
  test('lets an invited Manager join by the emailed link', async ({ page, secondPage, tenant }) => {
    const { url } = await sendInvitation(page, tenant.admin, 'Manager');

    await secondPage.goto(url);
    await captureScreen(secondPage, 'team/invitation-page');
    await secondPage.getByRole('link', { name: 'Continue in the browser' }).click();
    await joinCompany(secondPage);

    await expect(getText(secondPage, 'Yusuf Kaya · Manager')).toBeVisible();
    await expect(getText(page, 'Yusuf Kaya')).toBeVisible();
  });

  test('verifies a new founder, whose Trader then joins by code', async ({
    page,
    secondPage,
    tenant,
  }) => {
    await patchRecord(tenant.admin, 'members', tenant.admin.id, { isEmailVerified: false });
    const { code } = await sendInvitation(page, tenant.admin, 'Trader');

    await enterInvitationCode(secondPage, code);
    await joinCompany(secondPage);

    await expect(getText(secondPage, 'Yusuf Kaya · Trader')).toBeVisible();
  });

  test('rejects the code of a revoked invitation', async ({ page, secondPage, tenant }) => {
    const { email, code } = await inviteMember(tenant.admin);
    await signInAs(page, tenant.admin, '/users');
    await expect(getText(page, email)).toBeVisible();
    await captureScreen(page, 'team/users');

    await getText(page, email).click();
    await getButton(page, /Revoke invitation/).click();
    await getButton(page.getByRole('dialog', { name: /^Revoke/ }), 'Revoke invitation').click();
    await expect(getText(page, email)).toBeHidden();
    await enterInvitationCode(secondPage, code);

    await expect(getText(secondPage, /This invitation isn’t valid/)).toBeVisible();
    await captureScreen(secondPage, 'team/join-invalid');
  });
});
