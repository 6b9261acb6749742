import { getButton, getText, openTab, signInAs, submitSignIn } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.describe('sign-in', { tag: '@deal-flow' }, () => {
  test('rejects a wrong password', async ({ page, tenant }) => {
    await page.goto('/');

    await submitSignIn(page, tenant.trader.email, 'not-the-password');

    await expect(getText(page, 'That email and password don’t match.')).toBeVisible();
    await captureScreen(page, 'session/sign-in-error');
  });

  test('asks to retry when the service is unreachable', async ({ page, tenant }) => {
    await page.goto('/');
    await page.route('**/accounts:signInWithPassword*', (route) => route.abort());

    await submitSignIn(page, tenant.trader.email);

    await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');
  });

  test('keeps the session through a restart', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader);

    await page.reload();

    await expect(getText(page, 'Hello, Omar')).toBeVisible();
  });

  test('stays signed out after sign-out and a restart', async ({ page, tenant }) => {
    await signInAs(page, tenant.trader);
    await openTab(page, 'More');
    await getButton(page, 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();

    await page.goto('/leads');

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});
