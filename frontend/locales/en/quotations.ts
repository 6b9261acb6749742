import type { QuotationsErrorCode } from '@tonnebook/shared/commands/quotations';

export const quotations = {};

export const quotationsErrors: Record<QuotationsErrorCode, string> = {
  'lme-price-missing':
    'There is no LME price for {{metal}} yet. An Admin can enter one under Prices, or you can use a fixed price.',
  'usd-rate-missing':
    'There is no exchange rate between USD and {{currency}} yet. An Admin can enter one, or you can use a fixed price.',
  'unit-price-not-positive': 'The price of {{grade}} comes to zero or less. Check its discount.',
  'total-too-large': 'The total is too large. Check the quantities and prices.',
  'validity-in-past': 'Choose today or a later date.',
  'quotation-not-draft': '{{number}} is no longer a draft. Duplicate it to make changes.',
  'quotation-expired':
    '{{number}} expired after {{validUntil, date}}. Duplicate it to quote again.',
  'quotation-repriced':
    '{{number}} has been repriced since you opened its PDF. Open the PDF again to check the new total.',
  'file-save-failed': 'The file couldn’t be saved there. Choose another folder or free some space.',
  'file-share-failed': 'The share menu couldn’t be opened. Try again, or save the file instead.',
  'pdf-creation-failed': 'The PDF couldn’t be made. Free some space and try again.',
  'not-a-pdf': 'That file isn’t a PDF. Choose the PDF you just saved.',
};
