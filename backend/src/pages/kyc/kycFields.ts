import type { KycDetails, KycSubmission } from '@tonnebook/shared/records/kyc';
import type { FormField } from '../layout/controls';
import { getFormText } from '../route';

export type KycErrors = Partial<Record<keyof KycDetails | 'documents', string>>;

/** Bounds a stored draft. It exceeds every `maxLength`, so overlong text still fails validation. */
const MAX_DRAFT_TEXT_LENGTH = 2000;

export const KYC_FIELDS: readonly (FormField & { name: keyof KycDetails })[] = [
  {
    name: 'registrationNumber',
    label: 'Registration number',
    hint: 'As on your trade licence or certificate of incorporation.',
    maxLength: 60,
  },
  { name: 'taxId', label: 'Tax ID', hint: 'Your VAT, GST or other tax number.', maxLength: 60 },
  {
    name: 'address',
    label: 'Registered address',
    type: 'textarea',
    autocomplete: 'street-address',
    maxLength: 500,
  },
  {
    name: 'bankName',
    label: 'Bank name',
    hint: 'No account number is needed.',
    maxLength: 120,
  },
];

export function readKycDetails(form: FormData): KycDetails {
  const entries = KYC_FIELDS.map(({ name }) => [
    name,
    getFormText(form, name).trim().slice(0, MAX_DRAFT_TEXT_LENGTH).replaceAll('\r\n', '\n'),
  ]);
  return Object.fromEntries(entries);
}

export function validateKycSubmission({ details, documents }: KycSubmission): KycErrors {
  const errors: KycErrors = {};
  for (const { name, maxLength } of KYC_FIELDS) {
    if (details[name] === '') errors[name] = 'This is required.';
    if (details[name].length > maxLength) errors[name] = `Use at most ${maxLength} characters.`;
  }
  if (documents.length === 0) errors.documents = 'Add at least one document.';
  return errors;
}
