import { buildCustomerLedgers } from '@tonnebook/shared/deals/ledger';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { buildRecord, CURRENT_USER_ID } from '../../support/builders';
import {
  buildContract,
  buildCreditNote,
  buildPayment,
  buildReceivable,
  buildShipment,
  BUYER_CONTACT,
} from '../../support/dealBuilders';
import { getCompanyDate } from '../../support/quotationBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const TRADER = { role: 'Trader' };
const AGEING = {
  currency: 'USD',
  invoiceCount: 1,
  total: '6000.00',
  buckets: [{ bucket: 'notDue', amount: '6000.00' }],
};
const BANK_DETAILS = {
  bankName: 'Creek Bank',
  accountName: 'Gulf Metals FZE',
  accountNumber: 'AE070331234567890123456',
  swiftCode: 'CREKAEAD',
};

function renderDeal(
  url: string,
  { records: overrides = {}, ...options }: Parameters<typeof renderApp>[1] = {},
) {
  const records = {
    customers: [
      buildRecord({
        ...BUYER_CONTACT,
        id: 'customer-1',
        company: 'Mundra Alloys',
        ownerId: CURRENT_USER_ID,
        kycStatus: 'Sent',
      }),
    ],
    contracts: [buildContract()],
    shipments: [buildShipment()],
    receivables: [buildReceivable()],
    payments: [buildPayment()],
    creditNotes: [buildCreditNote()],
    ...overrides,
  };
  const commands = {
    getReceivablesAgeing: () => [AGEING],
    getCustomerLedgers: () => buildCustomerLedgers(records, getCompanyDate(0)),
    createPayment: () => null,
    createShipment: () => null,
    updateContract: () => null,
  };
  return renderApp(url, { ...options, records, commands });
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

function findCommandInput(services, commandName: string) {
  return services.commands.executeCommand.mock.calls.find(([name]) => name === commandName)?.[1];
}

describe('the screens of a deal', () => {
  it.each([
    ['/deals?segment=contracts', 'USD 20,000.00'],
    ['/deals?segment=shipments', /20\.000 t Zorba/],
    ['/deals?segment=receivables', 'Outstanding in USD'],
    ['/contracts/new?customerId=customer-1', /KYC isn’t approved/],
  ])('renders %s', async (url, expectedText) => {
    await renderDeal(url);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['/contracts/contract-1/pdf', 'For the buyer'],
    ['/shipments/shipment-1/packing-list', '0048211'],
    ['/receivables/receivable-1/pdf', 'CREKAEAD'],
    ['/credit-notes/credit-note-1', 'Short weight'],
    ['/customers/customer-1/statement', 'USD 5,750.00'],
  ])('saves %s to the phone', async (url, expectedText) => {
    const services = await renderDeal(url, { tenant: { bankDetails: BANK_DETAILS } });

    await pressButton('Save to phone');

    expect(services.files.saveFile.mock.calls[0][0].html).toContain(expectedText);
  });
});

describe('the contract form', () => {
  it('keeps the stored rate when the currency and date are unchanged', async () => {
    const contracts = [buildContract({ isFrozen: false, currency: 'EUR', fxToBase: '1.2' })];
    const services = await renderDeal('/contracts/contract-1/edit', {
      member: TRADER,
      records: { contracts },
    });

    await pressButton('Save contract');

    expect(findCommandInput(services, 'updateContract').contract.fxToBase).toBe('1.2');
  });
});

describe('the shipment form', () => {
  it('warns about a container above 29 t', async () => {
    await renderDeal('/shipments/shipment-1/edit');

    await fillField('Gross', '31,300');

    expect(screen.getByText(/Net 29,070 kg is over 29 t/)).toBeOnTheScreen();
  });

  it('tells a Trader that exceeding the tolerance needs a Manager', async () => {
    await renderDeal('/contracts/contract-1/new-shipment', { member: TRADER });
    await fillField('Tonnes of Zorba', '23');

    await pressButton('Save shipment');

    expect(screen.getByText(/allows 42\.000 t of Zorba in all\. Ask a Manager/)).toBeOnTheScreen();
  });

  it("sends a Manager's excess only after approval", async () => {
    const services = await renderDeal('/contracts/contract-1/new-shipment');
    await fillField('Tonnes of Zorba', '23');
    await pressButton('Save shipment');
    expect(findCommandInput(services, 'createShipment')).toBeUndefined();

    await pressButton('Approve and save');

    expect(findCommandInput(services, 'createShipment').shipment.lineTonnes).toEqual(['23']);
  });
});

describe('an invoice', () => {
  it('offers a small shortfall as the bank charge', async () => {
    const services = await renderDeal('/receivables/receivable-1');
    await pressButton('Record payment');
    await fillField('Amount received', '5,965');

    await pressButton('Bank kept 35.00');
    await pressButton('Record payment');

    expect(findCommandInput(services, 'createPayment').payment).toMatchObject({
      amount: '5965',
      bankCharge: '35.00',
    });
  });

  it('shows a payment recorded offline as waiting and not as paid', async () => {
    await renderDeal('/receivables/receivable-1', { isConnected: false });
    await pressButton('Record payment');
    await pressButton('Full balance');

    await pressButton('Record payment');

    expect(screen.getByText('Payment of USD 6,000.00 · INV-2027-0044')).toBeOnTheScreen();
    expect(screen.getByText('Partial')).toBeOnTheScreen();
  });

  it("hides a Manager's actions from a Trader", async () => {
    await renderDeal('/receivables/receivable-1', { member: TRADER });

    expect(
      await screen.findByText(/USD 250\.00 of credit, which a Manager can apply/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Delete payment|Apply credit|More actions/ }),
    ).toBeNull();
  });

  it("opens a WhatsApp reminder with the contract's contact when the customer is not readable", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const receivables = [buildReceivable({ dueDate: getCompanyDate(-6) })];
    await renderDeal('/receivables/receivable-1', { records: { receivables, customers: [] } });

    await pressButton('WhatsApp');

    expect(decodeURIComponent(openUrl.mock.lastCall[0])).toMatch(
      /^https:\/\/wa\.me\/915550100\?text=Dear Kiran Desai,[^]*USD 6,000\.00 is still open/,
    );
  });
});
