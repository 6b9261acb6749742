import type { BillingErrorCode } from '@tonnebook/shared/commands/billing';

export const billing = {};

export const billingErrors: Record<BillingErrorCode, string> = {
  'payment-exceeds-balance': 'That is more than the balance of {{currency}} {{balance, amount}}.',
  'payment-credit-applied':
    'Credit from this payment has been applied to another invoice, so it can’t be deleted.',
  'receivable-not-voidable': 'Only an unpaid invoice that was added by hand can be voided.',
  'shipment-not-invoiced': 'A credit note needs an invoice. Mark the shipment as shipped first.',
  'credit-exceeds-shipment':
    'At most {{currency}} {{maxAmount, amount}} can still be credited on this shipment.',
  'credit-insufficient': 'This customer has only {{currency}} {{credit, amount}} of credit.',
};
