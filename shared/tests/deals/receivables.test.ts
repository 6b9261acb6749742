import { describe, expect, it } from 'vitest';
import { getNetBalance } from '../../src/deals/ledger';
import { countDaysOverdue, getReceivableStatus } from '../../src/deals/receivables';

const RECEIVABLE = {
  amount: '10000.00',
  balance: '10000.00',
  dueDate: '2027-03-31',
  voidDate: null,
};

describe('getReceivableStatus', () => {
  it.each([
    ['10000.00', '2027-03-31', 'Open'],
    ['6000.00', '2027-03-31', 'Partial'],
    ['6000.00', '2027-04-01', 'Overdue'],
    ['0.00', '2027-04-01', 'Paid'],
  ])('gives a balance of %s on %s the status %s', (balance, today, expectedStatus) => {
    expect(getReceivableStatus({ ...RECEIVABLE, balance }, today)).toBe(expectedStatus);
  });

  it('does not call a void receivable Paid', () => {
    expect(
      getReceivableStatus({ ...RECEIVABLE, balance: '0.00', voidDate: '2027-03-02' }, '2027-04-01'),
    ).toBe('Void');
  });
});

describe('countDaysOverdue', () => {
  it('counts from the due date', () => {
    expect(countDaysOverdue(RECEIVABLE, '2027-05-04')).toBe(34);
  });
});

describe('getNetBalance', () => {
  it('reports a customer whose credit exceeds their debt as in credit', () => {
    expect(
      getNetBalance({ currency: 'USD', outstanding: '100.00', overdue: '0.00', credit: '250.00' }),
    ).toEqual({ amount: '150.00', isInCredit: true });
  });
});
