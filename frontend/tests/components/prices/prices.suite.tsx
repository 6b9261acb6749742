import { addDays, getBusinessDate } from '@tonnebook/shared/dates';
import { buildExchangeRateFields } from '@tonnebook/shared/exchangeRates';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildRecord } from '../../support/builders';
import { pressButton, renderApp } from '../../support/renderApp';

const TODAY = getBusinessDate(Date.now(), 'Asia/Dubai');
/** Testing Library treats each of two stacked modal sheets as hidden by the other. */
const IN_STACKED_SHEET = { includeHiddenElements: true };
const EURO_RATE = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0776', date: '2026-03-05' };
const RATE_RECORDS = { exchangeRates: [buildRecord(buildExchangeRateFields(EURO_RATE))] };

function buildCopperRecords(ageInDays: number) {
  const priceDate = addDays(TODAY, -ageInDays);
  const points = [
    { date: addDays(priceDate, -20), price: '9000.00' },
    { date: addDays(priceDate, -1), price: '9326.00' },
    { date: priceDate, price: '9412.50' },
  ];
  const quote = {
    metal: 'copper',
    priceUsdPerTonne: '9412.50',
    priceDate,
    asOf: Date.parse(priceDate),
    recentPoints: points,
  };
  return {
    priceQuotes: [buildRecord(quote)],
    priceEntries: [buildRecord({ metal: 'copper', month: priceDate.slice(0, 7), points })],
  };
}

describe('Prices tab', () => {
  it('shows the change against the previous price for three days', async () => {
    await renderApp('/prices', { records: buildCopperRecords(3) });

    expect(await screen.findByLabelText('Up 86.50 (0.93%)')).toBeOnTheScreen();
  });

  it('shows the age of an older price', async () => {
    await renderApp('/prices', { records: buildCopperRecords(4) });

    expect(await screen.findByText('4 days old')).toBeOnTheScreen();
  });

  it('tells a Trader in a new company who enters prices', async () => {
    await renderApp('/prices', { member: { role: 'Trader' } });

    expect(await screen.findByText(/Your Admin enters the LME prices/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Enter/ })).toBeNull();
  });
});

describe('price chart', () => {
  it('draws the chart once its width is known', async () => {
    await renderApp('/prices/copper', { records: buildCopperRecords(0) });

    fireEvent(await screen.findByTestId('price-chart'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });

    expect(screen.getByLabelText(/^Copper price chart from/)).toBeOnTheScreen();
  });

  it('measures the change over the chosen range', async () => {
    await renderApp('/prices/copper', { records: buildCopperRecords(0) });
    await screen.findByLabelText('Up 412.50 (4.58%)');

    fireEvent.press(screen.getByRole('radio', { name: '1W' }));

    expect(screen.getByLabelText('Up 86.50 (0.93%)')).toBeOnTheScreen();
  });

  it('shows "Not found" for an unknown metal', async () => {
    await renderApp('/prices/gold');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  it('removes a price after confirmation', async () => {
    const deletePrice = jest.fn(() => null);
    await renderApp('/prices/copper', {
      records: buildCopperRecords(0),
      commands: { deletePrice },
    });

    await pressButton(/9,412\.50/);
    await pressButton('Remove this price');
    fireEvent.press(await screen.findByText('Remove price', IN_STACKED_SHEET));

    await screen.findByText('Price removed');
    expect(deletePrice).toHaveBeenCalledWith({ metal: 'copper', date: TODAY }, expect.anything());
  });
});

describe('price entry', () => {
  it.each([
    ['4.27', /looks like a price per pound/],
    ['10,400', /moves more than 10%, from 9,412.50 to 10,400.00/],
  ])('asks before it sends a copper price of %s', async (text, message) => {
    const savePrices = jest.fn();
    await renderApp('/prices/enter', { records: buildCopperRecords(1), commands: { savePrices } });

    fireEvent.changeText(await screen.findByLabelText('Copper'), text);
    await pressButton('Save prices');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(savePrices).not.toHaveBeenCalled();
  });

  it('is closed to a Manager', async () => {
    await renderApp('/prices/enter', { member: { role: 'Manager' } });

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });
});

describe('exchange rates', () => {
  it('shows a Trader the table without its actions', async () => {
    await renderApp('/exchange-rates', { member: { role: 'Trader' }, records: RATE_RECORDS });

    expect(await screen.findByText('1 EUR = 1.0776 USD')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add rate|1 EUR/ })).toBeNull();
  });

  it('removes a rate after confirmation', async () => {
    const deleteExchangeRate = jest.fn(() => null);
    await renderApp('/exchange-rates', { records: RATE_RECORDS, commands: { deleteExchangeRate } });

    await pressButton(/1 EUR/);
    await pressButton('Remove this rate');
    fireEvent.press(await screen.findByText('Remove rate', IN_STACKED_SHEET));

    await screen.findByText('Rate removed');
    expect(deleteExchangeRate.mock.lastCall[0]).toEqual({
      exchangeRateId: RATE_RECORDS.exchangeRates[0].id,
    });
  });

  it('asks before it saves a rate that looks inverted', async () => {
    await renderApp('/exchange-rates', { records: RATE_RECORDS });

    await pressButton(/1 EUR/);
    fireEvent.changeText(await screen.findByLabelText('Rate'), '0.928');
    await screen.findByText(/1 EUR = 0.928 USD/);
    await pressButton('Save rate');

    expect(await screen.findByText(/is the right way round/, IN_STACKED_SHEET)).toBeOnTheScreen();
  });
});
