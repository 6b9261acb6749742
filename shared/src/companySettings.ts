import type { CompanySettings } from './commands/company';
import type { Tenant } from './records/team';

/** Returns the fields that the Branding form edits, as one flat object. */
export function getCompanySettings(tenant: Tenant): CompanySettings {
  const { name, baseCurrency, timeZone, logoUrl, branding } = tenant;
  return { name, baseCurrency, timeZone, logoUrl, ...branding };
}
