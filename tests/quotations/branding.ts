import { DEFAULT_BRANDING } from '@tonnebook/shared/records/branding';
import type { Member } from '@tonnebook/shared/records/team';
import sharp from 'sharp';
import { callCommand } from '../../dev/fixtures/commands';
import { patchRecord } from '../../dev/fixtures/records';

export const LOGO_SIZE = { width: 240, height: 200 };

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${LOGO_SIZE.width}" height="${LOGO_SIZE.height}">
  <path d="M0 200 80 0l80 200z" fill="#9A3412"/><path d="M100 200 170 50l70 150z" fill="#EA580C"/>
</svg>`;

/** Gives the company of `admin` a logo, an address and a footer. */
export async function applyBranding(admin: Member, overrides = {}) {
  const base64 = (await sharp(Buffer.from(LOGO_SVG)).png().toBuffer()).toString('base64');
  const { url } = await callCommand(admin, 'putMedia', {
    kind: 'logo',
    recordId: admin.tenantId,
    base64,
  });
  await patchRecord(admin, 'tenants', admin.tenantId, {
    logoUrl: url,
    branding: {
      ...DEFAULT_BRANDING,
      accentColor: '#9A3412',
      address: 'Warehouse 12, Hamriyah Free Zone\nSharjah, United Arab Emirates',
      taxId: '100000000000003',
      documentFooter:
        'Subject to material being unsold. Weights as per the loading port’s weighbridge.',
      ...overrides,
    },
  });
}
