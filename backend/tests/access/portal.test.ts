import { portalCommands } from '@tonnebook/shared/commands/portal';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { submitKyc } from '../../../dev/fixtures/kyc';
import { insertOffer } from '../../../dev/fixtures/offers';
import { describeCommandAccess } from '../support/commandAccess';

const OWNER_OR_MANAGER = { allowedRoles: ['Admin', 'Manager', 'Trader'], takesRecordId: true };
const MANAGER_ONLY = { allowedRoles: ['Admin', 'Manager'], takesRecordId: true };

async function prepareSubmission({ trader }) {
  return submitKyc(trader, await insertCustomer(trader));
}

async function prepareOfferId({ trader }) {
  return { offerId: (await insertOffer(trader)).id };
}

describeCommandAccess(portalCommands, {
  sendKycLink: {
    ...OWNER_OR_MANAGER,
    prepareInput: async ({ trader }) => ({ customerId: (await insertCustomer(trader)).id }),
  },
  getKycSubmission: { ...MANAGER_ONLY, prepareInput: prepareSubmission },
  getKycDocument: {
    ...MANAGER_ONLY,
    async prepareInput(tenant) {
      const { customerId } = await prepareSubmission(tenant);
      const { documents } = await callCommand(tenant.admin, 'getKycSubmission', { customerId });
      return { customerId, documentId: documents[0].id };
    },
  },
  approveKyc: { ...MANAGER_ONLY, prepareInput: prepareSubmission },
  rejectKyc: {
    ...MANAGER_ONLY,
    prepareInput: async (tenant) => ({ ...(await prepareSubmission(tenant)), reason: 'Expired' }),
  },
  updateOffer: {
    ...MANAGER_ONLY,
    prepareInput: async (tenant) => ({
      ...(await prepareOfferId(tenant)),
      version: 1,
      changes: { tonnes: '50' },
    }),
  },
  deleteOffer: { ...OWNER_OR_MANAGER, prepareInput: prepareOfferId },
  getOfferLink: { ...OWNER_OR_MANAGER, prepareInput: prepareOfferId },
  getGalleryLink: { ...OWNER_OR_MANAGER, takesRecordId: false, prepareInput: () => ({}) },
});
