import { readEmailedUrl } from '../../dev/fixtures/team';
import { TEST_PASSWORD } from '../../dev/seed/logins';
import {
  confirmWithOtp,
  getButton,
  getText,
  getTextField,
  signInAs,
  submitSignIn,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'zorba-to-mundra';

test.describe('account', { tag: '@team' }, () => {
  test('changes the password, keeping this device signed in and not the other', async ({
    page,
    secondPage,
    tenant: { trader },
  }) => {
    await signInAs(secondPage, trader);
    await signInAs(page, trader, '/account');
    await captureScreen(page, 'team/account');
    await getButton(page, /Change password/).click();
    await getTextField(page, 'Current password').fill(TEST_PASSWORD);
    await getTextField(page, 'New password').fill(NEW_PASSWORD);
    await captureScreen(page, 'team/password');

    await confirmWithOtp(page, trader, () => getButton(page, 'Change password').click());

    await expect(getText(page, 'Password changed')).toBeVisible();
    await expect(getText(secondPage, /Your session has ended/)).toBeVisible();
    await submitSignIn(secondPage, trader.email, NEW_PASSWORD);
    await expect(getText(secondPage, 'Hello, Omar')).toBeVisible();

    await getButton(page, /Name/).click();
    await getTextField(page, 'Your name').fill('Umar Haddad');
    await getButton(page, 'Save').click();
    await expect(getText(secondPage, 'Hello, Umar')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Umar Haddad' })).toBeVisible();
  });

  test('resets a forgotten password by the emailed link', async ({ page, tenant: { trader } }) => {
    await page.goto('/');
    await getTextField(page, 'Email').fill(trader.email);
    await getButton(page, 'Forgot password?').click();
    await captureScreen(page, 'team/forgot-password');
    await getButton(page, 'Send reset link').click();
    await expect(getText(page, 'Check your email')).toBeVisible();
    await captureScreen(page, 'team/forgot-password-sent');

    await page.goto(await readEmailedUrl(trader.email));
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await page.getByLabel('Type it again').fill(NEW_PASSWORD);
    await captureScreen(page, 'team/reset-page');
    await getButton(page, 'Save password').click();
    await page.getByRole('link', { name: 'Continue in the browser' }).click();
    await submitSignIn(page, trader.email, NEW_PASSWORD);

    await expect(getText(page, 'Hello, Omar')).toBeVisible();
  });

  test("deletes the user's own account", async ({ page, tenant: { trader } }) => {
    await signInAs(page, trader, '/account');
    await getButton(page, /Delete my account/).click();
    await captureScreen(page, 'team/delete-account');

    await confirmWithOtp(page, trader, () => getButton(page, 'Delete my account').click());

    await expect(getText(page, 'Your account has been deleted')).toBeVisible();
    await submitSignIn(page, trader.email);
    await expect(getText(page, 'That email and password don’t match.')).toBeVisible();
  });
});
