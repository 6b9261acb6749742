import { buildCustomerLedgers } from '@tonnebook/shared/deals/ledger';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildPayment, buildReceivable } from '../../support/dealBuilders';
import { getCompanyDate } from '../../support/quotationBuilders';
import { pressButton, renderApp } from '../../support/renderApp';
import { buildCustomer } from '../crm/support';

/** An invoice of 10,000 from before the default period, and a payment of 4,000 within it. */
function renderLedger() {
  const records = {
    receivables: [buildReceivable({ issueDate: getCompanyDate(-200) })],
    payments: [buildPayment({ amount: '4000.00', bankCharge: '0.00', date: getCompanyDate() })],
    creditNotes: [],
  };
  return renderApp('/customers/customer-1/ledger', {
    records: { customers: [buildCustomer({ id: 'customer-1' })] },
    commands: {
      getCustomerLedgers: ({ fromDate }) =>
        buildCustomerLedgers(records, getCompanyDate(), fromDate),
    },
  });
}

describe("a customer's ledger", () => {
  it('sums the entries before the period into an opening balance', async () => {
    await renderLedger();

    expect(await screen.findByText('Opening balance')).toBeOnTheScreen();
    expect(screen.getByText('10,000.00')).toBeOnTheScreen();
    expect(screen.queryByText('Invoice')).not.toBeOnTheScreen();
  });

  it('lists the earlier entries under All time', async () => {
    await renderLedger();

    fireEvent.press(await screen.findByRole('radio', { name: 'All time' }));

    expect(await screen.findByText('Invoice')).toBeOnTheScreen();
  });

  it('starts the statement with the opening balance of the selected period', async () => {
    await renderLedger();

    await pressButton('Statement PDF');

    const [preview] = screen.UNSAFE_root.findAll(({ props }) => Boolean(props.source?.html));
    expect(preview.props.source.html).toMatch(/Opening balance.*10,000\.00.*Payment/s);
  });
});
