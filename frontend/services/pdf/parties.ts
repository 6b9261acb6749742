import type { ContactFields } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import { getCountryName } from '@tonnebook/shared/reference/countries';
import { i18n } from '../i18n';
import type { Letterhead, PdfParty } from './pdfDocument';

export function getLegalName(tenant: Letterhead['tenant']): string {
  return tenant.branding.legalName || tenant.name;
}

/** The letterhead holds the company's address and tax ID, so this names only the trader. */
export function buildSellerParty(
  tenant: Letterhead['tenant'],
  trader?: Pick<Member, 'name' | 'email'> | null,
): PdfParty {
  return {
    label: i18n.t('files.pdf.seller'),
    name: getLegalName(tenant),
    details: trader ? [trader.name, trader.email] : [],
  };
}

/** `buyer` is a lead, a customer, or a copy of either's contact fields. */
export function buildBuyerParty(buyer: ContactFields & { address?: string }): PdfParty {
  const { company, contactName, address = '', country, email, phone } = buyer;
  return {
    label: i18n.t('files.pdf.buyer'),
    name: company,
    details: [contactName, address, getCountryName(country), email, phone],
  };
}
