import { expect, type Locator, type Page } from '@playwright/test';
import { listEmails, waitForOtpCode } from '../../dev/fixtures/inbox';
import { TEST_PASSWORD } from '../../dev/seed/logins';

type Scope = Page | Locator;

/** Matches exact text on the current screen; earlier screens and other tabs stay mounted. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope
    .getByText(text, { exact: true })
    .and(scope.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextField(scope: Scope, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getTopSheet(page: Page) {
  return page.getByRole('dialog').last();
}

export async function fillDateField(scope: Scope, label: string, value: string) {
  await scope.getByLabel(label, { exact: true }).and(scope.locator('input:visible')).fill(value);
}

/** Opens the picker of the field `label` and chooses the first option that contains `optionText`. */
export async function pickOption(page: Page, label: string, optionText: string) {
  await getButton(page, new RegExp(`^${label}(:|$)`))
    .last()
    .click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  const getOptions = (name?: string) =>
    sheet.getByRole('radio', { name }).or(sheet.getByRole('checkbox', { name }));
  await expect(getOptions().or(sheet.getByRole('searchbox')).first()).toBeVisible();
  if (await sheet.getByRole('searchbox').isVisible())
    await sheet.getByRole('searchbox').fill(optionText);
  await getOptions(optionText).first().click();
  if (await getButton(sheet, 'Done').isVisible()) await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getTextField(page, 'Email').fill(email);
  await getTextField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens `path` as a deep link would, without loading the app again. */
export async function openPath(page: Page, path: string) {
  await page.evaluate((nextPath) => {
    history.pushState(null, '', nextPath);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Signs in through the form, waits for the Dashboard, and then opens `path` if it is given. */
export async function signInAs(page: Page, member: { email: string }, path?: string) {
  await page.goto('/sign-in');
  await submitSignIn(page, member.email);
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
  if (path) await openPath(page, path);
}

/** Runs `action`, which opens the code dialog, and enters the code emailed to `member`. */
export async function confirmWithOtp(
  page: Page,
  member: { email: string },
  action: () => Promise<void>,
) {
  const previousEmails = await listEmails(member.email);
  await action();
  await page
    .getByLabel('One-time code')
    .fill(await waitForOtpCode(member.email, previousEmails.length));
}

export async function chooseMenuAction(page: Page, name: string | RegExp) {
  await getButton(page, 'More actions').click();
  await getButton(getTopSheet(page), name).click();
}

/** Fills the last field with each label of `values`. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    await getTextField(page, label).last().fill(text);
}

/** Presses a button of the top sheet and waits until every sheet has closed. */
export async function submitSheet(page: Page, buttonName: string | RegExp) {
  await getButton(getTopSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
