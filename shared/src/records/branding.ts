export interface Branding {
  /** `#RRGGBB` */
  accentColor: string;
  legalName: string;
  address: string;
  taxId: string;
  documentFooter: string;
}

export interface BankDetails {
  bankName: string;
  accountName: string;
  /** An IBAN or a domestic account number. */
  accountNumber: string;
  swiftCode: string;
}

export const ACCENT_COLOR_PRESETS = [
  { name: 'emerald', color: '#047857' },
  { name: 'ocean', color: '#0E7490' },
  { name: 'navy', color: '#0F4C81' },
  { name: 'violet', color: '#6D28D9' },
  { name: 'copper', color: '#9A3412' },
  { name: 'graphite', color: '#334155' },
] as const;

export const DEFAULT_BRANDING: Branding = {
  accentColor: ACCENT_COLOR_PRESETS[0].color,
  legalName: '',
  address: '',
  taxId: '',
  documentFooter: '',
};
