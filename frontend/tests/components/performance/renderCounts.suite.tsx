import { DAY_MS } from '@tonnebook/shared/dates';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildLead } from '../../support/builders';
import { buildContract, buildReceivable, buildShipment } from '../../support/dealBuilders';
import { buildQuotation } from '../../support/quotationBuilders';
import { advanceTime, renderApp } from '../../support/renderApp';
import { buildCustomer, buildTask } from '../crm/support';

/** Longer than the list prefetch, the draft save and every debounce. */
const SETTLE_MS = 4_000;
const BUYER_NAMES = ['Buyer 1', 'Buyer 2', 'Buyer 3'];
const BUYER_PATTERN = /Buyer \d/;

/** React gives an element a new `props` object exactly when the component that returns it renders. */
async function listRerenderedTexts(action: () => void) {
  await advanceTime(SETTLE_MS);
  await advanceTime();
  const previousProps = new Set(screen.getAllByText(/./).map(({ props }) => props));
  action();
  await advanceTime(SETTLE_MS);
  return screen
    .getAllByText(/./)
    .filter(({ props }) => !previousProps.has(props))
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
    .filter((text) => /\w/.test(text));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('a change to one record', () => {
  it.each([
    ['/leads', 'leads', buildLead, 'company'],
    ['/customers', 'customers', buildCustomer, 'company'],
    ['/tasks', 'tasks', buildTask, 'title'],
    ['/deals?segment=quotations', 'quotations', buildQuotation, 'buyerName'],
    ['/deals?segment=contracts', 'contracts', buildContract, 'customerName'],
    ['/deals?segment=shipments', 'shipments', buildShipment, 'customerName'],
    ['/deals?segment=receivables', 'receivables', buildReceivable, 'customerName'],
  ])('re-renders only its own row of %s', async (url, collection, buildRecord, nameField) => {
    const updatedAt = Date.now() - DAY_MS;
    const records = BUYER_NAMES.map((name, index) =>
      buildRecord({ id: `record-${index + 1}`, [nameField]: name, updatedAt }),
    );
    const { database } = await renderApp(url, {
      records: { [collection]: records },
      commands: { getReceivablesAgeing: () => [] },
    });
    const change = { id: 'record-2', [nameField]: 'Buyer 9', version: 2, updatedAt: Date.now() };

    const texts = await listRerenderedTexts(() =>
      act(() => database.putRecord(collection, change)),
    );

    expect(texts.flatMap((text) => BUYER_PATTERN.exec(text) ?? [])).toEqual(['Buyer 9']);
  });
});

describe('a keystroke', () => {
  it.each([
    ['/leads/new', 'Contact'],
    ['/customers/new', 'Contact'],
    ['/offers/new', 'Title'],
    ['/contracts/contract-1/new-shipment', 'Vessel'],
  ])('on %s re-renders only the field %s', async (url, label) => {
    await renderApp(url, { records: { contracts: [buildContract()] } });
    typeText(label, 'K');

    const texts = await listRerenderedTexts(() => typeText(label, 'Ka'));

    expect(texts).toEqual([label]);
  });

  it.each(['/quotations/quotation-1/edit', '/contracts/contract-1/edit'])(
    'in the quantity on %s re-renders only that field and its totals',
    async (url) => {
      const contract = buildContract({ status: 'Open', isFrozen: false });
      const lead = buildLead({ id: 'lead-1' });
      const quotation = buildQuotation({ id: 'quotation-1', lines: contract.lines });
      await renderApp(url, {
        records: { contracts: [contract], leads: [lead], quotations: [quotation] },
      });
      typeText('Quantity', '2');

      const texts = await listRerenderedTexts(() => typeText('Quantity', '25'));

      expect(texts.filter((text) => !/\d/.test(text))).toEqual(['Quantity', 't']);
      expect(texts).toContain('USD 12,500.00');
    },
  );
});
