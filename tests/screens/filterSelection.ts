import type { Page } from '@playwright/test';
import { getButton, getText, getTopSheet, pickOption, submitSheet } from '../support/app';
import { expect } from '../support/test';

/** A labelled radio group, such as a lead's pipeline, edits its record. */
const PILL_SELECTOR = '[role=radiogroup]:not([aria-label]) > [role=radio]';
/** The tabs of these routes open other routes. */
const TAB_ROUTE = /^\/(leads|deals(\?.*)?|prices|more)?$/;

const UNMATCHED_SEARCH_TEXT = 'xqzv';

function createSheetFilter(label: string, optionText: string) {
  return {
    buttonName: /^Filters/,
    async applyFilter(page: Page) {
      await pickOption(page, label, optionText);
      await submitSheet(page, 'Close');
    },
  };
}

async function pickFirstOption(page: Page) {
  await getTopSheet(page).getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The figures whose sheet lists records with a query of its own. */
const DRILL_DOWN_BUTTONS = {
  '/': [/^Leads: /, /^Deals won: /, /^Conversion rate: /],
  '/performance/[traderId]': [/Won value/, /Conversion/, /Tasks on time/, /Collections/],
};

/** Filters behind a button. The owner filters are absent: they give a Trader's query shapes. */
const HIDDEN_FILTERS = {
  '/audit-log': [
    createSheetFilter('User', 'Tonnebook'),
    createSheetFilter('Record type', 'Lead'),
    createSheetFilter('User', 'Anyone'),
  ],
  '/deals?segment=receivables': [{ buttonName: 'Search and filter invoices' }],
  '/leads': [createSheetFilter('Grade', 'Zorba')],
  '/tasks': [{ buttonName: 'Show tasks of', applyFilter: pickFirstOption }],
};

async function* selectVisibleFilters(page: Page, pattern: string) {
  const selector = TAB_ROUTE.test(pattern) ? PILL_SELECTOR : `${PILL_SELECTOR}, [role=tab]`;
  const filters = page.locator(`:is(${selector}):not([aria-hidden="true"] *)`);
  for (let index = 0; index < (await filters.count()); index++) {
    const filter = filters.nth(index);
    await filter.dispatchEvent('click');
    yield await filter.and(page.locator('[aria-checked=true], [aria-selected=true]')).textContent();
  }
}

async function* openDrillDowns(page: Page, pattern: string) {
  for (const buttonName of DRILL_DOWN_BUTTONS[pattern] ?? []) {
    await getButton(page, buttonName).click();
    await expect(getTopSheet(page)).toBeVisible();
    yield String(buttonName);
    await submitSheet(page, 'Close');
  }
}

async function* searchWithEachFilter(page: Page, pattern: string) {
  const searchBox = page.getByRole('searchbox');
  if (!(await searchBox.isVisible())) return;
  await searchBox.fill(UNMATCHED_SEARCH_TEXT);
  await expect(getText(page, new RegExp(UNMATCHED_SEARCH_TEXT))).toBeVisible();
  yield 'search';
  yield* selectVisibleFilters(page, pattern);
}

/** Selects each filter, tab, search and drill-down of the route `pattern`, and yields its label. */
export async function* selectEachFilter(page: Page, pattern: string) {
  yield* openDrillDowns(page, pattern);
  yield* selectVisibleFilters(page, pattern);
  yield* searchWithEachFilter(page, pattern);
  for (const { buttonName, applyFilter } of HIDDEN_FILTERS[pattern] ?? []) {
    if (!(await getButton(page, buttonName).isVisible())) continue;
    await getButton(page, buttonName).click();
    await applyFilter?.(page);
    yield String(buttonName);
    yield* selectVisibleFilters(page, pattern);
  }
}
