import { AppError } from '@tonnebook/shared/errors';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as LabelledTextInputModule from '../../../components/ui/LabelledTextInput';
import { i18n } from '../../../services/i18n';
import { buildLead } from '../../support/builders';
import { buildCopperPrice, buildQuotation, getCompanyDate } from '../../support/quotationBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const UNCHANGED_PRICES = { repriceQuotation: () => ({ version: 1, previousTotal: '144000.00' }) };

function renderQuotation(subpath: string, overrides = {}, options = {}) {
  const quotation = buildQuotation({ id: 'quotation-1', ...overrides });
  return renderApp(`/quotations/quotation-1${subpath}`, {
    records: { quotations: [quotation], priceQuotes: [buildCopperPrice()] },
    ...options,
  });
}

/** The editor opens on the last line; the three lines total 1,000, 2,000 and 3,000. */
function renderThreeLineDraft() {
  const lines = ['Zorba', 'Zurik', 'Tense'].map((grade, index) => ({
    grade,
    tonnes: `${index + 1}`,
    unitPrice: '1000.00',
    total: `${index + 1}000.00`,
    lme: null,
  }));
  return renderQuotation('/edit', { lines });
}

function listCommandNames({ commands }) {
  return commands.executeCommand.mock.calls.map(([name]) => name);
}

describe('quotation list', () => {
  it('shows a quotation past its validity as expired before the job has run', async () => {
    const quotation = buildQuotation({ status: 'Sent', validUntil: getCompanyDate(-1) });

    await renderApp('/deals?segment=quotations', { records: { quotations: [quotation] } });

    expect(await screen.findByText(/Expired after/)).toBeOnTheScreen();
  });
});

describe('quotation detail', () => {
  it.each([
    [{ status: 'Draft' }, 'Preview and send'],
    [{ status: 'Sent' }, 'Mark as accepted'],
    [{ status: 'Accepted' }, 'Create contract'],
    [{ status: 'Accepted', contractId: 'contract-1' }, 'Open contract'],
    [{ status: 'Expired' }, 'Duplicate and quote again'],
  ])('offers the next step for %j', async (overrides, expectedLabel) => {
    await renderQuotation('', overrides);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('quotation form', () => {
  it('starts from the line of an offer', async () => {
    await renderApp('/quotations/new?grade=Honey&tonnes=24&unitPrice=5800&currency=EUR');

    expect(await screen.findByText('EUR 139,200.00')).toBeOnTheScreen();
  });

  it('shows payment terms that are not among the common ones', async () => {
    await renderQuotation('/edit', { advancePercent: '15', paymentDays: 45 });

    expect(await screen.findByLabelText('Days to pay')).toHaveDisplayValue('45');
  });

  it('re-renders only the typed field and the totals', async () => {
    const renderInput = jest.spyOn(LabelledTextInputModule, 'default');
    await renderQuotation('/edit');
    const quantityInput = await screen.findByLabelText('Quantity');
    renderInput.mockClear();

    fireEvent.changeText(quantityInput, '25');

    expect(await screen.findByText('USD 180,000.00')).toBeOnTheScreen();
    expect(new Set(renderInput.mock.calls.map(([{ label }]) => label))).toEqual(
      new Set(['Quantity']),
    );
  });

  it('keeps the values of the other lines when the first is removed', async () => {
    await renderThreeLineDraft();

    await pressButton(/Zorba/);
    await pressButton('Remove line');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
    expect(screen.getByRole('button', { name: /Tense/ })).toHaveTextContent(/3,000.00/);
    expect(screen.getByText('USD 5,000.00')).toBeOnTheScreen();
  });

  it('restores unsaved lines on return, until the draft is discarded', async () => {
    await renderThreeLineDraft();
    await pressButton('Remove line');
    await pressButton('Back');

    act(() => router.push('/quotations/quotation-1/edit'));
    expect(await screen.findByText('USD 3,000.00')).toBeOnTheScreen();

    await pressButton(i18n.t('offline.discardDraft'));
    expect(await screen.findByText('USD 6,000.00')).toBeOnTheScreen();
  });

  it('offers to duplicate a Sent quotation instead of editing it', async () => {
    await renderQuotation('/edit', { status: 'Sent' });

    await pressButton('Duplicate');

    expect(await screen.findByLabelText('Share of LME')).toHaveDisplayValue('80');
    expect(screen).toHavePathname('/quotations/new');
  });

  it('queues a quotation offline and creates it on reconnection', async () => {
    const lead = buildLead({ grades: ['Zorba'] });
    const createQuotation = jest.fn();
    const { network } = await renderApp(`/quotations/new?leadId=${lead.id}`, {
      records: { leads: [lead] },
      commands: { createQuotation },
    });
    act(() => network.setConnected(false));
    fireEvent.changeText(await screen.findByLabelText('Quantity'), '75');
    fireEvent.changeText(screen.getByLabelText('Price per tonne'), '2,150');

    await pressButton('Save as draft');
    expect(createQuotation).not.toHaveBeenCalled();

    act(() => network.setConnected(true));
    await advanceTime(1_000);
    expect(createQuotation.mock.calls).toMatchObject([
      [{ buyerId: lead.id, lines: [{ grade: 'Zorba', unitPrice: '2150' }] }, {}],
    ]);
  });
});

describe('calculator', () => {
  it('opens the quotation form with its line', async () => {
    await renderApp('/prices', { records: { priceQuotes: [buildCopperPrice()] } });
    await pressButton(/calculator/i);
    fireEvent.changeText(await screen.findByLabelText('Share of LME'), '80');

    await pressButton('Create quotation');

    expect(await screen.findByText('USD 144,000.00')).toBeOnTheScreen();
  });
});

describe('quotation PDF', () => {
  it('waits for the repriced version before it offers the PDF', async () => {
    const commands = { repriceQuotation: () => ({ version: 2, previousTotal: '144000.00' }) };
    const { database } = await renderQuotation('/pdf', {}, { commands });
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();

    act(() =>
      database.putRecord('quotations', { id: 'quotation-1', version: 2, total: '152000.00' }),
    );

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  it('is blocked when the LME price no longer exists', async () => {
    const repriceQuotation = () =>
      Promise.reject(new AppError('lme-price-missing', 'No price', { metal: 'copper' }));

    await renderQuotation('/pdf', {}, { commands: { repriceQuotation } });

    expect(await screen.findByText(/no LME price for copper/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('keeps the stored prices when it opens offline, also after reconnection', async () => {
    const services = await renderQuotation('', {}, { commands: UNCHANGED_PRICES });
    act(() => services.network.setConnected(false));

    await pressButton('Preview and send');
    expect(await screen.findByText(/Not repriced/)).toBeOnTheScreen();

    act(() => services.network.setConnected(true));
    await advanceTime(1_000);
    expect(listCommandNames(services)).not.toContain('repriceQuotation');
  });

  it.each([
    ['Mark as sent', true],
    ['Not now', false],
  ])('after the share menu, "%s" marks the Draft as sent: %s', async (answer, expected) => {
    const services = await renderQuotation(
      '/pdf',
      {},
      { commands: { ...UNCHANGED_PRICES, markQuotationSent: () => null } },
    );
    await pressButton('Share');
    await screen.findByText(/fixes its prices and terms/);

    await pressButton(answer);

    expect(listCommandNames(services).includes('markQuotationSent')).toBe(expected);
  });
});
