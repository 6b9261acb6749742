import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { APP_DIRECTORY, renderApp } from '../../support/renderApp';
import { buildCompanyData, buildRouteUrl } from './routeData';

/** Each route, with text that its screen shows once it has loaded. */
const SIGNED_OUT_ROUTES = {
  '/forgot-password': 'Send reset link',
  '/join': 'Invitation code',
  '/sign-in': 'Forgot password?',
  '/sign-up': 'Company name',
};
const SIGNED_IN_ROUTES = {
  '/': 'Deals won',
  '/+not-found': 'Go back',
  '/account': 'Appearance',
  '/account/password': 'Current password',
  '/audit-log': /INV-0007/,
  '/audit-log/[id]': /4,000\.00/,
  '/branding': 'Save branding',
  '/commission': 'Omar Haddad',
  '/commission-policies': 'Omar Haddad',
  '/commission-policies/[id]': /1\.5%/,
  '/commission/lines': /SC-0001/,
  '/company-data': /^Delete/,
  '/contracts/[id]': 'Add shipment · 20.000 t left',
  '/contracts/[id]/edit': 'Save contract',
  '/contracts/[id]/new-shipment': '20.000 t left of 40.000 t at USD 500.00',
  '/contracts/[id]/pdf': 'Save to phone',
  '/contracts/new': 'Contract date',
  '/credit-notes/[id]': 'Save to phone',
  '/customers': 'Mundra Alloys',
  '/customers/[id]': 'Submitted for review',
  '/customers/[id]/edit': 'Save customer',
  '/customers/[id]/ledger': 'USD 5,750.00',
  '/customers/[id]/statement': 'Save to phone',
  '/customers/new': 'Save customer',
  '/deals': 'USD 20,000.00',
  '/email-log': 'Zorba for March',
  '/email-log/[id]': 'We have 75 t ready.',
  '/exchange-rates': /1\.0776/,
  '/grades': 'Barley',
  '/import/leads': /^Choose/,
  '/import/prices': /^Choose/,
  '/import/rates': /^Choose/,
  '/kyc/[id]': 'Harbour Bank',
  '/kyc/[id]/[documentId]': 'licence.pdf',
  '/leads': 'Öz Metal',
  '/leads/[id]': 'Create quotation',
  '/leads/[id]/edit': 'Save lead',
  '/leads/new': 'Save lead',
  '/more': 'Sign out',
  '/notifications': 'Lead assigned to you',
  '/offers': 'Zorba 95/2',
  '/offers/[id]': /Jebel Ali/,
  '/offers/[id]/edit': 'Save offer',
  '/offers/new': 'Save offer',
  '/performance': 'Omar Haddad',
  '/performance/[traderId]': /100,000\.00/,
  '/prices': /9,000\.00/,
  '/prices/[id]': /9,000\.00/,
  '/prices/enter': 'Save prices',
  '/quotations/[id]': /144,000\.00/,
  '/quotations/[id]/edit': 'Preview PDF',
  '/quotations/[id]/pdf': 'Save to phone',
  '/quotations/new': 'Preview PDF',
  '/receivables/[id]': /Bank charge USD 35\.00/,
  '/receivables/[id]/pdf': 'Save to phone',
  '/scoring-weights': 'Save weights',
  '/search': /Search|Find/,
  '/shipments/[id]': 'Zorba · Seal 0048211',
  '/shipments/[id]/edit': 'Net 20,000 kg',
  '/shipments/[id]/packing-list': 'Save to phone',
  '/tasks': 'Call about April volumes',
  '/tasks/[id]': 'Mark as done',
  '/unsent-changes': 'Unsent changes',
  '/users': 'Omar Haddad',
  '/users/[id]': /^Deactivate/,
};
const ROUTES = { ...SIGNED_OUT_ROUTES, ...SIGNED_IN_ROUTES };

/** A phone reports an error for a string outside `Text`, which a browser displays. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

it('has a case for every route file', () => {
  const routes = readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!_layout)\.tsx$/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`);

  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());
});

it.each(Object.entries(ROUTES))('renders %s', async (route, expectedText) => {
  await renderApp(
    buildRouteUrl(route),
    route in SIGNED_OUT_ROUTES ? { member: null } : buildCompanyData(),
  );

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(findStringsOutsideText(screen.root)).toEqual([]);
});
