import { createScoredMarch, getNoon } from '../../backend/tests/reports/scenarios';
import { parseXlsxRows } from '../../backend/tests/reports/spreadsheets';
import { createContract } from '../../dev/fixtures/deals';
import {
  getButton,
  getText,
  getTextField,
  getTopSheet,
  openPath,
  signInAs,
  submitSheet,
} from '../support/app';
import { capturePdf, saveAsPdf } from '../support/pdf';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';
import { downloadFile, openExportSheet } from './downloads';

test.describe('performance', { tag: '@reports' }, () => {
  test.beforeEach(async ({ tenant }) => {
    await createScoredMarch(tenant);
    await createContract(tenant.trader, { now: getNoon('2025-02-10') });
  });

  test('ranks the team alike on screen and in the PDF and XLSX', async ({ page, tenant }) => {
    await signInAs(page, tenant.manager, '/performance?month=2025-03');
    await expect(getButton(page, /^Rank 1 Omar Haddad .*72\.5/)).toContainText(
      '▲ 7.5 on last month',
    );
    await expect(getButton(page, /^Rank 2 Wei Lim .*65\.0/)).toBeVisible();
    await captureScreen(page, 'reports/performance');

    await openExportSheet(page, 'Excel');
    const { Ranking } = await parseXlsxRows(await downloadFile(page));
    await openExportSheet(page, 'PDF');
    const pdf = await saveAsPdf(page);

    expect(Ranking).toMatchObject([
      { Trader: 'Omar Haddad', Score: 72.5, Change: 7.5 },
      { Trader: 'Wei Lim', Score: 65, Change: null },
    ]);
    expect(pdf.text).toContain('Omar Haddad 100.0 50.0 100.0 25.0 72.5 +7.5');
    await capturePdf(pdf, 'reports/performance-pdf');
  });

  test('shows a Trader their own rank and the records behind each component', async ({
    page,
    tenant,
  }) => {
    await signInAs(page, tenant.trader, '/performance?month=2025-03');

    await expect(getText(page, 'Rank 1 of 2')).toBeVisible();
    await expect(getText(page, 'Wei Lim')).toBeHidden();
    await captureScreen(page, 'reports/score');
    for (const [component, expectedText] of [
      ['Won value', 'USD 100,000.00'],
      ['Conversion', 'Penang Aluminium'],
      ['Tasks on time', 'Chase the advance'],
      ['Collections', 'USD 25,000.00'],
    ]) {
      await getButton(page, new RegExp(`^${component}`)).click();
      await expect(getTopSheet(page)).toContainText(expectedText);
      await captureScreen(page, `reports/score-${component.toLowerCase().replaceAll(' ', '-')}`);
      await submitSheet(page, 'Close');
    }
  });

  test('saves scoring weights only when they sum to 100', async ({ page, tenant }) => {
    await signInAs(page, tenant.admin, '/scoring-weights');
    await getTextField(page, 'Collections').fill('60');
    await getButton(page, 'Save weights').click();
    await expect(
      getText(page, 'The weights add up to 140. They must add up to 100.'),
    ).toBeVisible();
    await captureScreen(page, 'reports/weights-invalid');

    await getTextField(page, 'Won value').fill('0');
    await getButton(page, 'Save weights').click();

    await expect(getText(page, 'Weights saved')).toBeVisible();
    await openPath(page, '/performance?month=2025-03');
    await expect(getButton(page, /^Rank 1 Wei Lim .*85\.0/)).toBeVisible();
  });
});
