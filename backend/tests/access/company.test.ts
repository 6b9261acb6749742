import { companyCommands } from '@tonnebook/shared/commands/company';
import { buildPng, insertOfferWithPhoto } from '../company/mediaFixtures';
import { describeCommandAccess } from '../support/commandAccess';

async function preparePhotoUrl(tenant) {
  return { url: (await insertOfferWithPhoto(tenant.trader)).url };
}

describeCommandAccess(companyCommands, {
  updateCompanySettings: {
    allowedRoles: ['Admin'],
    takesRecordId: false,
    prepareInput: () => ({ changes: { taxId: '100200300' }, previousValues: [] }),
  },
  updateBankDetails: {
    allowedRoles: ['Admin'],
    takesRecordId: false,
    prepareInput: () => ({ bankDetails: null }),
  },
  // These two accept ids that do not exist. company/mediaAccess.test.ts covers other users' ids.
  putMedia: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({
      kind: 'offerPhoto',
      recordId: 'new-offer',
      base64: buildPng().toString('base64'),
    }),
  },
  signMediaUrls: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({ urls: [] }),
  },
  readMedia: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: preparePhotoUrl,
  },
  removeMedia: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: preparePhotoUrl,
  },
});
