import { auth } from '../../backend/src/services/firebase';
import { generateEmailAddress } from '../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../dev/seed/logins';
import {
  getButton,
  getText,
  getTextField,
  openTab,
  pickOption,
  submitSignIn,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

async function fillSignUpForm(page, password = TEST_PASSWORD) {
  await page.goto('/');
  await getButton(page, 'New here? Create a company').click();
  await getTextField(page, 'Your name').fill('Leila Mansour');
  await getTextField(page, 'Company name').fill('Sohar Metals');
  await pickOption(page, 'Base currency', 'AED');
  await getTextField(page, 'Email').fill(generateEmailAddress('founder'));
  await getTextField(page, 'Password').fill(password);
}

test.describe('sign-up', { tag: '@deal-flow' }, () => {
  test('makes the founder the Admin of an empty company', async ({ page }) => {
    await fillSignUpForm(page);
    await captureScreen(page, 'session/sign-up');

    await getButton(page, 'Create company').click();

    await openTab(page, 'More');
    await expect(getText(page, 'Leila Mansour · Admin')).toBeVisible();
    await captureScreen(page, 'session/more');
  });

  test('opens a Dashboard with zero cards and the first-lead prompt', async ({ page }) => {
    await fillSignUpForm(page);

    await getButton(page, 'Create company').click();

    for (const cardName of [
      'Leads: 0',
      'Deals won: 0',
      'Conversion rate: –',
      'Deal value: AED 0',
    ]) {
      await expect(getButton(page, cardName)).toBeVisible();
    }
    await expect(getText(page, 'No leads yet – add your first lead')).toBeVisible();
    await expect(getText(page, '0 of 4 done')).toBeVisible();
    await captureScreen(page, 'dashboard/empty');
  });

  test('requires a password of 10 characters', async ({ page }) => {
    await fillSignUpForm(page, '123456789');

    await getButton(page, 'Create company').click();

    await expect(getText(page, 'Use at least 10 characters.')).toBeVisible();
  });

  test('resumes after a restart between account and company creation', async ({ page }) => {
    await fillSignUpForm(page);
    await page.route('**/executeCommand', (route) => route.abort());
    await getButton(page, 'Create company').click();
    await expect(page.getByRole('alert')).toContainText('We can’t reach Tonnebook');
    await page.unrouteAll();

    await page.goto('/');
    await getButton(page, 'Continue').click();
    await getTextField(page, 'Password').fill(TEST_PASSWORD);
    await captureScreen(page, 'session/sign-up-resumed');
    await getButton(page, 'Create company').click();

    await expect(getText(page, 'Hello, Leila')).toBeVisible();
  });

  test('resumes when an account without a company signs in on another device', async ({ page }) => {
    const email = generateEmailAddress('founder');
    await auth.createUser({ email, password: TEST_PASSWORD });
    await page.goto('/');

    await submitSignIn(page, email);

    await expect(getText(page, /finish setting up your company/)).toBeVisible();
    await expect(getTextField(page, 'Email')).toHaveValue(email);
  });
});
