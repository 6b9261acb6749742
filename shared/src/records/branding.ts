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

export const DEFAULT_BRANDING: Branding = {
  accentColor: '#047857',
  legalName: '',
  address: '',
  taxId: '',
  documentFooter: '',
};
