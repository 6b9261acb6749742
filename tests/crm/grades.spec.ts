import {
  getButton,
  getTextField,
  getTopSheet,
  openPath,
  pickOption,
  signInAs,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test(
  "offers an Admin's new grade by its alias, and not an archived one",
  { tag: '@crm' },
  async ({ page, tenant }) => {
    await signInAs(page, tenant.admin, '/grades');
    await expect(getButton(page, /^Barley/)).toBeVisible();
    await captureScreen(page, 'crm/grades');

    await getButton(page, 'Add grade').click();
    await getTextField(page, 'Name').fill('Bright 99.9');
    await getTextField(page, 'Aliases').fill('Millberry Premium, BB');
    await pickOption(page, 'LME reference', 'Copper');
    await getButton(page, 'Save grade').click();
    await getButton(page, /^Barley/).click();
    await page.getByRole('switch', { name: 'Archived' }).click();
    await captureScreen(page, 'crm/grade-form');
    await getButton(page, 'Save grade').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await openPath(page, '/leads/new');
    await getButton(page, /^Grades of interest/).click();
    await getTopSheet(page).getByRole('searchbox').fill('millberry');

    await expect(getTopSheet(page).getByRole('checkbox')).toContainText([
      'Bright 99.9',
      'Use “millberry”',
    ]);
    await expect(getTopSheet(page).getByRole('checkbox')).toHaveCount(2);
  },
);
