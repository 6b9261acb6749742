import type { ReportsErrorCode } from '@tonnebook/shared/commands/reports';
import { commission, policies } from './reports/commission';
import { performance, weights } from './reports/performance';

export const reports = {
  commission,
  policies,
  performance,
  weights,
  export: 'Export',
  month: 'Month',
  trader: 'Trader',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  createdOn: 'Created {{today, date}}',
  noValue: '–',
};

export const reportsErrors: Record<ReportsErrorCode, string> = {
  'policy-date-taken':
    'Another rate already starts on {{effectiveFrom, date}}. Edit that one instead.',
  'month-not-closed': '{{month, month}} can be locked once it has ended.',
  'month-already-locked': '{{month, month}} is already locked.',
  'month-out-of-order': 'Months are locked in order. Lock {{month, month}} first.',
  'month-before-first-shipment': 'There is nothing to lock in {{month, month}}.',
  'commission-changed': 'The figures changed while you were looking. Check them, then lock again.',
  'month-not-locked': 'Lock {{month, month}} before recording a payout.',
  'nothing-payable': 'This trader has nothing payable for {{month, month}}.',
  'payout-already-recorded': 'This payout has already been recorded.',
  'payout-date-out-of-range': 'Choose a date from {{minDate, date}} to today.',
  'weight-total-invalid': 'The weights add up to {{total}}. They must add up to 100.',
};
