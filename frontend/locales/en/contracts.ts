import type { ContractsErrorCode } from '@tonnebook/shared/commands/contracts';

export const contracts = {};

export const contractsErrors: Record<ContractsErrorCode, string> = {
  'contract-rate-required':
    'There is no {{currency}} to {{baseCurrency}} rate for this date. Enter the rate.',
  'rate-override-denied': 'Only a Manager can use another rate than the company’s.',
  'contract-quotation-not-accepted': 'Mark the quotation as accepted before creating its contract.',
  'contract-quotation-used': 'This quotation already has a contract.',
  'contract-trader-inactive': 'That trader is no longer active. Choose another.',
  'contract-frozen': 'This contract has an invoice or a shipment, so it can no longer be changed.',
  'contract-closed': 'This contract has been closed or cancelled.',
  'contract-not-cancellable':
    'Goods have shipped or money has been received, so this contract can’t be cancelled. A Manager can close it short.',
  'date-before-contract': 'Choose {{contractDate, date}} or later, the date of the contract.',
};
