import { callCommand } from '../fixtures/commands';
import { renderLogo } from '../fixtures/logo';
import { patchRecord } from '../fixtures/records';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

const ACCENT_COLOR = '#0F4C81';

export async function seedCompany({ admin }: DemoCompany): Promise<void> {
  const now = getInstantDaysAgo(199);
  const base64 = (await renderLogo(ACCENT_COLOR)).toString('base64');
  const logo = await callCommand(
    admin,
    'putMedia',
    { kind: 'logo', recordId: admin.tenantId, base64 },
    { now },
  );
  const changes = {
    logoUrl: logo.url,
    accentColor: ACCENT_COLOR,
    legalName: 'Gulf Metals Trading FZE',
    address: 'Warehouse 14, Hamriyah Free Zone\nSharjah, United Arab Emirates',
    taxId: '100000000000003',
    documentFooter: 'trade@gulfmetals.example · +971 6 555 0142 · gulfmetals.example',
  };
  await callCommand(admin, 'updateCompanySettings', { changes, previousValues: [] }, { now });

  const bankDetails = {
    bankName: 'Corniche Commercial Bank',
    accountName: changes.legalName,
    accountNumber: 'AE07 0331 2345 6789 0123 456',
    swiftCode: 'CCBKAEA0',
  };
  await patchRecord(admin, 'tenants', admin.tenantId, { bankDetails }, now);
}
